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
import { isInside, isSound, isSoundJoint, pointBetween, ramp, sizeOf } from '../body';
import type { Fighter } from '../fight';
import { viewOf } from './in-view';
import { alignSides } from './sides';

/** In torso lengths: two answers this near are the same joint, or the same person. */
const SAME = { joint: 0.3, person: 0.5 };

/** One model alone is right at most this often. */
const BEST_CHANCE = 0.85;
/** The finding model's raw scores for a guess and for a plainly visible joint. */
const COARSE_SCORES = [0.05, 0.45] as const;
/** How much one model's other answer takes from the chance of the surer one. */
const DISSENT = 0.4;
/** The close look knows best what is covered: a chance exceeds its visibility by at most this. */
const OVER_VISIBILITY = 0.32;

const fromCoarse = (joint: Joint): Joint => ({
    ...joint,
    score: ramp(joint.score, ...COARSE_SCORES) * BEST_CHANCE,
});

const fromFine = (joint: Joint): Joint => ({ ...joint, score: clamp(joint.score) * BEST_CHANCE });

const isSoundFine = ({ score, joints, feet, world }: FinePose) =>
    [...JOINT_NAMES.map((name) => joints[name]), ...Object.values(feet)].every(isSoundJoint) &&
    JOINT_NAMES.every((name) =>
        [world[name]?.x, world[name]?.y, world[name]?.z].every(Number.isFinite),
    ) &&
    Number.isFinite(score);

const fromBoth = (coarse: Joint, fine: Joint, size: number): Joint => {
    const [a, b] = [fromCoarse(coarse), fromFine(fine)].sort((x, y) => y.score - x.score);
    const agree = distance(a, b) <= SAME.joint * size;
    const score = agree ? 1 - (1 - a.score) * (1 - b.score) : a.score * (1 - b.score * DISSENT);
    return {
        ...pointBetween(a, b, agree ? b.score / (a.score + b.score || 1) : 0),
        score: Math.min(score, clamp(fine.score) + OVER_VISIBILITY),
    };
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

    const coarse = found && (fine ? alignSides(found.joints, fine.joints) : found.joints);
    const shows = viewOf(rough, content);
    const joints = mapJoints((name): Joint => {
        const [a, b] = [coarse?.[name], fine?.joints[name]];
        const one = b ? fromFine(b) : a && fromCoarse(a);
        const joint = a && b ? fromBoth(a, b, size) : one;
        const isInView = joint && shows(name, joint) && isInside(b ?? joint, content);
        return isInView ? joint : { ...(joint ?? rough.joints[name]), score: 0 };
    });
    const arms =
        seen.arms && isSound({ ...rough, joints: seen.arms })
            ? alignSides(seen.arms, joints)
            : null;
    return { box: rough.box, joints, coarse, fine, arms, torso: size };
};
