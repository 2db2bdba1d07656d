import type { AssetName } from '~/analyser/models/assets';

import { readLevels } from '../models/kept-levels';
import { makeModelFiles } from '../models/networks';
import { quantise } from '../models/quantise';
import { readInstalled } from './sources';

const LITERT = '@litertjs/core/wasm/litert_wasm';

export const prepareAssets = (): Record<Exclude<AssetName, 'worker' | 'conductor'>, Uint8Array> => {
    const levels = readLevels();
    return {
        ...makeModelFiles((graph, family) => quantise(graph, levels[family])),
        'litert-fast-js': readInstalled(`${LITERT}_internal.js`),
        'litert-fast-wasm': readInstalled(`${LITERT}_internal.wasm`),
        'litert-compat-js': readInstalled(`${LITERT}_compat_internal.js`),
        'litert-compat-wasm': readInstalled(`${LITERT}_compat_internal.wasm`),
    };
};
