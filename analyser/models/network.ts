import { loadAndCompile, Tensor, type Accelerator } from '@litertjs/core';

import type { Picture } from '~/engine/pose/models';

import type { InputSize, ModelName, ReadModelFile } from './assets';
import { createInput, crop, type Region } from './crop';
import { discard } from './discard';

/** A compiled model that looks at a region of a picture. */
export interface Network extends InputSize {
    /** The outputs are freed once `decode` has returned. */
    run<Result>(
        picture: Picture,
        region: Region,
        decode: (outputs: Float32Array[]) => Result,
    ): Promise<Result>;
    release(): void;
}

const readTflite = async (read: ReadModelFile, name: ModelName): Promise<Uint8Array> => {
    const graph = new Uint8Array(await read(name));
    if (name === 'blazePose' || name === 'thunder') return graph;
    const weights = new Uint8Array(await read('moveNetWeights'));
    const whole = new Uint8Array(graph.length + weights.length);
    whole.set(graph);
    whole.set(weights, graph.length);
    discard(weights);
    return whole;
};

export const loadNetwork = async (
    read: ReadModelFile,
    name: ModelName,
    accelerator: Accelerator,
): Promise<Network> => {
    const file = await readTflite(read, name);
    const model = await loadAndCompile(file, { accelerator });
    discard(file);
    const [{ shape }] = model.getInputDetails();
    const size = { width: shape[2], height: shape[1] };
    // BlazePose takes values from 0 to 1, and MoveNet from -1 to 1.
    const input = createInput(size, name === 'blazePose' ? 0 : -1);
    return {
        ...size,
        run: async (picture, region, decode) => {
            crop(picture, region, input);
            const tensor = new Tensor(input.values, shape);
            const results = await model.run(tensor);
            const outputs = await Promise.all(results.map((result) => result.data()));
            [tensor, ...results].forEach((used) => used.delete());
            const decoded = decode(outputs as Float32Array[]);
            outputs.forEach(discard);
            return decoded;
        },
        release: () => model.delete(),
    };
};
