import type { Accelerator } from '@litertjs/core';

import type { Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelFiles, ModelName } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import { loadNetwork, type Network } from './network';

/** Each network is compiled when it is first needed, so Fighter pick waits for only one. */
export const createModels = (files: ModelFiles, accelerator: Accelerator): PoseModels => {
    const networks: Partial<Record<ModelName, Promise<Network>>> = {};
    const network = (name: ModelName) => (networks[name] ??= loadNetwork(files, name, accelerator));
    return {
        findPeople: (picture, window, effort) => {
            const look = async (part: Box) => findPeople(await network('moveNet'), picture, part);
            return effort === 'quick' ? look(window) : findEveryone(look, window);
        },
        refine: async (picture, rough) => lookClosely(await network('blazePose'), picture, rough),
    };
};
