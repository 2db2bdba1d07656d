import type { Accelerator } from '@litertjs/core';

import type { Lane } from './lane';

const LONGEST_CHECK_MS = 8000;

/** The check has a worker of its own, so a driver that fails or hangs takes nothing with it. */
export const chooseAccelerator = async (openLane: () => Promise<Lane>): Promise<Accelerator> => {
    const adapter = await navigator.gpu?.requestAdapter();
    if (!adapter || adapter.info?.isFallbackAdapter) return 'wasm';
    const lane = await openLane();
    const pays = await Promise.race([
        lane.gpuPays().catch(() => false),
        new Promise((resolve) => setTimeout(resolve, LONGEST_CHECK_MS, false)),
    ]);
    lane.close();
    return pays ? 'webgpu' : 'wasm';
};
