import { loadAndCompile, Tensor, type Accelerator } from '@litertjs/core';

import type { Picture } from '~/engine/pose/models';

import type { InputSize, ModelFiles, ModelName } from './assets';
import { createInput, crop, type Region } from './crop';

/** A compiled model that looks at a region of a picture. */
export interface Network extends InputSize {
    run(picture: Picture, region: Region): Promise<Float32Array[]>;
}

/** MoveNet takes values from -1 to 1, and BlazePose from 0 to 1. */
const BLACK: Record<ModelName, number> = { moveNet: -1, blazePose: 0 };

export const loadNetwork = async (
    files: ModelFiles,
    name: ModelName,
    accelerator: Accelerator,
): Promise<Network> => {
    const bytes = new Uint8Array(await files[name].arrayBuffer());
    const model = await loadAndCompile(bytes, { accelerator });
    const [{ shape }] = model.getInputDetails();
    const size = { width: shape[2], height: shape[1] };
    const input = createInput(size, BLACK[name]);
    return {
        ...size,
        run: async (picture, region) => {
            crop(picture, region, input);
            const tensors = [new Tensor(input.values, shape)];
            try {
                const outputs = await model.run(tensors[0]);
                tensors.push(...outputs);
                return (await Promise.all(
                    outputs.map((output) => output.data()),
                )) as Float32Array[];
            } finally {
                tensors.forEach((tensor) => tensor.delete());
            }
        },
    };
};
