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
    discard(bytes);
    const [{ shape }] = model.getInputDetails();
    const size = { width: shape[2], height: shape[1] };
    const input = createInput(size, BLACK[name]);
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
    };
};
