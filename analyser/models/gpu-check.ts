import type { Accelerator } from '@litertjs/core';

import type { Picture } from '~/engine/pose/models';

import type { ModelName } from './assets';
import { WHOLE_SQUARE } from './crop';
import type { Network } from './network';

/** All workers share the one GPU, while each has a core to itself. */
const LEAST_SPEED_UP = 2;
/** A GPU rounds its own way. An output may differ by this share of its size, and a little more. */
const TOLERANCE = { share: 0.05, plus: 0.1 };
const RUNS = 3;
const CHECKED: ModelName[] = ['moveNetWide', 'blazePose', 'thunder'];

const SIDE_PX = 64;

const drawRipples = (): Picture => ({
    width: SIDE_PX,
    height: SIDE_PX,
    data: new Uint8ClampedArray(4 * SIDE_PX ** 2).map((_, at) => 128 + 127 * Math.sin(at ** 1.1)),
});

const tryOut = async (network: Network) => {
    const picture = drawRipples();
    let outputs: Float32Array[] = [];
    let bestMs = Infinity;
    for (let run = 0; run < RUNS; run++) {
        const startedMs = performance.now();
        outputs = await network.run(picture, WHOLE_SQUARE, (all) =>
            all.map((output) => output.slice()),
        );
        bestMs = Math.min(bestMs, performance.now() - startedMs);
    }
    return { outputs, bestMs };
};

const rootMeanSquare = (values: Float32Array) =>
    Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);

const agree = (expected: Float32Array, found: Float32Array) =>
    rootMeanSquare(expected.map((value, at) => found[at] - value)) <=
    TOLERANCE.share * rootMeanSquare(expected) + TOLERANCE.plus;

/** Whether WebGPU gives wasm's answers for every model, and gives them clearly faster. */
export const gpuPays = async (
    load: (name: ModelName, accelerator: Accelerator) => Promise<Network>,
): Promise<boolean> => {
    for (const name of CHECKED) {
        const gpu = await tryOut(await load(name, 'webgpu'));
        const wasm = await tryOut(await load(name, 'wasm'));
        const agrees = wasm.outputs.every((output, index) => agree(output, gpu.outputs[index]));
        if (!agrees || gpu.bestMs * LEAST_SPEED_UP > wasm.bestMs) return false;
    }
    return true;
};
