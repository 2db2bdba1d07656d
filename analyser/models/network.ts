import { loadAndCompile, Tensor, type Accelerator } from '@litertjs/core';

import type { Picture } from '~/engine/pose/models';

import type { InputSize } from './assets';
import { createInput, crop, type Region } from './crop';

/** A compiled model that looks at a region of a picture. */
export interface Network extends InputSize {
    run(picture: Picture, region: Region): Promise<Float32Array[]>;
    release(): void;
}

export const loadNetwork = async (
    file: Blob,
    black: number,
    accelerator: Accelerator,
): Promise<Network> => {
    const model = await loadAndCompile(new Uint8Array(await file.arrayBuffer()), { accelerator });
    const [{ shape }] = model.getInputDetails();
    const size = { width: shape[2], height: shape[1] };
    const input = createInput(size, black);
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
        release: () => model.delete(),
    };
};
