import type { DisciplineRules } from '~/contract/disciplines';
import type { Span } from '~/contract/time';

import { between, joinSpans, TOUCHING_SEC } from '../../spans';
import type { Strike } from '../scene';
import { isCounted } from '../strikes/strike-type';

/** A longer pause ends a combination. */
const PAUSE_SEC = 1;

/** A single strike or a combination, from its first full extension to its last. */
interface Attack extends Span {
    strikes: Strike[];
}

export const findAttacks = (strikes: readonly Strike[], rules: DisciplineRules): Attack[] => {
    const counted = strikes.filter((strike) => isCounted(strike, rules));
    const moments = counted.map(({ tSec }) => ({ startSec: tSec, endSec: tSec }));
    return joinSpans(moments, PAUSE_SEC).map((span) => ({
        ...span,
        strikes: between(counted, span.startSec, span.endSec + TOUCHING_SEC),
    }));
};
