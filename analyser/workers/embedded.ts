import { supportsFeature } from '@litertjs/core';
import { gunzipSync } from 'fflate';
import { toUint8Array } from 'js-base64';

import type { AssetName, ModelFileName } from '../models/assets';
import { discard } from '../models/discard';

/** All that a worker is made from. */
export interface WorkerKit {
    scriptUrl: string;
    /** Compiled once, so that the workers share its machine code. */
    runtime: WebAssembly.Module;
    /** A fresh copy. Not a Blob, because in WebKit a worker of a local page can read none. */
    readModel(name: ModelFileName): ArrayBuffer;
}

/** Takes an asset out of the page, which frees the memory of its text. */
const unpack = (name: AssetName): ArrayBuffer => {
    const element = document.getElementById(name);
    if (!element) throw new Error(`The analyser was built without ${name}.`);
    element.remove();
    const gzipped = toUint8Array(element.textContent);
    const { buffer } = gunzipSync(gzipped);
    discard(gzipped);
    return buffer as ArrayBuffer;
};

export const unpackWorkerKit = async (): Promise<WorkerKit> => {
    const build = (await supportsFeature('relaxedSimd')) ? 'fast' : 'compat';
    const runtime = await WebAssembly.compile(unpack(`litert-${build}-wasm`));
    const [loader, worker] = [unpack(`litert-${build}-js`), unpack('worker')];
    const models: Partial<Record<ModelFileName, ArrayBuffer>> = {};
    const script = new Blob([loader, '\n;', worker], { type: 'text/javascript' });
    return {
        scriptUrl: URL.createObjectURL(script),
        runtime,
        readModel: (name) => (models[name] ??= unpack(name)).slice(0),
    };
};
