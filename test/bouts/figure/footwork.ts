import type { CrossFeetMove, Posture } from '../script';
import { add, magnitude, subtract, UP, type Vector } from '../vector';
import { blend, type Pose } from './pose';
import { changeAt, type HeldPosture } from './postures';
import { SIDES } from './rig';
import { plateau, ramp, wave } from './timing';

const STRIDE_SEC = 0.44;
const HIGHEST_STEP_METRES = 0.05;
const BOUNCE = { hertz: 2.2, metres: 0.035 };
const CROSSED = { sec: 0.3, edgeSec: 0.25 };

/** The clock of one foot: it stands still while the foot is down, and catches up while it swings. */
const footClock = (tSec: number, sign: number) => {
    const strides = tSec / STRIDE_SEC + sign / 4;
    const swing = ramp(strides - Math.floor(strides), 0.25, 0.75);
    return {
        tSec: (Math.floor(strides) + swing - sign / 4) * STRIDE_SEC,
        lift: Math.sin(Math.PI * swing),
    };
};

interface Gait {
    postures: HeldPosture[];
    /** Where the figure is at another time, in the frame that it has now. */
    placeAt(tSec: number): Vector;
    /** Keeps the two figures out of step with each other. */
    beatSec: number;
}

/** Sways the body, and moves the feet in steps so that they do not slide over the floor. */
export const moveFeet = (rest: Pose, { postures, placeAt, beatSec }: Gait, tSec: number): Pose => {
    const { from, to, share } = changeAt(postures, tSec);
    const amountOf = (footwork: Posture['footwork']) =>
        (from.footwork === footwork ? 1 - share : 0) + (to.footwork === footwork ? share : 0);
    const shuffledPlace = (atSec: number) =>
        add(
            placeAt(atSec),
            [0.055 * wave(atSec + beatSec, 0.7), 0, 0.03 * wave(atSec + beatSec, 0.43)],
            amountOf('stepping'),
        );

    const beat = tSec + beatSec;
    const bounce = amountOf('bouncing') * BOUNCE.metres * wave(beat, BOUNCE.hertz);
    const sway: Vector = [
        0.01 * wave(beat, 0.53),
        0.004 * wave(beat, 0.8) + bounce,
        0.01 * wave(beat, 0.37),
    ];
    const pose = {
        ...rest,
        hip: add(add(rest.hip, sway), shuffledPlace(tSec)),
        spine: add(rest.spine, [0.02 * wave(beat, 0.61), 0, 0.03 * wave(beat, 0.47)]),
    };
    for (const [side, sign] of SIDES) {
        const foot = footClock(tSec, sign);
        const stride = magnitude(
            subtract(shuffledPlace(tSec + STRIDE_SEC / 2), shuffledPlace(tSec - STRIDE_SEC / 2)),
        );
        const lift = foot.lift * Math.min(HIGHEST_STEP_METRES, stride / 3) + Math.max(0, bounce);
        pose[`${side}Ankle`] = add(add(rest[`${side}Ankle`], shuffledPlace(foot.tSec)), UP, lift);
        pose[`${side}Wrist`] = add(rest[`${side}Wrist`], [
            0.016 * wave(beat + sign, 0.9),
            0.01 * wave(beat + sign, 1.15),
            0,
        ]);
    }
    return pose;
};

export const crossFeet = (rest: Pose, { at }: CrossFeetMove, tSec: number): Pose => {
    const [left, right] = [rest.leftAnkle, rest.rightAnkle];
    const heldFromSec = at + 0.1;
    return blend(
        rest,
        {
            leftAnkle: [right[0] * 0.55, left[1], left[2]],
            rightAnkle: [left[0] * 0.55, right[1], right[2]],
        },
        plateau(tSec, heldFromSec, heldFromSec + CROSSED.sec, CROSSED.edgeSec),
    );
};
