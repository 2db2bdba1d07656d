import type { Accelerator } from '@litertjs/core';

import type { PoseModels } from '~/engine/pose/models';

import type { ModelFiles, MoveNetSize } from './assets';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import { loadNetwork, type Network } from './network';

/** Each network is compiled when it is first needed, since most workers never need them all. */
export const createModels = (files: ModelFiles, accelerator: Accelerator): PoseModels => {
    const networks: Partial<Record<MoveNetSize | 'blazepose', Promise<Network>>> = {};
    const moveNet = (size: MoveNetSize) =>
        (networks[size] ??= loadNetwork(
            new Blob([files[`movenet-${size}`], files['movenet-weights']]),
            -1,
            accelerator,
        ));
    const blazePose = () => (networks.blazepose ??= loadNetwork(files.blazepose, 0, accelerator));
    return {
        findPeople: async (picture, window, effort) =>
            findPeople(await moveNet(effort), picture, window),
        refine: async (picture, rough) => lookClosely(await blazePose(), picture, rough),
    };
};
