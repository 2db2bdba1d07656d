import { randomLcg, randomNormal } from 'd3-random';

// Neighbouring seeds give the generator nearly the same first numbers, so they are spread apart.
const spread = (seed: number, key: number) => Math.abs(Math.sin(seed * 997 + key) * 1e5) % 1;

/** Random numbers that depend only on the keys, so a frame is the same whenever it is asked for. */
export const makeDice = (...keys: number[]) => {
    const uniform = randomLcg(keys.reduce(spread, 0.5));
    return { uniform, normal: randomNormal.source(uniform)() };
};

export type Dice = ReturnType<typeof makeDice>;
