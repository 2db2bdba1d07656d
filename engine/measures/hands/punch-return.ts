import { median } from 'd3-array';
import { z } from 'zod';

import { roleSchema, sideSchema } from '~/contract/charts';

import { between, indexesBetween } from '../../spans';
import { defineKind, secondsSchema } from '../kind';
import type { Measure, Scene, Strike } from '../scene';
import { limbOf } from '../strikes/strike-type';
import { isDown } from './height-scale';
import { judgeHand } from './judge-hand';
import { isSureStrike } from './sure-strike';
import { sightWrist } from './wrist-sighting';

/** The way back is watched for this long after full extension. */
const WAY_BACK_SEC = 0.6;
const BEFORE_SEC = 0.4;
/** In torso lengths, under both the height it left from and the height it struck at. */
const DIP = 0.25;
/** A return is timed only where frames came at least this often. */
const TIMING_STEP_SEC = 0.11;

/** How a punch to the head came back. `backSec` counts from full extension. */
export const punchReturnKind = defineKind('punch_return', z.enum(['level', 'low']), {
    role: roleSchema,
    side: sideSchema,
    backSec: secondsSchema.nullable(),
});

/** The guard's own readings leave a striking hand out, so its heights are read here. */
const heightsBetween = ({ frames, guards }: Scene, { side }: Strike, from: number, to: number) =>
    indexesBetween(frames, from, to).flatMap((index) => {
        const sighting =
            guards[index] && sightWrist(frames[index].target, side, guards[index].downY);
        return (sighting && judgeHand(sighting)?.height) ?? [];
    });

const timeBack = ({ frames }: Scene, { tSec, returnSec }: Strike): number | null => {
    if (returnSec === null) return null;
    const timed = between(frames, tSec, returnSec).every(
        ({ spanSec }) => spanSec <= TIMING_STEP_SEC,
    );
    return timed ? returnSec - tSec : null;
};

/** Inside a combination a hand goes to its next punch, not home. */
const endsItsCombination = (strike: Strike, next: Strike | undefined) =>
    !next || next.startSec > strike.tSec + WAY_BACK_SEC;

export const punchReturn: Measure = (scene) =>
    scene.strikes.flatMap((strike, index) => {
        const { startSec, tSec, family, aim, side } = strike;
        const role = limbOf(scene, strike);
        const judged = (family === 'straight' || family === 'hook') && aim === 'head';
        if (!role || !judged || !isSureStrike(strike, scene)) return [];
        if (!endsItsCombination(strike, scene.strikes[index + 1])) return [];

        const left = median(heightsBetween(scene, strike, startSec - BEFORE_SEC, startSec));
        const [struck, ...back] = heightsBetween(scene, strike, tSec, tSec + WAY_BACK_SEC);
        if (left === undefined || back.length < 3) return [];
        const floor = Math.min(left, struck) - DIP;
        // One low frame is as likely a misplaced wrist.
        const low = back.filter((height) => height < floor && isDown(height)).length >= 2;
        return punchReturnKind.write({
            tSec,
            value: low ? 'low' : 'level',
            confidence: strike.confidence,
            detail: { role, side, backSec: timeBack(scene, strike) },
        });
    });
