import { loadAndCompile, Tensor, type Accelerator } from '@litertjs/core';

import type { Picture } from '~/engine/pose/models';

import type { InputSize, ModelFiles, ModelName } from './assets';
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

const compile = async (files: ModelFiles, name: ModelName, accelerator: Accelerator) => {
    const graph = new Uint8Array(await files[name].arrayBuffer());
    if (name === 'blazePose' || name === 'thunder') return loadAndCompile(graph, { accelerator });
    const weights = new Uint8Array(await files.moveNetWeights.arrayBuffer());
    const whole = new Uint8Array(graph.length + weights.length);
    whole.set(graph);
    whole.set(weights, graph.length);
    return loadAndCompile(whole, { accelerator }).finally(() => discard(whole));
};

export const loadNetwork = async (
    files: ModelFiles,
    name: ModelName,
    accelerator: Accelerator,
): Promise<Network> => {
    const model = await compile(files, name, accelerator);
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
