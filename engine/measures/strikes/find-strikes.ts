import type { Footage, Strike } from '../scene';
import { judgeCandidates } from './judge';
import { LIMB_KINDS } from './limbs';
import { listLooks, type Who } from './looks';
import { nameThrow } from './name-throw';
import { timeSwing } from './swing';
import { chooseThrows } from './throws';
import { isVetoed } from './vetoes';

/** Every strike of one fighter in a shot, in order, whether or not the discipline counts it. */
export const findStrikes = ({ frames }: Pick<Footage, 'frames'>, who: Who): Strike[] => {
    const looks = listLooks(frames, who);
    const throws = LIMB_KINDS.flatMap((kind) =>
        chooseThrows(judgeCandidates(looks, kind), looks),
    ).sort((a, b) => a.peak.tSec - b.peak.tSec);
    const peaks = throws.map(({ peak }) => peak);
    return throws
        .filter(({ peak }) => !isVetoed(peak, { frames, looks, peaks }))
        .map((thrown) => ({ ...timeSwing(thrown.peak, looks), ...nameThrow(thrown) }));
};
