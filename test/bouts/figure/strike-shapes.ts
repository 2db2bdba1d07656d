import type { Role } from '~/contract/charts';

import type { StrikeMove } from '../script';
import { add, type Vector } from '../vector';
import { turned, type Pose } from './pose';

type Aim = NonNullable<StrikeMove['aim']>;

/** A strike by a left-lead figure. */
interface Throw {
    rest: Pose;
    lead: boolean;
    aim: Aim;
}

interface StrikeShape {
    limb: Role;
    aim: Aim;
    outSec: number;
    backSec: number;
    /** The pose at full extension, and one that the limb curves towards on its way there. */
    keys(thrown: Throw): { peak: Partial<Pose>; via?: Partial<Pose> };
}

const FIST_HEIGHT = { head: 0.1, body: -0.24, legs: -0.45 };
const FOOT_HEIGHT = { head: 1.55, body: 1.15, legs: 0.55 };

/** Here z runs outwards from the striking side, so that one shape serves both limbs. */
const outward = (lead: boolean, [x, y, z]: Vector): Vector => [x, y, lead ? -z : z];

export const arm = (lead: boolean, wrist: Vector, elbow: Vector): Partial<Pose> =>
    lead
        ? { leftWrist: outward(lead, wrist), leftElbowPoints: outward(lead, elbow) }
        : { rightWrist: wrist, rightElbowPoints: elbow };

export const leg = (lead: boolean, ankle: Vector, knee: Vector, toes: Vector): Partial<Pose> =>
    lead
        ? {
              leftAnkle: outward(lead, ankle),
              leftKneePoints: outward(lead, knee),
              leftToesPoint: toes,
          }
        : { rightAnkle: ankle, rightKneePoints: knee, rightToesPoint: toes };

/** The trunk turns the striking shoulder forward, and a rear hand lifts the rear heel. */
const drive = ({ rest, lead, aim }: Throw): Partial<Pose> => {
    const dip = aim === 'head' ? 0 : -0.06;
    if (lead) return { hip: add(rest.hip, [0.05, dip, 0]), chestFaces: turned(62) };
    return {
        hip: add(rest.hip, [0.08, dip, 0]),
        spine: add(rest.spine, [0.12, 0, 0]),
        hipsFace: turned(0),
        chestFaces: turned(-38),
        rightAnkle: add(rest.rightAnkle, [0.02, 0.05, 0]),
        rightKneePoints: [1, 0, 0],
        rightToesPoint: [0.7, -0.7, 0.1],
    };
};

/** Up over the standing leg and leaning back, with the arm on the striking side swung down. */
const rise = ({ rest, lead }: Throw, lean: number, hipTurn: number): Partial<Pose> => ({
    hip: [(lead ? rest.rightAnkle[0] + 0.15 : rest.leftAnkle[0]) - 0.03, 0.93, 0],
    spine: [lean, 1, 0],
    hipsFace: turned(lead ? hipTurn : -hipTurn),
    chestFaces: turned(lead ? 30 : 0),
    ...arm(lead, [-0.15, -0.42, 0.3], [-1, 0, 0.3]),
});

const straight: StrikeShape['keys'] = (thrown) => ({
    peak: {
        ...drive(thrown),
        ...arm(thrown.lead, [0.76, FIST_HEIGHT[thrown.aim], 0.02], [0, -1, 0.3]),
    },
});

export const STRIKE_SHAPES: Record<StrikeMove['strike'], StrikeShape> = {
    jab: { limb: 'lead', aim: 'head', outSec: 0.15, backSec: 0.2, keys: straight },
    cross: { limb: 'rear', aim: 'head', outSec: 0.17, backSec: 0.23, keys: straight },
    hook: {
        limb: 'lead',
        aim: 'head',
        outSec: 0.19,
        backSec: 0.21,
        keys: (thrown) => ({
            via: arm(thrown.lead, [0.5, FIST_HEIGHT[thrown.aim] - 0.08, 0.55], [-0.2, -0.2, 1]),
            peak: {
                ...drive(thrown),
                ...arm(thrown.lead, [0.5, FIST_HEIGHT[thrown.aim], -0.14], [0.6, 0.1, 1]),
            },
        }),
    },
    uppercut: {
        limb: 'rear',
        aim: 'head',
        outSec: 0.2,
        backSec: 0.2,
        keys: (thrown) => ({
            via: arm(thrown.lead, [0.4, -0.5, 0.14], [-0.6, -1, 0.2]),
            peak: {
                ...drive(thrown),
                ...arm(thrown.lead, [0.5, FIST_HEIGHT[thrown.aim] + 0.05, 0], [0.5, -1, 0.1]),
            },
        }),
    },
    overhand: {
        limb: 'rear',
        aim: 'head',
        outSec: 0.21,
        backSec: 0.24,
        keys: (thrown) => ({
            via: arm(thrown.lead, [0.3, 0.5, 0.35], [-0.4, 0.3, 1]),
            peak: {
                ...drive(thrown),
                spine: outward(thrown.lead, [0.38, 1, -0.15]),
                ...arm(thrown.lead, [0.62, 0.12, -0.04], [0, 1, 0.6]),
            },
        }),
    },
    elbow: {
        limb: 'rear',
        aim: 'head',
        outSec: 0.19,
        backSec: 0.24,
        keys: (thrown) => ({
            via: arm(thrown.lead, [0.18, 0.08, 0.1], [0, 0, 1]),
            peak: { ...drive(thrown), ...arm(thrown.lead, [0.24, 0.06, -0.1], [1, 0.15, 0.5]) },
        }),
    },
    kick: {
        limb: 'rear',
        aim: 'body',
        outSec: 0.34,
        backSec: 0.42,
        keys: (thrown) => ({
            via: leg(thrown.lead, [0.25, 0.5, 0.35], [1, 0.5, 0.2], [0.6, -0.8, 0]),
            peak: {
                ...rise(thrown, -0.4 * FOOT_HEIGHT[thrown.aim] + 0.08, 40),
                ...leg(
                    thrown.lead,
                    [1.14, FOOT_HEIGHT[thrown.aim], 0.05],
                    [0, 1, 0.2],
                    [1, 0.4, 0],
                ),
            },
        }),
    },
    knee: {
        limb: 'rear',
        aim: 'body',
        outSec: 0.3,
        backSec: 0.36,
        keys: (thrown) => ({
            peak: {
                ...rise(thrown, -0.2, 5),
                ...leg(
                    thrown.lead,
                    [thrown.lead ? 0.04 : 0.44, 0.68, 0.1],
                    [1, 0.6, 0],
                    [0.2, -1, 0],
                ),
            },
        }),
    },
};
