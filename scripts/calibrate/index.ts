import { range } from 'd3-array';

import type { ModelName } from '~/analyser/models/assets';
import { loadNetwork } from '~/analyser/models/network';

import { startLiteRtInNode } from '../lib/node-litert';
import { findBackbone, isClamped } from '../models/backbone';
import { LEVELS_FILE, writeLevels } from '../models/kept-levels';
import { makeModelFiles, readerOf, type Family } from '../models/networks';
import type { Levels } from '../models/scales';
import type { Layer } from '../models/tflite-graph';
import { drawScene } from './scenes';

const SCENES = 200;

const createTally = (layer: Layer) => {
    const channels = layer.shape[3];
    const [sums, peaks] = [new Float64Array(channels), new Float64Array(channels)];
    let cells = 0;
    return {
        add: (values: Float32Array) => {
            for (let at = 0; at < values.length; cells++) {
                for (let channel = 0; channel < channels; channel++, at++) {
                    sums[channel] += values[at];
                    peaks[channel] = Math.max(peaks[channel], Math.abs(values[at]));
                }
            }
        },
        levels: (): Levels => ({
            means: Array.from(sums, (sum) => sum / cells),
            peaks: isClamped(layer) ? undefined : [...peaks],
        }),
    };
};

/** Runs the published networks on drawn scenes, and keeps what each layer of their backbones held. */
const main = async () => {
    await startLiteRtInNode();
    const backbones = new Map<Family, Layer[]>();
    const files = makeModelFiles((graph, family) => {
        const outputs = findBackbone(graph);
        backbones.set(family, outputs);
        return { input: graph.input, outputs };
    });
    const scenes = range(SCENES).map(drawScene);

    const measure = async (family: Family, name: ModelName): Promise<Levels[]> => {
        const network = await loadNetwork(readerOf(files), name, 'wasm');
        const tallies = backbones.get(family)?.map(createTally) ?? [];
        for (const { picture, square } of scenes) {
            const region = { ...square, width: (square.width * network.width) / network.height };
            await network.run(picture, region, (layers) =>
                layers.forEach((values, index) => tallies[index].add(values)),
            );
        }
        return tallies.map(({ levels }) => levels());
    };
    writeLevels({
        multiPose: await measure('multiPose', 'moveNetWide'),
        thunder: await measure('thunder', 'thunder'),
        blazePose: await measure('blazePose', 'blazePose'),
    });
    console.log(`Wrote ${LEVELS_FILE}`);
};

void main();
