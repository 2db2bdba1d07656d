import { sum } from 'd3-array';

import { roleSchema } from '~/contract/charts';

import type { Hands } from '../../measures/hands/by-role';
import { guardDownKind, guardTimeKind } from '../../measures/hands/guard-down';
import type { Evidence } from '../evidence';
import type { Withheld } from '../obstacles';
import { seenSecOf } from '../time-account';
import { heightsOf } from './carry';
import { isSure, rearDoubt } from './rear-doubt';

/** A hand that is down for this share of the time is down often. */
export const OFTEN_SHARE = 0.3;

/** A dip that is briefer adds to the time, but is too short to show as a drop. */
const LEAST_SPELL_SEC = 0.4;

const UNCLEAR_DROPS: Withheld = {
    reason: 'The hand often seemed low, but never clearly for long enough to show.',
    advice: 'Use a sharper or closer video.',
};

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
        spells: evidence
            .rows(guardDownKind)
            .filter((spell) => spell.value === hands && isSure(spell))
            .filter(({ tSec, endSec }) => endSec - tSec >= LEAST_SPELL_SEC),
        seenSec,
        downSec,
        inRangeSec: sum(rows, ({ detail }) => detail.downInRangeSec),
        share: downSec > 0 ? Math.min(1, downSec / seenSec) : 0,
    };
};

/** Withholds what rests on a hand's time down, when that time is mostly unclear readings. */
export const downTimeDoubt = (evidence: Evidence, hands: Hands): Withheld | null => {
    const { spells, share } = downTimeOf(evidence, hands);
    const unclear = hands !== 'both' && spells.length === 0 && share >= OFTEN_SHARE;
    return (hands === 'lead' ? null : rearDoubt(evidence)) ?? (unclear ? UNCLEAR_DROPS : null);
};
