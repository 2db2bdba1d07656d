import type { Footage, Strike } from '../scene';
import { judgeCandidates } from './judge';
import { LIMB_KINDS } from './limbs';
import { listLooks, type Who } from './looks';
import { nameThrow } from './name-throw';
import { timeSwing } from './swing';
import { chooseThrows } from './throws';

/** Every strike of one fighter in a shot, in order, whether or not the discipline counts it. */
export const findStrikes = ({ frames }: Pick<Footage, 'frames'>, who: Who): Strike[] => {
    const looks = listLooks(frames, who);
    return LIMB_KINDS.flatMap((kind) => chooseThrows(judgeCandidates(looks, kind), looks))
        .map((thrown) => ({ ...timeSwing(thrown.peak, looks), ...nameThrow(thrown) }))
        .sort((a, b) => a.tSec - b.tSec);
};
