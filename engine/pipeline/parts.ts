import { range } from 'd3-array';

import type { Measurement } from '~/contract/measurement';
import type { Span } from '~/contract/time';

import { MOMENT_PAGE_SEC } from '../track/kept-moments';

/** Whole pages of moments, so that no page is written by two parts. */
export const PART_SEC = 15 * MOMENT_PAGE_SEC;

/** More than the 10 s that a measure may look to either side. */
const MARGIN_SEC = 12;

/** A long video is measured in parts, so that memory does not grow with its length. */
export interface Part extends Span {
    /** Its place on a grid that is fixed to the video's clock. */
    index: number;
    withMargins: Span;
}

export const splitIntoParts = (stretch: Span, partSec: number): Part[] => {
    const inStretch = (startSec: number, endSec: number): Span => ({
        startSec: Math.max(stretch.startSec, startSec),
        endSec: Math.min(stretch.endSec, endSec),
    });
    const firstSec = Math.floor(stretch.startSec / partSec) * partSec;
    return range(firstSec, stretch.endSec, partSec).map((startSec) => ({
        ...inStretch(startSec, startSec + partSec),
        index: startSec / partSec,
        withMargins: inStretch(startSec - MARGIN_SEC, startSec + partSec + MARGIN_SEC),
    }));
};

/** Drops what lies wholly in a margin. Intervals that cross an edge stay whole, for `joinParts`. */
export const withoutMargins = (measurements: Measurement[], part: Part): Measurement[] => {
    const from = part.withMargins.startSec < part.startSec ? part.startSec : -Infinity;
    const to = part.withMargins.endSec > part.endSec ? part.endSec : Infinity;
    return measurements.filter(
        ({ tSec, endSec = tSec }) => tSec < to && (tSec >= from || endSec > from),
    );
};

/** Of the intervals that ran into this part, the one that the row continues. */
const findBeginning = (open: Measurement[], row: Measurement): Measurement | undefined => {
    const alike = open.filter(({ kind, value }) => kind === row.kind && value === row.value);
    const facts = JSON.stringify(row.detail);
    return alike.find(({ detail }) => JSON.stringify(detail) === facts) ?? alike[0];
};

/** An interval that both parts saw crossing their edge becomes one. Any other ends at the edge. */
export const joinParts = (parts: (Span & { measurements: Measurement[] })[]): Measurement[] => {
    const joined: Measurement[] = [];
    let crossing: Measurement[] = [];
    parts.forEach(({ startSec, endSec, measurements }, index) => {
        let open = crossing;
        crossing = [];
        for (const measured of measurements) {
            const continues = index > 0 && measured.tSec < startSec;
            const beginning = continues ? findBeginning(open, measured) : undefined;
            const row = beginning ?? { ...measured, tSec: continues ? startSec : measured.tSec };
            if (beginning) open = open.filter((other) => other !== beginning);
            else joined.push(row);

            if (measured.endSec === undefined) continue;
            const goesOn = index < parts.length - 1 && measured.endSec > endSec;
            row.endSec = goesOn ? endSec : measured.endSec;
            if (goesOn) crossing.push(row);
        }
    });
    return joined;
};
