import { z } from 'zod';

import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { CLARITY, LEAST_MOVE } from './moves';
import { findJourneys, travelOver } from './travel';

/** In torso lengths: two steps or more. */
const LEAST_RETREAT = 1.5;
/** Sideways travel for each length back: 20°. */
const STRAIGHT_UNDER = 0.36;
/** Stepping off the line at the end of a retreat also makes it no straight one. */
const TAIL_SEC = 0.4;

/** A long way back, and the side that it bent to. */
export const retreatKind = defineKind('retreat', z.enum(['straight', 'left', 'right']), {});

export const retreats: Measure = ({ steps }) =>
    findJourneys(steps, 'forward', -1, LEAST_RETREAT).map((retreat) => {
        const { startSec, endSec, identity } = retreat;
        const { rightward, forward } =
            travelOver(steps, { startSec, endSec: endSec + TAIL_SEC }) ?? retreat;
        const straight = Math.abs(rightward) < Math.max(LEAST_MOVE, -forward * STRAIGHT_UNDER);
        return retreatKind.write({
            tSec: startSec,
            endSec,
            value: straight ? 'straight' : rightward > 0 ? 'right' : 'left',
            confidence: identity * CLARITY.rightward,
            detail: {},
        });
    });
