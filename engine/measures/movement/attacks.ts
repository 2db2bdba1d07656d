import type { Span } from '~/contract/time';

import { between, joinSpans, TOUCHING_SEC } from '../../spans';
import type { Footage, Strike } from '../scene';
import { isCounted } from '../strikes/strike-type';

/** A longer pause ends a combination. */
export const PAUSE_SEC = 1;

/** An arm that goes out this soon before a clinch is reaching for the hold. */
const REACH_SEC = 0.4;

/** A single strike or a combination, from its first full extension to its last. */
interface Attack extends Span {
    strikes: Strike[];
    /** That of its surest strike. */
    confidence: number;
}

export const findAttacks = ({ frames, rules }: Footage, seen: readonly Strike[]): Attack[] => {
    const isReach = ({ tSec }: Strike) =>
        between(frames, tSec, tSec + REACH_SEC).some(({ contact }) => contact === 'clinch');
    const thrown = seen.filter((strike) => isCounted(strike, rules) && !isReach(strike));
    const moments = thrown.map(({ tSec }) => ({ startSec: tSec, endSec: tSec }));
    return joinSpans(moments, PAUSE_SEC).map((span) => {
        const strikes = between(thrown, span.startSec, span.endSec + TOUCHING_SEC);
        return {
            ...span,
            strikes,
            confidence: Math.max(...strikes.map(({ confidence }) => confidence)),
        };
    });
};
