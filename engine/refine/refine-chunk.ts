import { median } from 'd3-array';

import { clamp } from '../pose/geometry';
import {
    PICTURE_LIFE_FRAMES,
    type FrameSource,
    type Picture,
    type PoseModels,
} from '../pose/models';
import { torsoLength } from '../pose/skeleton';
import { nearestIndex } from '../spans';
import { cutOutArms, hasArmOut, isArmPeak, lookAtArms, type CutOut } from './arms';
import type { DetailChunk, DetailFrame, RefinePlan } from './detail';
import { lookAt, type Sight } from './look-at';
import { fastMotionNear } from './motion';
import { scheduleVisits, type Visit } from './schedule';

/**
 * With this much fast motion a fighter may be striking. In real bouts each shows it half of
 * the time, and during over nine strikes in ten.
 */
const STRIKING_MOTION = 0.7;

/** Kept times are rounded, so ask a little late to be sure of the same frame. */
const LATE_SEC = 0.002;

/** Neither model gains from a torso longer than this. */
const USEFUL_TORSO_PX = 45;
const LONG_SIDE_PX = { least: 480, step: 160, most: 1280 };

const chooseLongSide = (visits: Visit[], aspectRatio: number): number => {
    const { least, step, most } = LONG_SIDE_PX;
    const torso = median(visits, ({ target }) => torsoLength(target.joints)) ?? 0;
    const usefulPx = (USEFUL_TORSO_PX / torso) * Math.max(1, aspectRatio);
    return clamp(Math.round(usefulPx / step) * step, least, most);
};

/** Looks at a step, and at the frames up to the next one if either fighter may be striking. */
const refineStep = async (sights: Sight[], next: Sight | null, models: PoseModels) => {
    if (sights.length === 0) return [];
    const [{ target, opponent, jumps }] = sights;
    const pictures = [...sights, next].flatMap((sight) => sight?.picture ?? []);
    // A chunk's last step cannot be judged, since the frame after it belongs to the next chunk.
    const targetMoves =
        !next || jumps?.target || fastMotionNear(pictures, target, opponent) >= STRIKING_MOTION;
    const dense =
        targetMoves ||
        jumps?.opponent ||
        (opponent && fastMotionNear(pictures, opponent, target) >= STRIKING_MOTION);

    const seen: { frame: DetailFrame; picture: Picture; targetMoves: boolean }[] = [];
    for (const sight of dense ? sights : sights.slice(0, 1)) {
        const frame = await lookAt(sight, models, targetMoves || sight === sights[0]);
        if (frame) seen.push({ frame, picture: sight.picture, targetMoves });
    }
    return seen;
};

/** The second pass over one chunk. */
export const refineChunk = async (
    plan: RefinePlan,
    source: FrameSource,
    models: PoseModels,
): Promise<DetailChunk> => {
    const { startSec, endSec } = plan;
    const visits = scheduleVisits(plan);
    const longSidePx = chooseLongSide(visits, source.aspectRatio);
    const frames: DetailFrame[] = [];
    const sinceStep: Sight[] = [];
    const cutOuts: CutOut[] = [];
    let targetMoved = false;
    const finishStep = async (next: Sight | null) => {
        const seen = await refineStep(sinceStep.splice(0), next, models);
        for (const { frame, picture, targetMoves } of seen) {
            frames.push(frame);
            if ((targetMoves || targetMoved) && hasArmOut(frame))
                cutOuts.push(cutOutArms(frame, picture, visits));
            targetMoved = targetMoves;
        }
    };

    for await (const frame of source.framesAt(visits.map(({ tSec }) => tSec + LATE_SEC))) {
        // A frame that is already showing when the chunk starts counts from there.
        const tSec = Math.max(startSec, frame.tSec);
        const visit = visits[nearestIndex(visits, tSec)];
        const isStep = visit.isStep && Math.abs(visit.tSec - tSec) < LATE_SEC;
        const sight = { ...visit, tSec, isStep, picture: frame.read(longSidePx) };
        if (isStep || sinceStep.length === PICTURE_LIFE_FRAMES) await finishStep(sight);
        sinceStep.push(sight);
    }
    await finishStep(null);

    // Last and all together, since this model takes another's place in memory.
    for (const cutOut of cutOuts.filter(({ frame }) => isArmPeak(frame, frames)))
        cutOut.frame.target.arms = await lookAtArms(cutOut, models);
    return { startSec, endSec, frames };
};
