import type { ModelName } from './assets';
import type { Network } from './network';

/**
 * A network holds some 20 MB in each worker and compiles in the time of one run, so only those that
 * take turns from frame to frame stay in memory together.
 */
const DISPLACES: Record<ModelName, ModelName[]> = {
    moveNetWide: ['blazePose', 'thunder'],
    moveNetSquare: [],
    blazePose: ['moveNetWide', 'thunder'],
    thunder: ['moveNetWide', 'blazePose'],
};

/** Gives a network by name, compiling it when it is needed. It is good until the next call. */
export const holdNetworks = (load: (name: ModelName) => Promise<Network>) => {
    const held = new Map<ModelName, Network>();
    return async (name: ModelName): Promise<Network> => {
        for (const other of DISPLACES[name]) {
            held.get(other)?.release();
            held.delete(other);
        }
        const network = held.get(name) ?? (await load(name));
        held.set(name, network);
        return network;
    };
};
