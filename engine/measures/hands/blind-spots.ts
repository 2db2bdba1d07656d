import type { Side } from '~/contract/charts';

import { distance } from '../../pose/geometry';
import type { Fighter } from '../../tracking/fight';

type Body = Pick<Fighter, 'joints' | 'torso'>;

/** In torso lengths: how wide a back is, and how far the upper arms hide things beside it. */
const BACK = { width: 0.4, arm: 0.15 };
const GUARD_REACH = 0.7;
const CROSSING = { elbowsWithin: 0.15, wristsBeyond: 0.4 };

/** The back is to the camera, and the hand is somewhere in front of the chest. */
export const isBehindBody = ({ joints, torso }: Body, side: Side): boolean => {
    const [left, right] = [joints.leftShoulder.x, joints.rightShoulder.x];
    const { x } = joints[`${side}Wrist`];
    const beside = BACK.arm * torso;
    return right - left > BACK.width * torso && x > left - beside && x < right + beside;
};

/** With one elbow behind the other, either forearm could belong to either arm. */
export const areArmsConfusable = ({ joints, torso }: Body): boolean =>
    distance(joints.leftElbow, joints.rightElbow) < CROSSING.elbowsWithin * torso &&
    Math.abs(joints.leftWrist.y - joints.rightWrist.y) > CROSSING.wristsBeyond * torso;

/** During a punch, another wrist this far out was most likely put on the punching arm. */
export const isStretchedOut = ({ joints, torso }: Body, side: Side): boolean =>
    Math.abs(joints[`${side}Wrist`].x - joints.nose.x) > GUARD_REACH * torso;
