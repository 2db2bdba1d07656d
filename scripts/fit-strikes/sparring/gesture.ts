import { blend, type Pose } from '~/test/bouts/figure/pose';
import { ramp } from '~/test/bouts/figure/timing';

import type { Luck } from '../../lib/luck';

/** A movement of a left-lead figure away from its guard and back. */
export interface Gesture {
    outSec: number;
    holdSec: number;
    backSec: number;
    peak: Partial<Pose>;
    /** Poses that the figure curves towards on the way out and on the way back. */
    out?: Partial<Pose>;
    back?: Partial<Pose>;
}

export interface TimedGesture extends Gesture {
    /** When the peak is reached. */
    tSec: number;
}

export interface Cue {
    luck: Luck;
    rest: Pose;
    /** Whether the lead limb or the rear one moves. */
    lead: boolean;
}

export const layGesture = (rest: Pose, gesture: TimedGesture, nowSec: number): Pose => {
    const { outSec, holdSec, backSec, peak } = gesture;
    const since = nowSec - gesture.tSec;
    if (since <= -outSec || since >= holdSec + backSec) return rest;
    const share = ramp(since, -outSec, 0) - ramp(since, holdSec, holdSec + backSec);
    const bend = { ...blend(rest, peak, 0.5), ...(since <= 0 ? gesture.out : gesture.back) };
    return blend(blend(rest, bend, share), blend(bend, { ...rest, ...peak }, share), share);
};
