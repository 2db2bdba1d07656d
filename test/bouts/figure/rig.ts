import type { Side } from '~/contract/charts';

import type { Body } from '../motion';
import {
    across,
    add,
    along,
    cross,
    magnitude,
    mix,
    subtract,
    unit,
    UP,
    type Axes,
    type Vector,
} from '../vector';
import type { Pose } from './pose';

/** Shoulders to hips. */
export const TORSO_METRES = 0.5;

const BONES = { upperArm: 0.3, forearm: 0.27, thigh: 0.44, shin: 0.43, foot: 0.18, neck: 0.19 };
const HALF_WIDTH = { shoulders: 0.185, hips: 0.095 };

/** Each side, with the sign of its direction along the figure's z. */
export const SIDES: readonly [Side, number][] = [
    ['left', -1],
    ['right', 1],
];

/** The middle and end of a two-bone limb that reaches for a goal and bends towards `pole`. */
const reach = (root: Vector, goal: Vector, upper: number, lower: number, pole: Vector) => {
    const line = unit(subtract(goal, root));
    const span = Math.min(magnitude(subtract(goal, root)), upper + lower - 0.002);
    const toBend = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
    const bend = Math.sqrt(Math.max(0, upper ** 2 - toBend ** 2));
    return [add(add(root, line, toBend), across(pole, line), bend), add(root, line, span)];
};

/** The joints of a figure in a pose, in the figure's own frame. */
export const buildBody = (pose: Pose): Body => {
    const spine = unit(pose.spine);
    const rightOf = (facing: Vector, up: Vector) => across(cross(facing, UP), up);
    const neck = add(pose.hip, spine, TORSO_METRES);

    // The head stays more upright than the trunk, and turns only a little with the chest.
    const crown = unit(mix(spine, UP, 0.4));
    const earLine = rightOf(mix([1, 0, 0], pose.chestFaces, 0.35), crown);
    const face: Axes = [cross(crown, earLine), crown, earLine];
    const head = add(add(neck, spine, BONES.neck), face[0], 0.035);

    const body = { nose: along(head, face, [0.11, -0.015, 0]) } as Body;
    for (const [side, sign] of SIDES) {
        const shoulder = add(neck, rightOf(pose.chestFaces, spine), sign * HALF_WIDTH.shoulders);
        const hip = add(pose.hip, rightOf(pose.hipsFace, spine), sign * HALF_WIDTH.hips);
        const [elbow, wrist] = reach(
            shoulder,
            add(neck, pose[`${side}Wrist`]),
            BONES.upperArm,
            BONES.forearm,
            pose[`${side}ElbowPoints`],
        );
        const [knee, ankle] = reach(
            hip,
            pose[`${side}Ankle`],
            BONES.thigh,
            BONES.shin,
            pose[`${side}KneePoints`],
        );
        const toes = unit(pose[`${side}ToesPoint`]);
        body[`${side}Eye`] = along(head, face, [0.086, 0.014, sign * 0.034]);
        body[`${side}Ear`] = add(head, earLine, sign * 0.079);
        body[`${side}Shoulder`] = shoulder;
        body[`${side}Elbow`] = elbow;
        body[`${side}Wrist`] = wrist;
        body[`${side}Hip`] = hip;
        body[`${side}Knee`] = knee;
        body[`${side}Ankle`] = ankle;
        body[`${side}Toe`] = add(ankle, toes, BONES.foot);
        body[`${side}Heel`] = add(add(ankle, unit(subtract(ankle, knee)), 0.04), toes, -0.025);
    }
    return body;
};
