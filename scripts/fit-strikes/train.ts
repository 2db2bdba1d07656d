import { deviation, mean, pairs, range } from 'd3-array';
import { fromUint8Array } from 'js-base64';

import {
    activate,
    readAnswers,
    WEIGHT_STEP,
    type Network,
    type PackedLayer,
    type Questions,
} from '~/engine/measures/strikes/network';

import type { Example } from './examples';
import { makeLuck } from '../lib/luck';

export interface Plan {
    questions: Questions;
    /** The width of each hidden layer. */
    hidden: number[];
    steps: number;
    /** Small weights carry over from simulated fights to real ones far better than large ones. */
    decay: number;
}

const LEARNING_RATE = 0.002;
const DECAY_EVERY_STEPS = 200;
const SCALED_ON_EXAMPLES = 3000;
/** Keeps a number that hardly varies from being blown up. */
const LEAST_SPREAD = 0.3;

const addTo = (sums: Float32Array, terms: Float32Array, times: number, count: number) => {
    for (let at = 0; at < count; at++) sums[at] += terms[at] * times;
};

/** How far each output is from the truth. A question without a true answer teaches nothing. */
const errorsOf = (questions: Questions, levels: Float32Array[], { answers }: Example): number[] => {
    const chances = readAnswers(questions, levels);
    return Object.entries(questions).flatMap(([question, options]) => {
        const truth = answers[question] ?? '';
        return options.map((option) =>
            options.includes(truth) ? chances[question][option] - Number(option === truth) : 0,
        );
    });
};

/** One step of gradient descent on the cross-entropy. */
const learn = (network: Network, levels: Float32Array[], outputErrors: number[], rate: number) => {
    let errors = new Float32Array(outputErrors);
    for (let depth = network.length - 1; depth >= 0; depth--) {
        const under = levels[depth];
        const passed = new Float32Array(depth > 0 ? under.length : 0);
        network[depth].forEach((unit, index) => {
            if (errors[index] === 0) return;
            addTo(passed, unit, errors[index], passed.length);
            addTo(unit, under, -rate * errors[index], under.length);
            unit[under.length] -= rate * errors[index];
        });
        errors = passed.map((error, at) => (under[at] > 0 ? error : 0));
    }
};

const pack = (layer: readonly Float32Array[]): PackedLayer => {
    const steps = Int16Array.from(
        layer.flatMap((unit) => [...unit]),
        (weight) => Math.round(weight / WEIGHT_STEP),
    );
    return { units: layer.length, weights: fromUint8Array(new Uint8Array(steps.buffer)) };
};

/** Fits one network, and gives it in the form that the engine reads. */
export const train = (
    examples: Example[],
    { questions, hidden, steps, decay }: Plan,
    seed: number,
): PackedLayer[] => {
    const luck = makeLuck(seed);
    const width = examples[0].description.length;
    const sample = range(SCALED_ON_EXAMPLES).map(() => luck.oneOf(examples).description);
    const centres = range(width).map((at) => mean(sample, (numbers) => numbers[at]) ?? 0);
    const spreads = range(width).map(
        (at) => LEAST_SPREAD + (deviation(sample, (numbers) => numbers[at]) ?? 0),
    );
    const network = pairs([width, ...hidden, Object.values(questions).flat().length]).map(
        ([from, to]) =>
            range(to).map(() =>
                new Float32Array(from + 1).map(() => luck.normal() / Math.sqrt(from)),
            ),
    );

    const inputs = new Float32Array(width);
    for (let step = 0; step < steps; step++) {
        const [example, rate] = [luck.oneOf(examples), LEARNING_RATE * (1 - step / steps)];
        for (let at = 0; at < width; at++)
            inputs[at] = (example.description[at] - centres[at]) / spreads[at];
        const levels = activate(network, inputs);
        learn(network, levels, errorsOf(questions, levels, example), rate);
        if (step % DECAY_EVERY_STEPS > 0) continue;
        for (const unit of network.flat())
            addTo(unit, unit, -rate * decay * DECAY_EVERY_STEPS, unit.length - 1);
    }

    // The first layer takes over the scaling of its inputs.
    for (const unit of network[0]) {
        for (let at = 0; at < width; at++) {
            unit[at] /= spreads[at];
            unit[width] -= unit[at] * centres[at];
        }
    }
    return network.map(pack);
};
