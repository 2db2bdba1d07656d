import { clamp, distance, midpoint, type Point } from '~/engine/pose/geometry';
import { mapJoints, type JointName } from '~/engine/pose/skeleton';
import type { Lens } from '~/test/bouts/camera/lens';
import { TORSO_METRES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';

/** Where a body truly is on the picture. */
export const projectBody = (body: Body, lens: Lens) => {
    const joints = mapJoints((name) => lens.project(body[name], 0));
    const [neck, hips] = [
        midpoint(joints.leftShoulder, joints.rightShoulder),
        midpoint(joints.leftHip, joints.rightHip),
    ];
    return {
        joints,
        trunk: [midpoint(joints.leftEar, joints.rightEar), neck, midpoint(neck, hips), hips],
        depth: (joints.leftShoulder.depth + joints.rightShoulder.depth) / 2,
        torso: joints.leftHip.metre * TORSO_METRES,
    };
};

export type Truth = ReturnType<typeof projectBody>;

/** In torso lengths. */
const TRUNK_RADIUS = 0.42;

/** From 0 when a point is clear of a body's head and trunk, to 1 when it is well inside them. */
export const overlapWith = ({ trunk, torso }: Truth, point: Point): number =>
    clamp(
        3 * (1 - Math.min(...trunk.map((part) => distance(part, point))) / (TRUNK_RADIUS * torso)),
    );

/** How far a joint is hidden behind either fighter. */
export const coverOf = (name: JointName, own: Truth, rival: Truth | null): number => {
    const joint = own.joints[name];
    const behind = (body: Truth | null) =>
        body && joint.depth > body.depth + 0.05 ? overlapWith(body, joint) : 0;
    return Math.max(behind(own), behind(rival));
};
