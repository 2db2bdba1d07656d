import { deviation, mean, pairs, range } from 'd3-array';
import { fromUint8Array } from 'js-base64';

import {
    activate,
    QUESTIONS,
    readVerdict,
    WEIGHT_STEP,
    type Network,
    type PackedLayer,
    type Question,
} from '~/engine/measures/strikes/network';

import type { Example } from './examples';
import { makeLuck } from './luck';

const LEARNING_RATE = 0.004;
const WEIGHT_DECAY = { rate: Number(process.env.WD ?? 0.003), everySteps: 200 };
const SCALED_ON_EXAMPLES = 3000;
/** Keeps a number that hardly varies from being blown up. */
const LEAST_SPREAD = 0.3;
/** How much each question counts. */
const STAKES: Record<Question, number> = { thrownBy: 1, family: 1, aim: 0.5 };
const ASKED = Object.keys(QUESTIONS) as Question[];

const addTo = (sums: Float32Array, terms: Float32Array, times: number, count: number) => {
    for (let at = 0; at < count; at++) sums[at] += terms[at] * times;
};

/** One step of gradient descent on the cross-entropy of every answered question. */
const learn = (network: Network, inputs: Float32Array, example: Example, rate: number) => {
    const levels = activate(network, inputs);
    const verdict = readVerdict(levels);
    let errors = new Float32Array(levels[network.length].length);
    let output = 0;
    for (const question of ASKED) {
        const [truth, chances]: [string, Record<string, number>] = [
            example[question] ?? '',
            verdict[question],
        ];
        const stake = truth in chances ? STAKES[question] : 0;
        for (const option of QUESTIONS[question])
            errors[output++] = stake * (chances[option] - Number(option === truth));
    }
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
    hidden: number[],
    steps: number,
    seed: number,
): PackedLayer[] => {
    const luck = makeLuck(seed);
    const width = examples[0].description.length;
    const sample = range(SCALED_ON_EXAMPLES).map(() => luck.oneOf(examples).description);
    const centres = range(width).map((at) => mean(sample, (numbers) => numbers[at]) ?? 0);
    const spreads = range(width).map(
        (at) => LEAST_SPREAD + (deviation(sample, (numbers) => numbers[at]) ?? 0),
    );
    const network = pairs([width, ...hidden, Object.values(QUESTIONS).flat().length]).map(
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
        learn(network, inputs, example, rate);
        if (step % WEIGHT_DECAY.everySteps > 0) continue;
        for (const unit of network.flat())
            addTo(unit, unit, -rate * WEIGHT_DECAY.rate * WEIGHT_DECAY.everySteps, unit.length - 1);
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
