import { sum } from 'd3-array';

/** One step as a choice of who is the target and who the opponent. Either may be nobody. */
export interface Choice {
    /** For each person, how much likelier they are that fighter than a bystander. */
    asTarget: number[];
    asOpponent: number[];
    /** How much likelier two people are the pair for standing as they do. */
    together(a: number, b: number): number;
    /** For each person, how well each person of the choice before fits as them. `null` after a cut. */
    links: number[][] | null;
}

/** For each person, the chance that they are that fighter. */
export interface Belief {
    target: number[];
    opponent: number[];
}

/** The weight of a fighter's moves between steps, beside 1 for staying unseen. */
const MOVE = { inPlace: 3, anywhere: 0.002, vanish: 0.12, appear: 0.12 };

const normalised = (weights: Float64Array) => {
    const total = sum(weights);
    return weights.map((weight) => weight / total);
};

/** A square table over (target, opponent), whose last row and column are "nobody". */
const evidenceOf = ({ asTarget, asOpponent, together }: Choice) => {
    const side = asTarget.length + 1;
    return new Float64Array(side * side).map((_, cell) => {
        const [target, opponent] = [Math.floor(cell / side), cell % side];
        const odds = (asTarget[target] ?? 1) * (asOpponent[opponent] ?? 1);
        if (Math.max(target, opponent) === asTarget.length) return odds;
        return target === opponent ? 0 : odds * together(target, opponent);
    });
};

const moveWeight = ({ links, asTarget }: Choice, before: Choice, from: number, to: number) => {
    if (!links) return 1;
    const [wasSeen, isSeen] = [from < before.asTarget.length, to < asTarget.length];
    if (wasSeen && isSeen) return MOVE.inPlace * links[to][from] + MOVE.anywhere;
    return wasSeen ? MOVE.vanish : isSeen ? MOVE.appear : 1;
};

/** Carries a table over to another step. The fighters move independently, so one axis at a time. */
const carry = (table: Float64Array, side: number, weight: (from: number, to: number) => number) => {
    const old = Math.round(Math.sqrt(table.length));
    const half = new Float64Array(side * old);
    const whole = new Float64Array(side * side);
    for (let from = 0; from < old; from++) {
        for (let to = 0; to < side; to++) {
            const moved = weight(from, to);
            for (let other = 0; other < old; other++) {
                half[to * old + other] += moved * table[from * old + other];
            }
        }
    }
    for (let from = 0; from < old; from++) {
        for (let to = 0; to < side; to++) {
            const moved = weight(from, to);
            for (let other = 0; other < side; other++) {
                whole[other * side + to] += moved * half[other * old + from];
            }
        }
    }
    return whole;
};

const times = (a: Float64Array, b: Float64Array) =>
    normalised(a.map((weight, cell) => weight * b[cell]));

/** Weighs every way the two fighters could have gone through all the steps (forward-backward). */
export const weighWithHindsight = (choices: readonly Choice[]): Belief[] => {
    const forward: Float64Array[] = [];
    choices.forEach((choice, index) => {
        const evidence = evidenceOf(choice);
        if (index === 0) return forward.push(normalised(evidence));
        const expected = carry(forward[index - 1], choice.asTarget.length + 1, (from, to) =>
            moveWeight(choice, choices[index - 1], from, to),
        );
        return forward.push(times(expected, evidence));
    });

    const beliefs: Belief[] = [];
    let later = new Float64Array(forward.at(-1)?.length ?? 0).fill(1);
    for (let index = choices.length - 1; index >= 0; index--) {
        const [choice, before] = [choices[index], choices[index - 1]];
        const people = choice.asTarget.length;
        const [target, opponent] = [0, 0].map(() => new Array<number>(people + 1).fill(0));
        times(forward[index], later).forEach((chance, cell) => {
            target[Math.floor(cell / (people + 1))] += chance;
            opponent[cell % (people + 1)] += chance;
        });
        beliefs.push({ target: target.slice(0, people), opponent: opponent.slice(0, people) });
        if (!before) break;
        later = carry(times(later, evidenceOf(choice)), before.asTarget.length + 1, (to, from) =>
            moveWeight(choice, before, from, to),
        );
    }
    return beliefs.reverse();
};
