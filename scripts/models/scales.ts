import { max } from 'd3-array';

import { isClamped } from './backbone';
import type { GraphTensor, Layer } from './tflite-graph';

/** What one layer of a backbone held on the calibration's scenes, for each of its channels. */
export interface Levels {
    means: number[];
    /** The furthest from zero. A clamped layer needs none. */
    peaks?: number[];
}

/** How a layer is held in bytes: n stands for (n − zero) × step × the gain of its channel. */
export interface Scale extends Pick<Levels, 'means'> {
    zero: number;
    step: number;
    gains: number[];
}

export const MOST_STEPS = 127;
const CLAMP = 6;

/** Room for pictures unlike the measured ones: a clipped value does far more harm than a rounded one. */
const HEADROOM = 1.1;
const LEAST_PEAK = 0.01;

/** Layers that are added together must have the same gains. */
const groupBySums = (backbone: Layer[]): Map<GraphTensor, GraphTensor[]> => {
    const groups = new Map<GraphTensor, GraphTensor[]>();
    for (const layer of backbone) {
        const terms = layer.from.operator === 'add' ? layer.from.inputs : [];
        const group = [layer, ...terms.flatMap((term) => groups.get(term) ?? [])];
        group.forEach((member) => groups.set(member, group));
    }
    return groups;
};

/** The runtime takes one step for a whole layer. Gains let a faint channel use all its 256 values. */
export const chooseScales = (backbone: Layer[], levels: Levels[]): Map<GraphTensor, Scale> => {
    const fits = backbone.every(({ shape }, index) => shape[3] === levels[index]?.means.length);
    if (!fits) throw new Error('The levels are of another model. Run "npm run calibrate".');
    const peaksOf = (layer: GraphTensor) => levels[backbone.indexOf(layer as Layer)].peaks ?? [];
    const groups = groupBySums(backbone);

    const scaleOf = (layer: Layer, { means }: Levels): Scale => {
        if (isClamped(layer))
            return { means, zero: -128, step: CLAMP / 255, gains: means.map(() => 1) };
        const group = groups.get(layer)?.map(peaksOf) ?? [];
        const gains = means.map((_, at) =>
            Math.max(LEAST_PEAK, ...group.map((peaks) => peaks[at])),
        );
        const share = max(peaksOf(layer), (peak, at) => peak / gains[at]) ?? 1;
        return { means, zero: 0, step: (HEADROOM * share) / MOST_STEPS, gains };
    };
    return new Map(backbone.map((layer, index) => [layer, scaleOf(layer, levels[index])]));
};
