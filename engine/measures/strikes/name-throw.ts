import type { Strike } from '../scene';
import { QUESTIONS } from './network';
import type { Throw } from './throws';

const PUNCHES = ['straight', 'hook', 'uppercut', 'overhand'] as const;

/** A name is given only from this chance on. An elbow needs more, since boxing discards it. */
const CLEAR = { punch: 0.4, elbow: 0.55, aim: 0.6 };

const likeliest = <Option extends string>(
    options: readonly Option[],
    chances: Record<NoInfer<Option>, number>,
): Option => options.reduce((best, option) => (chances[option] > chances[best] ? option : best));

const familyOf = ({ kind, verdict: { family } }: Throw): Strike['family'] => {
    if (kind === 'leg') return likeliest(['kick', 'knee'], family);
    if (family.elbow >= CLEAR.elbow) return 'elbow';
    const punch = likeliest(PUNCHES, family);
    return family[punch] >= CLEAR.punch ? punch : 'unclear';
};

export const nameThrow = (
    thrown: Throw,
): Pick<Strike, 'side' | 'family' | 'aim' | 'confidence'> => {
    const { side, chance, verdict } = thrown;
    const aim = likeliest(QUESTIONS.aim, verdict.aim);
    return {
        side,
        family: familyOf(thrown),
        aim: verdict.aim[aim] >= CLEAR.aim ? aim : null,
        confidence: chance * 0.85,
    };
};
