import { sum } from 'd3-array';

import { sideSchema } from '~/contract/charts';

import type { Strike } from '../scene';
import type { Judged } from './judge';
import { NAMING } from './questions';
import type { Throw } from './throws';

const FAMILIES = {
    arm: ['straight', 'hook', 'uppercut', 'overhand', 'elbow'],
    leg: ['kick', 'knee'],
} as const;

/** A name is given only from this chance on. */
const CLEAR = { family: 0.35, aim: 0.6 };

/** The networks are surer of a name than real footage bears out: this many of their sure ones hold. */
const TRUST = { strike: 0.93, family: 0.9 };

/** Seen head on, a straight arm looks just like a folded one, so an elbow needs a view from the side. */
const ELBOW_FACING = 0.3;

interface Vote<Option> {
    option: Option;
    chance: number;
}

/** The option that the witnesses favour, each counting by how surely it shows a strike. */
const vote = <Option>(
    { witnesses }: Throw,
    options: readonly Option[],
    chanceOf: (witness: Judged, option: Option) => number,
): Vote<Option> => {
    const total = sum(witnesses, ({ chance }) => chance);
    return options
        .map((option) => ({
            option,
            chance: sum(witnesses, (each) => each.chance * chanceOf(each, option)) / total,
        }))
        .reduce((best, next) => (next.chance > best.chance ? next : best));
};

const familyOf = (thrown: Throw): Vote<Strike['family']> => {
    const { kind, look } = thrown.peak;
    const options = FAMILIES[kind].filter(
        (name) => name !== 'elbow' || Math.abs(look.facing) >= ELBOW_FACING,
    );
    const best = vote(thrown, options, ({ family }, option) => family[option]);
    // An unclear punch is counted in boxing, which a likely elbow, kick or knee must never be.
    const isUnclear = kind === 'arm' && best.option !== 'elbow' && best.chance < CLEAR.family;
    return isUnclear ? { option: 'unclear', chance: CLEAR.family } : best;
};

export const nameThrow = (thrown: Throw): Omit<Strike, 'startSec' | 'tSec' | 'returnSec'> => {
    const side = vote(
        thrown,
        sideSchema.options,
        (witness, option) => witness.limb[witness.side === option ? 'this' : 'other'],
    );
    const aim = vote(thrown, NAMING.aim, (witness, option) => witness.aim[option]);
    const family = familyOf(thrown);
    return {
        side: side.option,
        family: family.option,
        aim: aim.chance >= CLEAR.aim ? aim.option : null,
        confidence: TRUST.strike * thrown.peak.chance * side.chance,
        familyConfidence: TRUST.family * family.chance,
    };
};
