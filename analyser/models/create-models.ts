import type { Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelFileName, ModelName, ReadModelFile } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import type { MoveNet } from './movenet-grid';
import type { Network } from './network';
import { readOnePerson } from './read-one-person';

const whenNeeded = <Model>(load: () => Promise<Model>) => {
    let loaded: Promise<Model> | undefined;
    return () => (loaded ??= load());
};

/** For one look at a time. */
export const createModels = (
    read: ReadModelFile,
    load: (name: ModelName) => Promise<Network>,
): PoseModels => {
    const loadMoveNet = async (name: ModelName, heads: ModelFileName): Promise<MoveNet> => ({
        ...(await load(name)),
        heads: JSON.parse(new TextDecoder().decode(await read(heads))),
    });
    const wide = whenNeeded(() => loadMoveNet('moveNetWide', 'moveNetHeads'));
    const square = whenNeeded(() => loadMoveNet('moveNetSquare', 'moveNetHeads'));
    const thunder = whenNeeded(() => loadMoveNet('thunder', 'thunderHeads'));
    const blazePose = whenNeeded(() => load('blazePose'));
    return {
        findPeople: async (picture, window, effort) => {
            const network = await (effort === 'pair' ? square() : wide());
            const look = (part: Box) => findPeople(network, picture, part);
            return effort === 'thorough' ? findEveryone(look, window) : look(window);
        },
        refine: async (picture, rough) => lookClosely(await blazePose(), picture, rough),
        readArms: async (picture) => readOnePerson(await thunder(), picture),
    };
};
