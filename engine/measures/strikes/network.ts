import { range, sum } from 'd3-array';
import { toUint8Array } from 'js-base64';

/** Dense layers. A layer is a row of weights for each of its units, with the bias last. */
export type Network = readonly (readonly Float32Array[])[];

/** A layer as it is stored: its weights in order, as 16-bit multiples of `WEIGHT_STEP`, in base64. */
export interface PackedLayer {
    units: number;
    weights: string;
}

/** The questions that a network answers, each with its possible answers, in the order of its outputs. */
export type Questions = Record<string, readonly string[]>;

/** The chance of each answer. */
export type Answers<Asked extends Questions> = {
    [Question in keyof Asked]: Record<Asked[Question][number], number>;
};

export const WEIGHT_STEP = 1 / 1024;

export const unpack = (layers: readonly PackedLayer[]): Network =>
    layers.map(({ units, weights }) => {
        const steps = new Int16Array(new Uint8Array(toUint8Array(weights)).buffer);
        const all = new Float32Array(steps).map((step) => step * WEIGHT_STEP);
        const width = all.length / units;
        return range(units).map((unit) => all.subarray(unit * width, (unit + 1) * width));
    });

const weigh = (unit: Float32Array, inputs: Float32Array): number => {
    const count = inputs.length;
    let total = unit[count];
    for (let index = 0; index < count; index++) total += unit[index] * inputs[index];
    return total;
};

/** The inputs, then what each layer makes of them. */
export const activate = (network: Network, inputs: Float32Array): Float32Array[] => {
    const levels = [inputs];
    network.forEach((layer, depth) => {
        const least = depth === network.length - 1 ? -Infinity : 0;
        levels.push(
            new Float32Array(layer.map((unit) => Math.max(least, weigh(unit, levels[depth])))),
        );
    });
    return levels;
};

export const readAnswers = <Asked extends Questions>(
    questions: Asked,
    levels: readonly Float32Array[],
): Answers<Asked> => {
    const scores = Array.from(levels[levels.length - 1]);
    const answers: Answers<Questions> = {};
    for (const [question, options] of Object.entries(questions)) {
        const own = scores.splice(0, options.length);
        const most = Math.max(...own);
        const total = sum(own, (score) => Math.exp(score - most));
        answers[question] = {};
        options.forEach(
            (option, at) => (answers[question][option] = Math.exp(own[at] - most) / total),
        );
    }
    return answers as Answers<Asked>;
};
