import type { Box } from '~/engine/pose/geometry';
import type { PoseModels } from '~/engine/pose/models';

import type { ModelFileName, ModelName, ReadModelFile } from './assets';
import { findEveryone } from './find-everyone';
import { findPeople } from './find-people';
import { lookClosely } from './look-closely';
import type { MoveNet } from './movenet-grid';
import type { Network } from './network';
import { readOnePerson } from './read-one-person';

const loadWhenNeeded = <Model extends Network>(load: () => Promise<Model>) => {
    let loaded: Model | undefined;
    return {
        get: async () => (loaded ??= await load()),
        release: () => {
            loaded?.release();
            loaded = undefined;
        },
    };
};

/** As in a portrait video. The wide network would spend a third of its time on black bars. */
const isUpright = ({ left, top, right, bottom }: Box) => right - left <= bottom - top;

/** For one look at a time. Thunder and the wide MultiPose serve different passes, so they share their memory. */
export const createModels = (
    read: ReadModelFile,
    load: (name: ModelName) => Promise<Network>,
): PoseModels => {
    const loadMoveNet = async (name: ModelName, heads: ModelFileName): Promise<MoveNet> => ({
        ...(await load(name)),
        heads: JSON.parse(new TextDecoder().decode(await read(heads))),
    });
    const wide = loadWhenNeeded(() => loadMoveNet('moveNetWide', 'moveNetHeads'));
    const square = loadWhenNeeded(() => loadMoveNet('moveNetSquare', 'moveNetHeads'));
    const thunder = loadWhenNeeded(() => loadMoveNet('thunder', 'thunderHeads'));
    const blazePose = loadWhenNeeded(() => load('blazePose'));
    return {
        findPeople: async (picture, window, effort) => {
            const finder = effort === 'pair' || isUpright(window) ? square : wide;
            if (finder === wide) thunder.release();
            const network = await finder.get();
            const look = (part: Box) => findPeople(network, picture, part);
            return effort === 'thorough' ? findEveryone(look, window) : look(window);
        },
        refine: async (picture, rough) => lookClosely(await blazePose.get(), picture, rough),
        readArms: async (picture) => {
            wide.release();
            return readOnePerson(await thunder.get(), picture);
        },
    };
};
