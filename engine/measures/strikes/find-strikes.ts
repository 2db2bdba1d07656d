import type { Footage, Strike } from '../scene';
import { describe, listCandidates } from './candidates';
import { LIMB_KINDS } from './limbs';
import { listLooks, type Who } from './looks';
import { nameThrow } from './name-throw';
import { activate, readVerdict, unpack } from './network';
import { timeSwing } from './swing';
import { chooseThrows } from './throws';
import weights from './weights.json';

/** Every strike of one fighter in a shot, in order, whether or not the discipline counts it. */
export const findStrikes = ({ frames }: Pick<Footage, 'frames'>, who: Who): Strike[] => {
    const looks = listLooks(frames, who);
    return LIMB_KINDS.flatMap((kind) => {
        const network = unpack(weights[kind]);
        const judged = listCandidates(looks, kind).map((candidate) => ({
            ...candidate,
            verdict: readVerdict(activate(network, describe(candidate, looks))),
        }));
        return chooseThrows(judged, looks);
    })
        .map((thrown) => ({ ...timeSwing(thrown, looks), ...nameThrow(thrown) }))
        .sort((a, b) => a.tSec - b.tSec);
};
