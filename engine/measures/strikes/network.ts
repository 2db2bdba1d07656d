import { range, sum } from 'd3-array';
import { toUint8Array } from 'js-base64';

/** The questions that a network answers about a candidate, each with its possible answers. */
export const QUESTIONS = {
    /** The models often give one limb's movement to the other, so that is an answer too. */
    thrownBy: ['neither', 'this', 'other'],
    family: ['straight', 'hook', 'uppercut', 'overhand', 'elbow', 'kick', 'knee'],
    aim: ['head', 'body', 'legs'],
} as const;

export type Question = keyof typeof QUESTIONS;

/** The chance of each answer. */
export type Verdict = { [Asked in Question]: Record<(typeof QUESTIONS)[Asked][number], number> };

/** Dense layers. A layer is a row of weights for each of its units, with the bias last. */
export type Network = readonly (readonly Float32Array[])[];

/** A layer as it is stored: its weights in order, as 16-bit multiples of `WEIGHT_STEP`, in base64. */
export interface PackedLayer {
    units: number;
    weights: string;
}

export const WEIGHT_STEP = 1 / 1024;

export const unpack = (layers: readonly PackedLayer[]): Network =>
    layers.map(({ units, weights }) => {
        const steps = new Int16Array(Uint8Array.from(toUint8Array(weights)).buffer);
        const all = Float32Array.from(steps, (step) => step * WEIGHT_STEP);
        const width = all.length / units;
        return range(units).map((unit) => all.subarray(unit * width, (unit + 1) * width));
    });

const weigh = (unit: Float32Array, inputs: Float32Array): number => {
    let total = unit[inputs.length];
    for (let index = 0; index < inputs.length; index++) total += unit[index] * inputs[index];
    return total;
};

/** The description, then what each layer makes of it. */
export const activate = (network: Network, description: Float32Array): Float32Array[] => {
    const levels = [description];
    network.forEach((layer, depth) => {
        const least = depth === network.length - 1 ? -Infinity : 0;
        levels.push(
            new Float32Array(layer.map((unit) => Math.max(least, weigh(unit, levels[depth])))),
        );
    });
    return levels;
};

export const readVerdict = (levels: readonly Float32Array[]): Verdict => {
    const scores = [...levels[levels.length - 1]];
    const answer = <Option extends string>(options: readonly Option[]) => {
        const own = scores.splice(0, options.length);
        const most = Math.max(...own);
        const total = sum(own, (score) => Math.exp(score - most));
        const chances = {} as Record<Option, number>;
        options.forEach((option, index) => (chances[option] = Math.exp(own[index] - most) / total));
        return chances;
    };
    return {
        thrownBy: answer(QUESTIONS.thrownBy),
        family: answer(QUESTIONS.family),
        aim: answer(QUESTIONS.aim),
    };
};
