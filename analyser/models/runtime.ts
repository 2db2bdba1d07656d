import { loadLiteRt } from '@litertjs/core';

/**
 * Starts LiteRT in a worker without fetching anything. Its loader script stands in front of the
 * worker's own code, and Emscripten's `instantiateWasm` hook hands it the compiled module.
 */
export const startRuntime = (runtime: WebAssembly.Module): Promise<unknown> =>
    new Promise((resolve, reject) => {
        Object.assign(self, {
            importScripts: () => {},
            Module: {
                printErr: (line: string) =>
                    /^(INFO|WARNING|[IW]\d{4} )/.test(line) || console.error(line),
                instantiateWasm: (
                    imports: WebAssembly.Imports,
                    done: (instance: WebAssembly.Instance) => void,
                ) => WebAssembly.instantiate(runtime, imports).then(done, reject),
            },
        });
        loadLiteRt('already-loaded.js').then(resolve, reject);
    });
