import { supportsFeature } from '@litertjs/core';
import { gunzipSync } from 'fflate';
import { toUint8Array } from 'js-base64';

import type { AssetName, ModelFileName } from '../models/assets';
import { discard } from '../models/discard';

/** All that the threads are made from. */
export interface WorkerKit {
    scriptUrl: string;
    conductorUrl: string;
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

const toScriptUrl = (...names: AssetName[]): string => {
    const parts = names.flatMap((name) => [unpack(name), '\n;']);
    return URL.createObjectURL(new Blob(parts, { type: 'text/javascript' }));
};

export const unpackWorkerKit = async (): Promise<WorkerKit> => {
    const build = (await supportsFeature('relaxedSimd')) ? 'fast' : 'compat';
    const runtime = await WebAssembly.compile(unpack(`litert-${build}-wasm`));
    const models: Partial<Record<ModelFileName, ArrayBuffer>> = {};
    return {
        scriptUrl: toScriptUrl(`litert-${build}-js`, 'worker'),
        conductorUrl: toScriptUrl('conductor'),
        runtime,
        readModel: (name) => (models[name] ??= unpack(name)).slice(0),
    };
};
