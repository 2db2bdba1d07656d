import type { Side } from '~/contract/charts';

import { distance, midpoint, type Box, type Point } from './geometry';

/** In COCO order. Left and right are the person's own. */
export const JOINT_NAMES = [
    'nose',
    'leftEye',
    'rightEye',
    'leftEar',
    'rightEar',
    'leftShoulder',
    'rightShoulder',
    'leftElbow',
    'rightElbow',
    'leftWrist',
    'rightWrist',
    'leftHip',
    'rightHip',
    'leftKnee',
    'rightKnee',
    'leftAnkle',
    'rightAnkle',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

export interface Joint extends Point {
    /** 0 to 1. */
    score: number;
}

export type Skeleton = Record<JointName, Joint>;

/** Metres from the hips' midpoint: x to the picture's right, y down, z away from the camera. */
export interface WorldPoint extends Point {
    z: number;
}

/** A person as the model that finds people sees them. */
export interface Detection {
    box: Box;
    score: number;
    joints: Skeleton;
}

/** A person as the model that looks closely sees them. A joint's score is its visibility. */
export interface FinePose {
    score: number;
    joints: Skeleton;
    feet: Record<`${Side}${'Heel' | 'Toe'}`, Joint>;
    world: Record<JointName, WorldPoint>;
}

export const mapJoints = <Value>(
    make: (name: JointName, index: number) => Value,
): Record<JointName, Value> => {
    const joints = {} as Record<JointName, Value>;
    JOINT_NAMES.forEach((name, index) => (joints[name] = make(name, index)));
    return joints;
};

export const otherSide = (side: Side): Side => (side === 'left' ? 'right' : 'left');

export const shoulderCentre = (joints: Skeleton): Point =>
    midpoint(joints.leftShoulder, joints.rightShoulder);

export const hipCentre = (joints: Skeleton): Point => midpoint(joints.leftHip, joints.rightHip);

export const torsoCentre = (joints: Skeleton): Point =>
    midpoint(shoulderCentre(joints), hipCentre(joints));

export const torsoLength = (joints: Skeleton): number =>
    distance(shoulderCentre(joints), hipCentre(joints));
