import type { Side } from '~/contract/charts';

import { mix, radians, type Vector } from '../vector';

const TRUNK = ['hip', 'spine', 'hipsFace', 'chestFaces'] as const;
const LIMB = ['Wrist', 'ElbowPoints', 'Ankle', 'KneePoints', 'ToesPoint'] as const;

/**
 * A figure in its own frame: x forward, y up, z to its right. The hip and ankles are places, a wrist
 * is measured from between the shoulders, and the rest are directions.
 */
export type Pose = Record<(typeof TRUNK)[number] | `${Side}${(typeof LIMB)[number]}`, Vector>;

/** The level direction so many degrees to the figure's right. */
export const turned = (degrees: number): Vector => [
    Math.cos(radians(degrees)),
    0,
    Math.sin(radians(degrees)),
];

/** Takes the named parts a share of the way to their new values. */
export const blend = (pose: Pose, parts: Partial<Pose>, share: number): Pose => {
    if (share <= 0) return pose;
    const blended = { ...pose };
    for (const [part, to] of Object.entries(parts) as [keyof Pose, Vector][]) {
        blended[part] = mix(pose[part], to, share);
    }
    return blended;
};

const flip = ([x, y, z]: Vector): Vector => [x, y, -z];

/** Poses are written for a left lead. This gives the same pose for either, and is its own inverse. */
export const withLead = (side: Side, pose: Pose): Pose => {
    if (side === 'left') return pose;
    const mirrored = { ...pose };
    for (const part of TRUNK) mirrored[part] = flip(pose[part]);
    for (const part of LIMB) {
        mirrored[`left${part}`] = flip(pose[`right${part}`]);
        mirrored[`right${part}`] = flip(pose[`left${part}`]);
    }
    return mirrored;
};
