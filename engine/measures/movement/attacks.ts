import type { Span } from '~/contract/time';

import { between, joinSpans, TOUCHING_SEC } from '../../spans';
import type { Footage, Strike } from '../scene';
import { isCounted } from '../strikes/strike-type';

/** A longer pause ends a combination. */
const PAUSE_SEC = 1;

/** An arm that goes out this soon before a clinch is reaching for the hold. */
const REACH_SEC = 0.4;

/** A single strike or a combination, from its first full extension to its last. */
interface Attack extends Span {
    strikes: Strike[];
    /** That of its surest strike. */
    confidence: number;
}

/** Strikes in order of time, grouped into single shots and combinations. */
export const splitAtPauses = <Thrown extends { tSec: number }>(
    strikes: readonly Thrown[],
): Thrown[][] => {
    const moments = strikes.map(({ tSec }) => ({ startSec: tSec, endSec: tSec }));
    return joinSpans(moments, PAUSE_SEC).map(({ startSec, endSec }) =>
        between(strikes, startSec, endSec + TOUCHING_SEC),
    );
};

export const findAttacks = ({ frames, rules }: Footage, seen: readonly Strike[]): Attack[] => {
    const isReach = ({ tSec }: Strike) =>
        between(frames, tSec, tSec + REACH_SEC).some(({ contact }) => contact === 'clinch');
    const thrown = seen.filter((strike) => isCounted(strike, rules) && !isReach(strike));
    return splitAtPauses(thrown).map((strikes) => ({
        startSec: strikes[0].tSec,
        endSec: strikes[strikes.length - 1].tSec,
        strikes,
        confidence: Math.max(...strikes.map(({ confidence }) => confidence)),
    }));
};
