import { isUpright, type Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelName, ReadModelFile } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { holdNetworks } from './hold-networks';
import { lookClosely } from './look-closely';
import type { MoveNet } from './movenet-grid';
import type { Heads } from './movenet-heads';
import type { Network } from './network';
import { readOnePerson } from './read-one-person';

/** For one look at a time. */
export const createModels = (
    read: ReadModelFile,
    load: (name: ModelName) => Promise<Network>,
): PoseModels => {
    const get = holdNetworks(load);
    const heads: Record<string, Heads> = {};
    const getMoveNet = async (name: ModelName): Promise<MoveNet> => {
        const file = name === 'thunder' ? 'thunderHeads' : 'moveNetHeads';
        heads[file] ??= JSON.parse(new TextDecoder().decode(await read(file)));
        return { ...(await get(name)), heads: heads[file] };
    };
    return {
        findPeople: async (picture, window, effort) => {
            // On a portrait video the wide network would spend its extra time on black bars.
            const isSquare = effort === 'pair' || isUpright(window);
            const network = await getMoveNet(isSquare ? 'moveNetSquare' : 'moveNetWide');
            const look = (part: Box) => findPeople(network, picture, part);
            return effort === 'thorough' ? findEveryone(look, window) : look(window);
        },
        refine: async (picture, rough) => lookClosely(await get('blazePose'), picture, rough),
        readArms: async (square) => readOnePerson(await getMoveNet('thunder'), square),
    };
};
