import { median } from 'd3-array';

import { boxAround, type Box } from '../pose/geometry';
import type { FrameSource, Picture, PoseModels } from '../pose/models';
import { torsoLength, type Detection } from '../pose/skeleton';
import { nearestIndex } from '../spans';
import type { DetailChunk, DetailFrame, RefinePlan } from './detail';
import { findAgain, isSamePerson } from './match';
import { scheduleVisits, type Visit } from './schedule';

/** Kept times are rounded, so ask a little late to be sure of the same frame. */
const LATE_SEC = 0.002;

/** The close look gains nothing from a torso longer than this. */
const USEFUL_TORSO_PX = 45;
const LONG_SIDES_PX = [640, 960];
const LONGEST_SIDE_PX = 1280;

/** Room for a limb that leaves the box, as a share of the fighters' height. */
const WINDOW_MARGIN = 0.15;

const chooseLongSide = (visits: Visit[], aspectRatio: number): number => {
    const torso = median(visits, ({ target }) => torsoLength(target.joints)) ?? 0;
    const usefulPx = (USEFUL_TORSO_PX / torso) * Math.max(1, aspectRatio);
    return LONG_SIDES_PX.find((sidePx) => sidePx >= usefulPx) ?? LONGEST_SIDE_PX;
};

const windowOn = ({ target, opponent }: Visit): Box => {
    const { left, top, right, bottom } = boxAround(
        [target, opponent ?? target].flatMap(({ box }) => [
            { x: box.left, y: box.top },
            { x: box.right, y: box.bottom },
        ]),
    );
    const margin = (bottom - top) * WINDOW_MARGIN;
    return {
        left: left - margin,
        top: top - margin,
        right: right + margin,
        bottom: bottom + margin,
    };
};

/** A person whom tracking only carried over a drop-out has no score. */
const ifSeen = (person: Detection | null) => (person && person.score > 0 ? person : null);

const findFighters = async (picture: Picture, visit: Visit, models: PoseModels) => {
    const { target, opponent } = visit;
    if (visit.isStep) return { target: ifSeen(target), opponent: ifSeen(opponent) };
    const people = await models.findPeople(picture, windowOn(visit), 'quick');
    return {
        target: findAgain(people, target, opponent),
        opponent: opponent && findAgain(people, opponent, target),
    };
};

const lookAt = async (picture: Picture, visit: Visit, models: PoseModels) => {
    const { target, opponent } = await findFighters(picture, visit, models);
    // MultiPose often loses a fighter in mid-kick. The close look then goes by the poses around it.
    const rough = (target ?? visit.target).joints;
    const fine = await models.refine(picture, rough);
    const stayed = fine && isSamePerson(fine.joints, rough, (opponent ?? visit.opponent)?.joints);
    return {
        target: { coarse: target, fine: stayed ? fine : null },
        opponent: opponent && { coarse: opponent, fine: null },
    };
};

/** The second pass over one chunk. A frame on which neither model finds the target is left out. */
export const refineChunk = async (
    plan: RefinePlan,
    source: FrameSource,
    models: PoseModels,
): Promise<DetailChunk> => {
    const visits = scheduleVisits(plan);
    const longSidePx = chooseLongSide(visits, source.aspectRatio);
    const frames: DetailFrame[] = [];
    for await (const frame of source.framesAt(visits.map(({ tSec }) => tSec + LATE_SEC))) {
        const nearest = visits[nearestIndex(visits, frame.tSec)];
        const isStep = nearest.isStep && Math.abs(nearest.tSec - frame.tSec) < LATE_SEC;
        const seen = await lookAt(frame.read(longSidePx), { ...nearest, isStep }, models);
        if (seen.target.coarse || seen.target.fine)
            frames.push({ tSec: isStep ? nearest.tSec : frame.tSec, ...seen });
    }
    return { startSec: plan.startSec, endSec: plan.endSec, frames };
};
