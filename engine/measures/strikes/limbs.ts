import { hipCentre, shoulderCentre } from '../../pose/skeleton';

export const LIMB_KINDS = ['arm', 'leg'] as const;
export type LimbKind = (typeof LIMB_KINDS)[number];

/** Each limb's joints, and the point of the trunk from which its movement is measured. */
export const LIMBS = {
    arm: {
        centre: shoulderCentre,
        left: { root: 'leftShoulder', middle: 'leftElbow', tip: 'leftWrist' },
        right: { root: 'rightShoulder', middle: 'rightElbow', tip: 'rightWrist' },
    },
    leg: {
        centre: hipCentre,
        left: { root: 'leftHip', middle: 'leftKnee', tip: 'leftAnkle' },
        right: { root: 'rightHip', middle: 'rightKnee', tip: 'rightAnkle' },
    },
} as const;
