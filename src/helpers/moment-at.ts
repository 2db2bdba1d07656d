import { JOINT_NAMES } from '~/engine/pose/skeleton';
import { nearestIndex } from '~/engine/spans';
import type { Moment } from '~/engine/track/moment';

/** Moments come five or more a second. One further off than this says nothing of this frame. */
const REACH_SEC = 0.13;
/** A torso that moves further than this between two moments has crossed a cut. */
const LARGEST_STEP = 0.12;

const mix = <Values extends number[]>(from: Values, to: Values, share: number) =>
    from.map((value, index) => value + (to[index] - value) * share) as Values;

/**
 * What was read at a time: the nearest moment's readings, with its places moved towards the next
 * one's, so that marks follow the fighter between readings.
 */
export const momentAt = (moments: readonly Moment[], tSec: number): Moment | null => {
    const index = nearestIndex(moments, tSec);
    const near = moments[index];
    if (!near || Math.abs(near.tSec - tSec) > REACH_SEC) return null;

    const far = moments[index + (tSec < near.tSec ? -1 : 1)];
    if (!near.box || !near.torso || !far?.box || !far.torso) return near;
    const step = Math.hypot(far.torso[0] - near.torso[0], far.torso[1] - near.torso[1]);
    const gapSec = far.tSec - near.tSec;
    if (step > LARGEST_STEP || gapSec === 0 || Math.abs(gapSec) > 2 * REACH_SEC) return near;

    const share = (tSec - near.tSec) / gapSec;
    const joints = { ...near.joints };
    for (const name of JOINT_NAMES) {
        const [from, to] = [near.joints[name], far.joints[name]];
        if (from && to) joints[name] = mix(from, to, share);
    }
    return { ...near, box: mix(near.box, far.box, share), joints };
};
