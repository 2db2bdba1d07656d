import { deviation, mean, pairs } from 'd3-array';
import { z } from 'zod';

import { midpoint, type Point } from '../../pose/geometry';
import { shoulderCentre, type Skeleton } from '../../pose/skeleton';
import { between } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { defineKind } from '../kind';
import { findWindows, middleItem } from '../runs';
import type { Measure } from '../scene';
import { seesBoth } from './forward';
import { findRhythm } from './rhythm';

const LEAST_SEEN_SEC = 1.6;
const LEAST_FEET_SHARE = 0.8;
/** Of the head and shoulders; the size is in torso lengths. Between the two regularities it is unknown. */
const BOUNCE = { size: 0.045, regular: 0.65, irregular: 0.5 };
/** The scatter of the feet's place, in torso lengths. */
const PLANTED_WITHIN = 0.045;
/** The classes shade into each other. */
const CLARITY = 0.8;

const footworkSchema = z.enum(['bouncing', 'stepping', 'planted']);
export type Footwork = z.infer<typeof footworkSchema>;

/** One window with the feet in view and no strike thrown. */
export const footworkKind = defineKind('footwork', footworkSchema, {});

/** A point's path in torso lengths, less the camera's own motion; `null` where that is unknown. */
const pathOf = (frames: FightFrame[], pointOf: (joints: Skeleton) => Point) => {
    const path = [{ tSec: frames[0].tSec, x: 0, y: 0 }];
    for (const [before, { tSec, camera, target }] of pairs(frames)) {
        if (!camera) return null;
        const [from, to, last] = [
            pointOf(before.target.joints),
            pointOf(target.joints),
            path[path.length - 1],
        ];
        const moved = (axis: 'x' | 'y') =>
            last[axis] + (to[axis] - from[axis] * camera.zoom - camera.shift[axis]) / target.torso;
        path.push({ tSec, x: moved('x'), y: moved('y') });
    }
    return path;
};

const classify = (frames: FightFrame[]): Footwork | null => {
    const neck = pathOf(frames, (joints) =>
        midpoint(shoulderCentre(joints), midpoint(joints.leftEar, joints.rightEar)),
    );
    const feet = pathOf(frames, (joints) => midpoint(joints.leftAnkle, joints.rightAnkle));
    if (!neck || !feet) return null;
    const { size, regularity } = findRhythm(neck);
    if (size >= BOUNCE.size && regularity >= BOUNCE.irregular) {
        return regularity >= BOUNCE.regular ? 'bouncing' : null;
    }
    return (deviation(feet, ({ x }) => x) ?? 0) < PLANTED_WITHIN ? 'planted' : 'stepping';
};

export const footwork: Measure = ({ frames, stances, strikes }) =>
    findWindows(frames, () => true).flatMap(({ indexes, startSec, endSec, seenSec }) => {
        const inWindow = indexes.map((index) => frames[index]);
        const feetShare = mean(inWindow, ({ target }) => Number(seesBoth(target, 'Ankle'))) ?? 0;
        const quiet = between(strikes, startSec, endSec).length === 0;
        const readable =
            feetShare >= LEAST_FEET_SHARE && indexes.every((index) => stances[index].stance);
        const value = quiet && readable && seenSec >= LEAST_SEEN_SEC && classify(inWindow);
        if (!value) return [];
        const { tSec, identity } = middleItem(inWindow);
        return footworkKind.write({
            tSec,
            value,
            confidence: identity * feetShare * CLARITY,
            detail: {},
        });
    });
