import { sum } from 'd3-array';

import { sideSchema } from '~/contract/charts';

import type { Strike } from '../scene';
import type { Judged } from './judge';
import { NAMING } from './questions';
import type { Throw } from './throws';

const PUNCHES = ['straight', 'hook', 'uppercut', 'overhand'] as const;

/** A name is given only from this chance on. An elbow needs more, since boxing discards it. */
const CLEAR = { punch: 0.4, elbow: 0.55, aim: 0.6 };

/** The option that the witnesses favour, each counting by how surely it shows a strike. */
const vote = <Option>(
    { witnesses }: Throw,
    options: readonly Option[],
    chanceOf: (witness: Judged, option: Option) => number,
) => {
    const total = sum(witnesses, ({ chance }) => chance);
    return options
        .map((option) => ({
            option,
            chance: sum(witnesses, (witness) => witness.chance * chanceOf(witness, option)) / total,
        }))
        .reduce((best, next) => (next.chance > best.chance ? next : best));
};

const familyOf = (thrown: Throw): Strike['family'] => {
    const among = (options: readonly (keyof Judged['family'])[]) =>
        vote(thrown, options, ({ family }, option) => family[option]);
    if (thrown.peak.kind === 'leg') return among(['kick', 'knee']).option;
    if (among(['elbow']).chance >= CLEAR.elbow) return 'elbow';
    const { option, chance } = among(PUNCHES);
    return chance >= CLEAR.punch ? option : 'unclear';
};

export const nameThrow = (
    thrown: Throw,
): Pick<Strike, 'side' | 'family' | 'aim' | 'confidence'> => {
    const side = vote(
        thrown,
        sideSchema.options,
        (witness, option) => witness.limb[witness.side === option ? 'this' : 'other'],
    );
    const aim = vote(thrown, NAMING.aim, (witness, option) => witness.aim[option]);
    return {
        side: side.option,
        family: familyOf(thrown),
        aim: aim.chance >= CLEAR.aim ? aim.option : null,
        confidence: thrown.peak.chance * side.chance * 0.9,
    };
};
