import { max, mean } from 'd3-array';

import { clamp, type Box, type Point } from '../pose/geometry';
import {
    hipCentre,
    JOINT_NAMES,
    shoulderCentre,
    torsoCentre,
    torsoLength,
    type Detection,
} from '../pose/skeleton';

const SIDES = ['left', 'right'] as const;
/** The finding model's raw score from which a joint says something about posture. */
const FOUND = 0.15;

/** Where someone is. `size` is about a torso length, and `centre` is the middle of the torso. */
export interface Place {
    box: Box;
    centre: Point;
    size: number;
}

/** What tracking needs of a skeleton. Each sign runs from 0 to 1. */
export interface Body extends Place {
    score: number;
    /** Hands raised or trunk bent, as fighters have them and bystanders seldom do. */
    poised: number;
    /** Lying, kneeling or sitting. */
    grounded: number;
}

export const pointBetween = (a: Point, b: Point, share: number): Point => ({
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
});

export const isInside = ({ x, y }: Point, box: Box): boolean =>
    x >= box.left && x < box.right && y >= box.top && y < box.bottom;

export const isSound = ({ box, score, joints }: Detection): boolean =>
    Number.isFinite(box.left + box.top + box.right + box.bottom + score) &&
    box.right > box.left &&
    box.bottom > box.top &&
    JOINT_NAMES.every((name) =>
        Number.isFinite(joints[name]?.x + joints[name]?.y + joints[name]?.score),
    );

/** A torso that points at the camera looks short, so the box sets a floor. */
export const sizeOf = ({ box, joints }: Detection): number =>
    Math.max(torsoLength(joints), 0.24 * Math.max(box.bottom - box.top, box.right - box.left));

const ramp = (value: number, zeroAt: number, oneAt: number) =>
    clamp((value - zeroAt) / (oneAt - zeroAt));

export const describeBody = (person: Detection): Body => {
    const { box, joints, score } = person;
    const [neck, hips, size] = [shoulderCentre(joints), hipCentre(joints), sizeOf(person)];
    const found = (part: 'Wrist' | 'Ankle') =>
        SIDES.map((side) => joints[`${side}${part}`]).filter((joint) => joint.score >= FOUND);
    const leanDeg = (Math.abs(Math.atan2(neck.x - hips.x, hips.y - neck.y)) * 180) / Math.PI;
    const raised = mean(found('Wrist'), ({ y }) => ramp((hips.y - y) / size, 0.25, 0.65)) ?? 0;
    const hipHeight = max(found('Ankle'), ({ y }) => (y - hips.y) / size);
    const low = hipHeight === undefined ? 0 : ramp(hipHeight, 0.9, 0.5);
    return {
        box,
        score,
        size,
        centre: torsoCentre(joints),
        poised: Math.max(raised, ramp(leanDeg, 20, 40)),
        grounded: Math.max(ramp(leanDeg, 45, 70), low),
    };
};
