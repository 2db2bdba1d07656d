import { median } from 'd3-array';

import type { Side } from '~/contract/charts';

import { boxAround, distance, growBox, type Point } from '../../pose/geometry';
import { JOINT_NAMES } from '../../pose/skeleton';
import { between } from '../../spans';
import { isInside } from '../../tracking/body';
import type { Fighter, FightFrame } from '../../tracking/fight';

type Body = Pick<Fighter, 'joints' | 'torso'>;

/** In torso lengths: how wide a back is, and how far the upper arms hide things beside it. */
const BACK = { width: 0.4, arm: 0.15 };
const GUARD_REACH = 0.7;
const CROSSING = { elbowsWithin: 0.15, wristsBeyond: 0.4 };
/** A fighter whose feet are this much lower on the picture stands nearer to the camera. */
const NEARER = 0.4;
/** The joints of the head, the trunk and the upper arms, and how far flesh reaches beyond them. */
const BULK = { joints: JOINT_NAMES.filter((name) => !/Wrist|Knee|Ankle/.test(name)), margin: 0.15 };
const HEAD_LEAP = { height: 0.45, reachSec: 1.5 };

/** The models took the head of someone who stands behind: nobody bobs this far up and back down. */
export const hasBorrowedHead = (
    { tSec, target }: FightFrame,
    frames: readonly FightFrame[],
): boolean =>
    [tSec - HEAD_LEAP.reachSec, tSec].every((startSec) => {
        const others = between(frames, startSec, startSec + HEAD_LEAP.reachSec);
        const usualY = median(others, (other) => other.target.joints.nose.y) ?? -Infinity;
        return usualY - target.joints.nose.y > HEAD_LEAP.height * target.torso;
    });

/** The opponent stands between the camera and this point, so an arm seen there is theirs. */
export const isBehindOpponent = (point: Point, { target, opponent }: FightFrame): boolean => {
    if (!opponent || opponent.box.bottom - target.box.bottom < NEARER * target.torso) return false;
    const bulk = boxAround(BULK.joints.map((name) => opponent.joints[name]));
    return isInside(point, growBox(bulk, BULK.margin * opponent.torso));
};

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
