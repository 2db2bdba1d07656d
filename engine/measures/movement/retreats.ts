import type { Measure } from '../scene';
import { retreatKind } from './kinds';
import { CLARITY } from './moves';
import { findJourneys, readSteps, travelOver } from './travel';

/** In torso lengths: two steps or more. */
const LEAST_RETREAT = 1.5;
const STRAIGHT_UNDER_RADIANS = (20 * Math.PI) / 180;
/** Stepping off the line at the end of a retreat also makes it no straight one. */
const TAIL_SEC = 0.4;

export const retreats: Measure = (scene) => {
    const steps = readSteps(scene);
    return findJourneys(steps, 'forward', -1, LEAST_RETREAT).map((retreat) => {
        const { startSec, endSec, identity } = retreat;
        const { rightward, gap } =
            travelOver(steps, { startSec, endSec: endSec + TAIL_SEC }) ?? retreat;
        const straight = Math.abs(rightward) / gap < STRAIGHT_UNDER_RADIANS;
        return retreatKind.write({
            tSec: startSec,
            endSec,
            value: straight ? 'straight' : rightward > 0 ? 'right' : 'left',
            confidence: identity * CLARITY.rightward,
            detail: {},
        });
    });
};
