import type { Span } from '~/contract/time';

import { commonest } from '../commonest';
import type { Row } from '../measures/kind';
import { lengthOf } from '../spans';

const STRIP_STEPS = 120;

/**
 * Intervals as they are drawn along the fight: those too short to see or tap are gathered into one
 * of their commonest value, and gaps too short to see are closed.
 */
export const drawStrip = <Value>(
    rows: readonly Row<Value>[],
    stretch: Span,
): (Span & { value: Value })[] => {
    const shortestSec = Math.max(1, lengthOf(stretch) / STRIP_STEPS);
    const isGap = (fromSec: number, toSec: number) => toSec - fromSec > shortestSec / 2;
    const strip: (Span & { value: Value })[] = [];
    let gathered: Row<Value>[] = [];
    rows.forEach((row, index) => {
        gathered.push(row);
        const [startSec, { endSec }] = [gathered[0].tSec, row];
        if (endSec - startSec < shortestSec && !isGap(endSec, rows[index + 1]?.tSec ?? Infinity))
            return;
        const { value } =
            commonest(
                gathered,
                (each) => each.value,
                (each) => each.endSec - each.tSec,
            ) ?? row;
        const last = strip.at(-1);
        if (last && last.value === value && !isGap(last.endSec, startSec)) last.endSec = endSec;
        else strip.push({ startSec, endSec, value });
        gathered = [];
    });
    return strip;
};
