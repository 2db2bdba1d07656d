import { sum } from 'd3-array';

import type { Hands } from '../../measures/hands/by-role';
import { guardTimeKind } from '../../measures/hands/guard-down';
import type { Evidence } from '../evidence';
import { seenSecOf } from './carry';

/** Time with a hand down, out of the time in which it was seen to be up or down. */
export const downTimeOf = (evidence: Evidence, hands: Hands) => {
    const rows = evidence.rows(guardTimeKind).filter(({ detail }) => detail.hands === hands);
    const [seenSec, downSec] = [seenSecOf(rows), sum(rows, ({ value }) => value)];
    return {
        rows,
        seenSec,
        downSec,
        inRangeSec: sum(rows, ({ detail }) => detail.downInRangeSec),
        share: downSec > 0 ? Math.min(1, downSec / seenSec) : 0,
    };
};
