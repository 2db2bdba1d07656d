import { clamp, distance, type Box } from '../../pose/geometry';
import {
    JOINT_NAMES,
    mapJoints,
    torsoCentre,
    type Detection,
    type FinePose,
    type Joint,
} from '../../pose/skeleton';
import type { SeenPose } from '../../refine/detail';
import { isInside, isSound, pointBetween, sizeOf } from '../body';
import type { Fighter } from '../fight';
import { ARMS, gainFromSwap, LEGS, swapSides } from './sides';

/** In torso lengths: two answers this near are the same joint, or the same person. */
const SAME = { joint: 0.3, person: 0.5 };
/** The finding model pins a joint that is outside the picture to its edge. */
const EDGE = 0.012;

const coarseChance = (score: number) => clamp((score - 0.05) / 0.4) * 0.85;
const fineChance = (visibility: number) => clamp(visibility) * 0.85;

const isSoundFine = ({ score, joints, feet, world }: FinePose) =>
    [...JOINT_NAMES.map((name) => joints[name]), ...Object.values(feet)].every((joint) =>
        [joint?.x, joint?.y, joint?.score].every(Number.isFinite),
    ) &&
    JOINT_NAMES.every((name) =>
        [world[name]?.x, world[name]?.y, world[name]?.z].every(Number.isFinite),
    ) &&
    Number.isFinite(score);

const blendJoint = (coarse: Joint, fine: Joint, size: number): Joint => {
    const [a, b] = [coarseChance(coarse.score), fineChance(fine.score)];
    if (distance(coarse, fine) <= SAME.joint * size) {
        return { ...pointBetween(coarse, fine, b / (a + b || 1)), score: 1 - (1 - a) * (1 - b) };
    }
    const { x, y } = a > b ? coarse : fine;
    return { x, y, score: Math.max(a, b) * (1 - Math.min(a, b) * 0.4) };
};

/** One skeleton from both models' answers. With neither, it is the expected one with every joint unseen. */
export const blendPose = (seen: SeenPose, expected: Detection, content: Box): Fighter => {
    const found = seen.coarse && seen.coarse.score > 0 && isSound(seen.coarse) ? seen.coarse : null;
    const rough = found ?? expected;
    const size = sizeOf(rough);
    const strayed = (pose: FinePose) =>
        distance(torsoCentre(pose.joints), torsoCentre(rough.joints)) >
        SAME.person * size * (found ? 1 : 2);
    const fine = seen.fine && isSoundFine(seen.fine) && !strayed(seen.fine) ? seen.fine : null;

    let coarse = found?.joints ?? null;
    for (const pairs of [ARMS, LEGS]) {
        if (coarse && fine && gainFromSwap(coarse, fine.joints, pairs) > 0) {
            coarse = swapSides(coarse, pairs);
        }
    }
    const inView = {
        left: content.left + EDGE,
        top: content.top + EDGE,
        right: content.right - EDGE,
        bottom: content.bottom - EDGE,
    };
    const joints = mapJoints((name): Joint => {
        const [a, b] = [coarse?.[name], fine?.joints[name]];
        const joint =
            a && b
                ? blendJoint(a, b, size)
                : b
                  ? { ...b, score: fineChance(b.score) }
                  : { ...(a ?? rough.joints[name]), score: a ? coarseChance(a.score) : 0 };
        return isInside(joint, inView) && isInside(b ?? joint, content)
            ? joint
            : { ...joint, score: 0 };
    });
    return { box: rough.box, joints, coarse, fine, torso: size };
};
