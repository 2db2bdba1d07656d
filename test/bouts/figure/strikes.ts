import type { StrikeMove } from '../script';
import { blend, type Pose } from './pose';
import { STRIKE_SHAPES } from './strike-shapes';
import { plateau, ramp } from './timing';

const BACK_SEC = { low: 0.42, slow: 0.95 };
/** A dropped hand is down from just before full extension until the strike is nearly back. */
const DROP = { beforeSec: 0.08, afterSec: 0.14, edgeSec: 0.14 };

const DROPPED: Record<'lead' | 'rear', Partial<Pose>> = {
    lead: { leftWrist: [0.28, -0.34, -0.1], leftElbowPoints: [-1, -0.6, -0.3] },
    rear: { rightWrist: [0.13, -0.34, 0.24], rightElbowPoints: [-1, -0.6, 0.3] },
};
const LOW_RETURN: Record<'lead' | 'rear', Partial<Pose>> = {
    lead: { leftWrist: [0.45, -0.65, -0.06] },
    rear: { rightWrist: [0.35, -0.65, 0.14] },
};

/** A strike with its defaults filled in, and the times at which it starts and is back. */
export const describeStrike = (move: StrikeMove) => {
    const { limb, aim, outSec, backSec } = STRIKE_SHAPES[move.strike];
    return {
        ...move,
        limb: move.limb ?? limb,
        aim: move.aim ?? aim,
        startSec: move.at - outSec,
        returnSec: move.at + (move.comesBack ? BACK_SEC[move.comesBack] : backSec),
    };
};

type DescribedStrike = ReturnType<typeof describeStrike>;

export const isUnderWay = ({ startSec, returnSec }: DescribedStrike, tSec: number): boolean =>
    tSec > startSec - DROP.edgeSec && tSec < returnSec + DROP.edgeSec;

/** Lays a strike over the pose of a left-lead figure. */
export const throwStrike = (rest: Pose, strike: DescribedStrike, tSec: number): Pose => {
    const { at, limb, aim, startSec, returnSec } = strike;
    const { peak, via } = STRIKE_SHAPES[strike.strike].keys({ rest, lead: limb === 'lead', aim });
    const share = ramp(tSec, startSec, at) - ramp(tSec, at, returnSec);

    // A quadratic curve from rest to peak. A kick goes back the way it came, a punch directly.
    const wayBack = strike.comesBack === 'low' ? LOW_RETURN[limb] : strike.strike === 'kick' && via;
    const bend = { ...blend(rest, peak, 0.5), ...(tSec <= at ? via : wayBack) };
    const pose = blend(blend(rest, bend, share), blend(bend, { ...rest, ...peak }, share), share);

    if (!strike.otherHand) return pose;
    const drop = plateau(tSec, at - DROP.beforeSec, at + DROP.afterSec, DROP.edgeSec);
    return blend(pose, DROPPED[limb === 'lead' ? 'rear' : 'lead'], drop);
};
