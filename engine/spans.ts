import { bisector, range, sum } from 'd3-array';

import type { Span } from '~/contract/time';

/** Times are sent in milliseconds, so spans this close are touching. */
export const TOUCHING_SEC = 0.002;

export const lengthOf = (span: Span): number => span.endSec - span.startSec;

export const overlapSec = (a: Span, b: Span): number =>
    Math.max(0, Math.min(a.endSec, b.endSec) - Math.max(a.startSec, b.startSec));

export const secondsWithin = (spans: readonly Span[], within: Span): number =>
    sum(spans, (span) => overlapSec(span, within));

export const contains = (span: Span, tSec: number): boolean =>
    tSec >= span.startSec && tSec < span.endSec;

/** Sorts the spans, and joins those that overlap or lie within `gapSec` of each other. */
export const joinSpans = (spans: readonly Span[], gapSec = TOUCHING_SEC): Span[] => {
    const joined: Span[] = [];
    for (const { startSec, endSec } of [...spans].sort((a, b) => a.startSec - b.startSec)) {
        const last = joined.at(-1);
        if (last && startSec - last.endSec <= gapSec) last.endSec = Math.max(last.endSec, endSec);
        else joined.push({ startSec, endSec });
    }
    return joined;
};

const byStart = bisector((span: Span) => span.startSec);
const byEnd = bisector((span: Span) => span.endSec);

export const subtractSpans = (spans: readonly Span[], holes: readonly Span[]): Span[] => {
    const joined = joinSpans(
        holes.filter((hole) => lengthOf(hole) > 0),
        0,
    );
    return spans.flatMap(({ startSec, endSec }) => {
        const inside = joined.slice(byEnd.right(joined, startSec), byStart.left(joined, endSec));
        return range(inside.length + 1)
            .map((index) => ({
                startSec: inside[index - 1]?.endSec ?? startSec,
                endSec: inside[index]?.startSec ?? endSec,
            }))
            .filter((span) => lengthOf(span) > 0);
    });
};

/** Of sorted spans that do not overlap, the one that holds the time. */
export const spanAt = <S extends Span>(spans: readonly S[], tSec: number): S | undefined => {
    const span = spans[byStart.right(spans, tSec) - 1];
    return span && contains(span, tSec) ? span : undefined;
};

const byTime = bisector((item: { tSec: number }) => item.tSec);

/** Of items sorted by time, those from `startSec` up to but not including `endSec`. */
export const between = <Item extends { tSec: number }>(
    items: readonly Item[],
    startSec: number,
    endSec: number,
): Item[] => items.slice(byTime.left(items, startSec), byTime.left(items, endSec));

/** The indexes of the items that `between` gives. */
export const indexesBetween = (
    items: readonly { tSec: number }[],
    startSec: number,
    endSec: number,
): number[] => range(byTime.left(items, startSec), byTime.left(items, endSec));

/** Of items sorted by time, the index of the nearest. */
export const nearestIndex = (items: readonly { tSec: number }[], tSec: number): number =>
    byTime.center(items, tSec);
