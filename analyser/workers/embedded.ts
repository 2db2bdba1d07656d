import { supportsFeature } from '@litertjs/core';
import { toUint8Array } from 'js-base64';

import type { AssetName, ModelFileName, ReadModelFile } from '../models/assets';
import { packParcel } from './parcel';

/** All that the threads are made from. */
export interface WorkerKit {
    scriptUrl: string;
    conductorUrl: string;
    /** Compiled once, so that the workers share its machine code. */
    runtime: WebAssembly.Module;
    /** Not a Blob, because in WebKit a worker of a local page can read none. */
    readModel: ReadModelFile;
}

/** Takes an asset out of the page, which frees the memory of its text. */
const unpack = (name: AssetName): Promise<ArrayBuffer> => {
    const pieces = [...document.querySelectorAll(`script.${name}`)];
    const gzipped = new ReadableStream({
        pull: (stream) => {
            const piece = pieces.shift();
            if (!piece) return stream.close();
            piece.remove();
            stream.enqueue(toUint8Array(piece.textContent));
        },
    });
    return new Response(gzipped.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
};

const toScriptUrl = async (...names: AssetName[]): Promise<string> => {
    const parts = (await Promise.all(names.map(unpack))).flatMap((script) => [script, '\n;']);
    return URL.createObjectURL(new Blob(parts, { type: 'text/javascript' }));
};

export const unpackWorkerKit = async (): Promise<WorkerKit> => {
    const build = (await supportsFeature('relaxedSimd')) ? 'fast' : 'compat';
    const models: Partial<Record<ModelFileName, Promise<ArrayBuffer>>> = {};
    return {
        runtime: await WebAssembly.compile(await unpack(`litert-${build}-wasm`)),
        scriptUrl: await toScriptUrl(`litert-${build}-js`, 'worker'),
        conductorUrl: await toScriptUrl('conductor'),
        readModel: (name) => (models[name] ??= unpack(name)).then(packParcel),
    };
};
