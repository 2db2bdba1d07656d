import { z } from 'zod';

import { hipCentre, shoulderCentre } from '../../pose/skeleton';
import { between } from '../../spans';
import { defineKind } from '../kind';
import { findMovesBack } from '../movement/moves';
import type { Measure } from '../scene';
import { isCounted, isLegStrike } from '../strikes/strike-type';
import { postureWindows, typicalPosture } from './posture';
import { sideViewOf, type SideView } from './side-view';

/** The rest of the body's centre is at the shoulders. */
const HIPS_SHARE = 0.6;
/** In torso lengths. Between feet that are closer, the centre cannot be placed. */
const LEAST_APART = 0.6;
const AROUND_PUNCH_SEC = 0.1;

const occasionSchema = z.enum(['rest', 'attack', 'retreat']);
export type WeightOccasion = z.infer<typeof occasionSchema>;

/** The body's centre from the rear ankle (0) to the lead ankle (1). It is posture, not load. */
export const weightKind = defineKind('weight', z.number(), { during: occasionSchema });

const centreOf = ({ target: { joints, torso }, forward }: SideView): number | null => {
    const ankles = [joints.leftAnkle.x, joints.rightAnkle.x];
    const [rear, lead] = ankles.sort((a, b) => (a - b) * forward.x);
    if (Math.abs(lead - rear) < LEAST_APART * torso) return null;
    const centre = HIPS_SHARE * hipCentre(joints).x + (1 - HIPS_SHARE) * shoulderCentre(joints).x;
    return (centre - rear) / (lead - rear);
};

export const weight: Measure = (scene) => {
    const over = (startSec: number, endSec: number) =>
        typicalPosture(between(scene.frames, startSec, endSec).map(sideViewOf), centreOf) ?? [];
    const readings = {
        rest: postureWindows(scene, centreOf),
        attack: scene.strikes
            .filter((strike) => !isLegStrike(strike) && isCounted(strike, scene.rules))
            .flatMap(({ tSec }) => over(tSec - AROUND_PUNCH_SEC, tSec + AROUND_PUNCH_SEC)),
        retreat: findMovesBack(scene.steps).flatMap(({ startSec, endSec }) =>
            over(startSec, endSec),
        ),
    };
    return occasionSchema.options.flatMap((during) =>
        readings[during].map((reading) => weightKind.write({ ...reading, detail: { during } })),
    );
};
