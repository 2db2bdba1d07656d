import { sum } from 'd3-array';

import { makeDice } from '~/test/bouts/camera/dice';

/** Seeded draws: the same keys give the same fit. */
export const makeLuck = (...keys: number[]) => {
    const { uniform, normal } = makeDice(...keys);
    return {
        normal,
        between: (low: number, high: number) => low + (high - low) * uniform(),
        chance: (share: number) => uniform() < share,
        oneOf: <Item>(items: readonly Item[]): Item => items[Math.floor(uniform() * items.length)],
        weighted: <Name extends string>(weights: Record<Name, number>): Name => {
            const names = Object.keys(weights) as Name[];
            let left = uniform() * sum(names, (name) => weights[name]);
            return names.find((name) => (left -= weights[name]) < 0) ?? names[0];
        },
    };
};

export type Luck = ReturnType<typeof makeLuck>;

/** A smooth random curve with a standard deviation of about 1. */
export const makeWander = (luck: Luck, lowHertz: number, highHertz: number) => {
    const [a, b] = [0, 1].map(() => 2 * Math.PI * luck.between(lowHertz, highHertz));
    const [fromA, fromB] = [0, 1].map(() => luck.between(0, 2 * Math.PI));
    return (tSec: number) => Math.sin(fromA + a * tSec) + Math.sin(fromB + b * tSec);
};
