import { compileFunction } from 'node:vm';

import { startRuntime } from '~/analyser/models/runtime';

import { readInstalled } from '../build-analyser/sources';

const BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';

/** Lets the analyser's networks run in this process. */
export const startLiteRtInNode = async (): Promise<void> => {
    // The loader is a classic script in a package of ES modules, so Node cannot import it.
    const loader = `${readInstalled(`${BUILD}.js`)}\nreturn ModuleFactory;`;
    const ModuleFactory = compileFunction(loader, ['require', '__dirname'])(require, __dirname);
    Object.assign(globalThis, { self: globalThis, ModuleFactory });
    await startRuntime(await WebAssembly.compile(new Uint8Array(readInstalled(`${BUILD}.wasm`))));
};
