/** One step as a choice of who is the target and who the opponent. Either may be nobody. */
export interface Choice {
    /** For each person, how much likelier they are that fighter than a bystander. */
    asTarget: number[];
    asOpponent: number[];
    /** How much likelier two people are the pair for standing as they do. */
    together(a: number, b: number): number;
    /** For each person, how well each person of the choice before fits as them. */
    links: number[][];
}

/** For each person, the chance that they are that fighter. */
export interface Belief {
    target: number[];
    opponent: number[];
}

/** The weight of a fighter's moves between steps, beside 1 for staying unseen. */
const MOVE = { inPlace: 3, anywhere: 0.002, vanish: 0.12, appear: 0.12 };

/** A square of weights over (target, opponent), whose last row and column are "nobody". */
type Table = number[];

const filled = (length: number, value: number) => new Array<number>(length).fill(value);

const evidenceOf = ({ asTarget, asOpponent, together }: Choice) => {
    const side = asTarget.length + 1;
    return filled(side * side, 0).map((_, cell) => {
        const [target, opponent] = [Math.floor(cell / side), cell % side];
        const odds = (asTarget[target] ?? 1) * (asOpponent[opponent] ?? 1);
        if (Math.max(target, opponent) === asTarget.length) return odds;
        return target === opponent ? 0 : odds * together(target, opponent);
    });
};

const moveWeight = ({ links, asTarget }: Choice, before: Choice, from: number, to: number) => {
    const [wasSeen, isSeen] = [from < before.asTarget.length, to < asTarget.length];
    if (wasSeen && isSeen) return MOVE.inPlace * links[to][from] + MOVE.anywhere;
    return wasSeen ? MOVE.vanish : isSeen ? MOVE.appear : 1;
};

/** Carries a table over to another step. The fighters move independently, so one axis at a time. */
const carry = (table: Table, side: number, weight: (from: number, to: number) => number) => {
    const old = Math.round(Math.sqrt(table.length));
    const half = filled(side * old, 0);
    const whole = filled(side * side, 0);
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

/** The product, scaled to add up to 1. */
const times = (a: Table, b: Table): Table => {
    const total = a.reduce((sum, weight, cell) => sum + weight * b[cell], 0);
    return a.map((weight, cell) => (weight * b[cell]) / total);
};

/** Weighs every way the two fighters could have gone through a take (forward-backward). */
export const weighWithHindsight = (choices: readonly Choice[]): Belief[] => {
    const evidence = choices.map(evidenceOf);
    const forward: Table[] = [];
    choices.forEach((choice, index) => {
        const move = (from: number, to: number) => moveWeight(choice, choices[index - 1], from, to);
        const expected =
            index === 0
                ? filled(evidence[0].length, 1)
                : carry(forward[index - 1], choice.asTarget.length + 1, move);
        forward.push(times(expected, evidence[index]));
    });

    const beliefs: Belief[] = [];
    let later = filled(forward.at(-1)?.length ?? 0, 1);
    for (let index = choices.length - 1; index >= 0; index--) {
        const [choice, before] = [choices[index], choices[index - 1]];
        const people = choice.asTarget.length;
        const [target, opponent] = [filled(people + 1, 0), filled(people + 1, 0)];
        times(forward[index], later).forEach((chance, cell) => {
            target[Math.floor(cell / (people + 1))] += chance;
            opponent[cell % (people + 1)] += chance;
        });
        beliefs.push({ target: target.slice(0, people), opponent: opponent.slice(0, people) });
        if (!before) break;
        later = carry(times(later, evidence[index]), before.asTarget.length + 1, (to, from) =>
            moveWeight(choice, before, from, to),
        );
    }
    return beliefs.reverse();
};
