import { supportsFeature } from '@litertjs/core';
import { toUint8Array } from 'js-base64';

import type { AssetName, ModelFileName } from '../models/assets';
import { discard } from '../models/discard';

/** All that a worker is made from. */
export interface WorkerKit {
    scriptUrl: string;
    /** Compiled once, so that the workers share its machine code. */
    runtime: WebAssembly.Module;
    /** Not a Blob, because in WebKit a worker of a local page can read none. */
    readModel(name: ModelFileName): Promise<ArrayBuffer>;
}

/** Takes an asset out of the page, which frees the memory of its text. */
const unpack = (name: AssetName): Promise<ArrayBuffer> => {
    const element = document.getElementById(name);
    if (!element) throw new Error(`The analyser was built without ${name}.`);
    element.remove();
    const bytes = toUint8Array(element.textContent) as Uint8Array<ArrayBuffer>;
    const gzipped = new Blob([bytes]).stream();
    discard(bytes);
    return new Response(gzipped.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
};

export const unpackWorkerKit = async (): Promise<WorkerKit> => {
    const build = (await supportsFeature('relaxedSimd')) ? 'fast' : 'compat';
    const [loader, worker, runtime] = await Promise.all([
        unpack(`litert-${build}-js`),
        unpack('worker'),
        unpack(`litert-${build}-wasm`).then((wasm) => WebAssembly.compile(wasm)),
    ]);
    const models: Partial<Record<ModelFileName, Promise<ArrayBuffer>>> = {};
    const script = new Blob([loader, '\n;', worker], { type: 'text/javascript' });
    return {
        scriptUrl: URL.createObjectURL(script),
        runtime,
        readModel: (name) => (models[name] ??= unpack(name)),
    };
};
