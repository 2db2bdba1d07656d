import { between } from '../../spans';
import type { Footage, Strike, Who } from '../scene';
import { judgeCandidates } from './judge';
import type { LimbKind } from './limbs';
import { listLooks } from './looks';
import { nameThrow } from './name-throw';
import { timeSwing } from './swing';
import { chooseThrows } from './throws';
import { isVetoed } from './vetoes';

/** An arm that goes out this near a kick or a knee is swinging for balance. */
const WITH_LEG_SEC = 0.2;

const byTime = (a: Strike, b: Strike) => a.tSec - b.tSec;

/** Every strike of one fighter in a shot, in order, whether or not the discipline counts it. */
export const findStrikes = ({ frames }: Pick<Footage, 'frames'>, who: Who): Strike[] => {
    const looks = listLooks(frames, who);
    const thrownBy = (kind: LimbKind): Strike[] =>
        chooseThrows(judgeCandidates(looks, kind), looks, who)
            .filter(({ peak }) => !isVetoed(peak, looks, frames))
            .map((thrown) => ({ ...timeSwing(thrown.peak, looks), ...nameThrow(thrown) }))
            .sort(byTime);

    const legs = thrownBy('leg');
    const arms = thrownBy('arm').filter(
        ({ tSec }) => between(legs, tSec - WITH_LEG_SEC, tSec + WITH_LEG_SEC).length === 0,
    );
    return [...arms, ...legs].sort(byTime);
};
