import { z } from 'zod';

import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { leftAhead, seesBoth } from './forward';
import { postureWindows } from './posture';

/** In torso lengths. */
const SHOULDER_WIDTH = 0.75;
/** The far shoulder is mostly out of sight, and a camera a little off side on shifts the reading. */
const CLARITY = 0.7;

/** How much of the shoulders' width points at the opponent: 0 is square-on and 1 fully bladed. */
export const bladingKind = defineKind('blading', z.number(), {});

export const blading: Measure = (scene) =>
    postureWindows(scene, ({ target, forward }) =>
        seesBoth(target, 'Shoulder')
            ? Math.abs(leftAhead(target, 'Shoulder', forward).ahead) / SHOULDER_WIDTH
            : null,
    ).map((reading) =>
        bladingKind.write({ ...reading, confidence: reading.confidence * CLARITY, detail: {} }),
    );
