import { MOST_STEPS, type Scale } from './scales';
import type { GraphTensor, Layer } from './tflite-graph';

/** Leaves room in a 32-bit sum. */
const MOST_BIAS_STEPS = 2 ** 24;
const LEAST_STEP = 1e-7;

/** A convolution's filter and bias in whole numbers, between layers on these scales. */
export const roundWeights = ({ from }: Layer, input: Scale, result: Scale): GraphTensor[] => {
    const [, filter, bias] = from.inputs;
    const [weights, biases] = [filter.data ?? [], [...(bias.data ?? [])]];
    const depthwise = from.operator === 'depthwiseConv';
    const taps = weights.length / biases.length;
    const whole = { weights: new Int8Array(weights.length), biases: new Int32Array(biases.length) };

    const scales = biases.map((exactBias, channel) => {
        const placeOf = (tap: number) =>
            depthwise ? tap * biases.length + channel : channel * taps + tap;
        const sourceOf = (tap: number) => (depthwise ? channel : tap % input.gains.length);
        const gainOf = (tap: number) => input.gains[sourceOf(tap)] / result.gains[channel];
        const biasGain = 1 / result.gains[channel] / input.step;

        let step = Math.max(LEAST_STEP, Math.abs(exactBias * biasGain) / MOST_BIAS_STEPS);
        for (let tap = 0; tap < taps; tap++)
            step = Math.max(step, Math.abs(weights[placeOf(tap)] * gainOf(tap)) / MOST_STEPS);

        // Rounding shifts a channel's mean, and such shifts grow from layer to layer.
        let shift = 0;
        for (let tap = 0; tap < taps; tap++) {
            const [place, unit] = [placeOf(tap), step / gainOf(tap)];
            whole.weights[place] = Math.round(weights[place] / unit);
            shift += (whole.weights[place] * unit - weights[place]) * input.means[sourceOf(tap)];
        }
        whole.biases[channel] = Math.round(((exactBias - shift) * biasGain) / step);
        return step;
    });
    return [
        {
            shape: filter.shape,
            type: 'int8',
            data: whole.weights,
            steps: { scales, zero: 0, axis: depthwise ? 3 : 0 },
        },
        {
            shape: bias.shape,
            type: 'int32',
            data: whole.biases,
            steps: { scales: scales.map((scale) => scale * input.step), zero: 0, axis: 0 },
        },
    ];
};
