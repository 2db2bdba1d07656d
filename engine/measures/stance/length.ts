import { z } from 'zod';

import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { leftAhead } from './forward';
import { postureWindows } from './posture';

/** In torso lengths. Ankles that read closer than this have often both been put on one leg. */
const ONE_LEG = 0.35;

/** The ankles front to back, in torso lengths. */
export const stanceLengthKind = defineKind('stance_length', z.number(), {});

export const stanceLength: Measure = (scene) =>
    postureWindows(scene, ({ target, forward }) => {
        const apart = Math.abs(leftAhead(target, 'Ankle', forward).ahead);
        return apart < ONE_LEG ? null : apart;
    }).map((reading) => stanceLengthKind.write({ ...reading, detail: {} }));
