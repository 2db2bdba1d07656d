import type { Accelerator } from '@litertjs/core';

import type { Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelFiles, ModelName } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import { loadNetwork, type Network } from './network';
import { readOnePerson } from './read-one-person';

/**
 * A network holds some 50 MB and compiles in the time of one run, so only those that take turns
 * from frame to frame stay in memory together.
 */
const STAYS_BESIDE: Record<ModelName, ModelName[]> = {
    moveNetWide: ['blazePose'],
    moveNetSquare: ['blazePose'],
    blazePose: ['moveNetWide', 'moveNetSquare'],
    thunder: [],
};

/** For one look at a time. A network is compiled when it is needed. */
export const createModels = (files: ModelFiles, accelerator: Accelerator): PoseModels => {
    const held = new Map<ModelName, Network>();
    const load = async (name: ModelName): Promise<Network> => {
        for (const [other, network] of held) {
            if (STAYS_BESIDE[name].includes(other)) continue;
            network.release();
            held.delete(other);
        }
        const network = await loadNetwork(files, name, accelerator);
        held.set(name, network);
        return network;
    };
    const get = async (name: ModelName) => held.get(name) ?? load(name);
    return {
        findPeople: async (picture, window, effort) => {
            const network = await get(effort === 'pair' ? 'moveNetSquare' : 'moveNetWide');
            const look = (part: Box) => findPeople(network, picture, part);
            return effort === 'thorough' ? findEveryone(look, window) : look(window);
        },
        refine: async (picture, rough) => lookClosely(await get('blazePose'), picture, rough),
        readArms: async (square) => readOnePerson(await get('thunder'), square),
    };
};
