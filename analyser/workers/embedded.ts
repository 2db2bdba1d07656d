import { supportsFeature } from '@litertjs/core';
import { toUint8Array } from 'js-base64';

import { MODEL_NAMES, type AssetName, type ModelFiles } from '../models/assets';

/** All that a worker is made from. */
export interface WorkerKit {
    scriptUrl: string;
    /** Compiled once, so that the workers share its machine code. */
    runtime: WebAssembly.Module;
    files: ModelFiles;
}

/** Takes an asset out of the page, which frees the memory of its text. */
const unpack = (name: AssetName): Promise<Blob> => {
    const element = document.getElementById(name);
    if (!element) throw new Error(`The analyser was built without ${name}.`);
    element.remove();
    const gzipped = new Blob([toUint8Array(element.textContent) as Uint8Array<ArrayBuffer>]);
    return new Response(gzipped.stream().pipeThrough(new DecompressionStream('gzip'))).blob();
};

export const unpackWorkerKit = async (): Promise<WorkerKit> => {
    const build = (await supportsFeature('relaxedSimd')) ? 'fast' : 'compat';
    const [loader, worker, runtime, files] = await Promise.all([
        unpack(`litert-${build}-js`),
        unpack('worker'),
        unpack(`litert-${build}-wasm`).then(async (wasm) =>
            WebAssembly.compile(await wasm.arrayBuffer()),
        ),
        Promise.all(MODEL_NAMES.map(async (name) => [name, await unpack(name)])),
    ]);
    const script = new Blob([loader, '\n;', worker], { type: 'text/javascript' });
    return { scriptUrl: URL.createObjectURL(script), runtime, files: Object.fromEntries(files) };
};
