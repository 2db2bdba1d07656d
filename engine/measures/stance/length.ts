import { z } from 'zod';

import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { leftAhead } from './forward';
import { postureWindows } from './posture';

/** The ankles front to back, in torso lengths. */
export const stanceLengthKind = defineKind('stance_length', z.number(), {});

export const stanceLength: Measure = (scene) =>
    postureWindows(scene, ({ target, forward }) =>
        Math.abs(leftAhead(target, 'Ankle', forward).ahead),
    ).map((reading) => stanceLengthKind.write({ ...reading, detail: {} }));
