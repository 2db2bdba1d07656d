import { mean } from 'd3-array';

import { boxArea, clamp, distance, type Box, type Point } from '../pose/geometry';
import {
    hipCentre,
    JOINT_NAMES,
    shoulderCentre,
    torsoCentre,
    torsoLength,
    type Detection,
    type Joint,
} from '../pose/skeleton';

/** The finding model's raw score from which a joint says something about posture. */
const FOUND = 0.15;
/** A box this near the picture's edge may be cut off by it. */
export const AT_EDGE = 0.04;
/** A standing person's torso is a little more than this share of their height. */
const LEAST_TORSO_SHARE = 0.24;
/** In torso lengths: near enough to someone to vanish behind them. */
const BESIDE = 1.5;

// Where each sign of posture begins, and where it is plain. Lengths are in torsos.
const WRIST_OVER_HIPS = [0.25, 0.65] as const;
const BENT_DEG = [20, 40] as const;
const LYING_DEG = [45, 70] as const;
const HIPS_OVER_FLOOR = [1, 0.6] as const;
const WIDTH_OVER_HEIGHT = [0.75, 1.05] as const;

/** Where someone is. `size` is about a torso length, and `centre` is the middle of the torso. */
export interface Place {
    box: Box;
    centre: Point;
    size: number;
}

/** What tracking needs of a skeleton. Each sign runs from 0 to 1. */
export interface Body extends Place {
    score: number;
    neck: Point;
    /** Hands raised or trunk bent, as fighters have them and bystanders seldom do. */
    poised: number;
    /** Lying, kneeling or sitting. */
    grounded: number;
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const pointBetween = (a: Point, b: Point, share: number): Point => ({
    x: mix(a.x, b.x, share),
    y: mix(a.y, b.y, share),
});

export const boxBetween = (a: Box, b: Box, share: number): Box => {
    const side = (name: keyof Box) => mix(a[name], b[name], share);
    return { left: side('left'), top: side('top'), right: side('right'), bottom: side('bottom') };
};

export const isGrounded = ({ grounded }: Body): boolean => grounded >= 0.5;

export const meanSize = (a: Place, b: Place): number => (a.size + b.size) / 2;

export const torsosApart = (a: Place, b: Place): number =>
    distance(a.centre, b.centre) / meanSize(a, b);

export const areBeside = (a: Place, b: Place): boolean =>
    distance(a.centre, b.centre) <= BESIDE * Math.max(a.size, b.size);

export const movePlace = ({ box, centre, size }: Place, dx: number): Place => ({
    box: { ...box, left: box.left + dx, right: box.right + dx },
    centre: { x: centre.x + dx, y: centre.y },
    size,
});

export const isInside = ({ x, y }: Point, box: Box): boolean =>
    x >= box.left && x < box.right && y >= box.top && y < box.bottom;

/** A kept chunk holds `null` where a model gave NaN, so each number is checked alone. */
export const isSoundJoint = (joint: Joint | undefined): boolean =>
    Number.isFinite(joint?.x) && Number.isFinite(joint?.y) && Number.isFinite(joint?.score);

export const isSound = ({ box, score, joints }: Detection): boolean =>
    [box.left, box.top, box.right, box.bottom, score].every(Number.isFinite) &&
    boxArea(box) > 0 &&
    JOINT_NAMES.every((name) => isSoundJoint(joints[name]));

/** A torso that points at the camera looks short, so the box sets a floor. */
export const sizeOf = ({ box, joints }: Detection): number =>
    Math.max(
        torsoLength(joints),
        LEAST_TORSO_SHARE * Math.max(box.bottom - box.top, box.right - box.left),
    );

/** 0 at one value, rising evenly to 1 at the other. */
export const ramp = (value: number, zeroAt: number, oneAt: number): number =>
    clamp((value - zeroAt) / (oneAt - zeroAt));

export const describeBody = (person: Detection, content: Box): Body => {
    const { box, joints, score } = person;
    const [neck, hips, size] = [shoulderCentre(joints), hipCentre(joints), sizeOf(person)];
    const wrists = [joints.leftWrist, joints.rightWrist].filter(
        (wrist) => wrist.score >= FOUND && wrist.y < content.bottom - AT_EDGE,
    );
    // In a close-up the box ends at the picture's edge, not at the floor, and the hips may be a guess.
    const showsFloor = box.bottom < content.bottom - AT_EDGE;
    const showsHips = showsFloor || Math.max(joints.leftHip.score, joints.rightHip.score) >= FOUND;
    const lean = showsHips ? Math.abs(Math.atan2(neck.x - hips.x, hips.y - neck.y)) : 0;
    const leanDeg = (lean * 180) / Math.PI;
    const raised = mean(wrists, ({ y }) => ramp((hips.y - y) / size, ...WRIST_OVER_HIPS));
    const low = ramp((box.bottom - hips.y) / size, ...HIPS_OVER_FLOOR);
    const squat = ramp((box.right - box.left) / (box.bottom - box.top), ...WIDTH_OVER_HEIGHT);
    return {
        box,
        score,
        size,
        neck,
        centre: torsoCentre(joints),
        poised: Math.max(raised ?? 0, ramp(leanDeg, ...BENT_DEG)),
        grounded: Math.max(ramp(leanDeg, ...LYING_DEG), showsFloor ? Math.max(low, squat) : 0),
    };
};
