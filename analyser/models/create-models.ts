import type { Accelerator } from '@litertjs/core';

import type { Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelFiles, ModelName } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import { loadNetwork, type Network } from './network';
import { readOnePerson } from './read-one-person';

/** For one look at a time. A network is compiled when it is first needed. */
export const createModels = (files: ModelFiles, accelerator: Accelerator): PoseModels => {
    // A network holds over 50 MB, and the MoveNets are used in turns, so they share a slot.
    const createSlot = () => {
        let held: { name: ModelName; network: Network } | undefined;
        return async (name: ModelName) => {
            if (held?.name !== name) {
                held?.network.release();
                held = { name, network: await loadNetwork(files, name, accelerator) };
            }
            return held.network;
        };
    };
    const [finder, refiner] = [createSlot(), createSlot()];
    return {
        findPeople: async (picture, window, effort) => {
            const network = await finder(effort === 'pair' ? 'moveNetSquare' : 'moveNetWide');
            const look = (part: Box) => findPeople(network, picture, part);
            return effort === 'thorough' ? findEveryone(look, window) : look(window);
        },
        refine: async (picture, rough) => lookClosely(await refiner('blazePose'), picture, rough),
        readArms: async (square) => readOnePerson(await finder('thunder'), square),
    };
};
