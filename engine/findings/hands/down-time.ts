import { sum } from 'd3-array';

import { roleSchema } from '~/contract/charts';

import type { Hands } from '../../measures/hands/by-role';
import { guardTimeKind } from '../../measures/hands/guard-down';
import type { Evidence } from '../evidence';
import { seenSecOf } from '../time-account';
import { heightsOf } from './carry';

/** Time with a hand down, out of the time in which it was seen to be up or down. */
export const downTimeOf = (evidence: Evidence, hands: Hands) => {
    const roles = hands === 'both' ? roleSchema.options : [hands];
    const seen = roles.every((role) => heightsOf(evidence, role).length > 0);
    const rows = evidence
        .rows(guardTimeKind)
        .filter(({ detail }) => seen && detail.hands === hands);
    const [seenSec, downSec] = [seenSecOf(rows), sum(rows, ({ value }) => value)];
    return {
        rows,
        seenSec,
        downSec,
        inRangeSec: sum(rows, ({ detail }) => detail.downInRangeSec),
        share: downSec > 0 ? Math.min(1, downSec / seenSec) : 0,
    };
};
