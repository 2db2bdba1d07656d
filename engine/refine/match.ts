import { least, mean } from 'd3-array';

import { distance } from '../pose/geometry';
import {
    mapJoints,
    torsoLength,
    type Detection,
    type JointName,
    type Skeleton,
} from '../pose/skeleton';
import { boxBetween, pointBetween } from '../tracking/body';

/** The joints that move least in a strike. */
const TRUNK: JointName[] = ['nose', 'leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'];

const SAME_PERSON_TORSOS = 0.7;

const trunkGap = (a: Skeleton, b: Skeleton): number =>
    mean(TRUNK, (name) => distance(a[name], b[name])) ?? Infinity;

/** Whether a pose is of the person who was expected there, and not of their rival. */
export const isSamePerson = (pose: Skeleton, expected: Skeleton, rival?: Skeleton): boolean => {
    const gap = trunkGap(pose, expected);
    return (
        gap <= SAME_PERSON_TORSOS * torsoLength(expected) && (!rival || gap < trunkGap(pose, rival))
    );
};

export const findAgain = (
    people: Detection[],
    expected: Detection,
    rival: Detection | null,
): Detection | null =>
    least(
        people.filter(({ joints }) => isSamePerson(joints, expected.joints, rival?.joints)),
        ({ joints }) => trunkGap(joints, expected.joints),
    ) ?? null;

/** Where a person should be, `share` of the way from one sighting to the next. */
export const expectBetween = (from: Detection, to: Detection, share: number): Detection => {
    return {
        score: 0,
        box: boxBetween(from.box, to.box, share),
        joints: mapJoints((name) => {
            const [a, b] = [from.joints[name], to.joints[name]];
            return { ...pointBetween(a, b, share), score: Math.min(a.score, b.score) };
        }),
    };
};
