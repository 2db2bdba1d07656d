import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { clamp } from '~/engine/pose/geometry';
import { SIDES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';
import { add, along, dot, mix, scale, subtract, unit, UP, type Vector } from '~/test/bouts/vector';

import { axesFacing, chestDirection, hipsOf, mapBody, onFloor } from './body';
import { parseBvh } from './bvh';

/** One person's captured movement, in metres. Outside the take, its first or last pose is held. */
export interface Take {
    name: string;
    durationSec: number;
    at(tSec: number): Body;
    /** The level direction in which an opponent would stand. */
    facingAt(tSec: number): Vector;
}

const FRAMES_PER_SEC = 30;
const FACING_REACH_SEC = 1;
const FEET_WEIGHT = 2;
const CHEST_WEIGHT = 0.05;

const ACCAD = { metres: 0.01, firstFrame: 0 };
// The CMU files open with a T-pose, and two of them were captured at half the rate that they state.
const CMU = { metres: 0.056444, firstFrame: 1 };
const HALF_RATE_TAKES = ['79_08', '80_10'];

const BONES = {
    Shoulder: 'Arm',
    Elbow: 'ForeArm',
    Wrist: 'Hand',
    Hip: 'UpLeg',
    Knee: 'Leg',
    Ankle: 'Foot',
    Toe: 'ToeBaseEnd',
} as const;

/** Everything but the face. */
const toLimbs = (bones: Record<string, Vector>, metres: number): Body => {
    const body = {} as Body;
    for (const [side] of SIDES) {
        for (const part of Object.keys(BONES) as (keyof typeof BONES)[]) {
            const bone = `${side === 'left' ? 'Left' : 'Right'}${BONES[part]}`;
            body[`${side}${part}`] = scale(bones[bone], metres);
        }
        body[`${side}Heel`] = add(mix(body[`${side}Ankle`], body[`${side}Toe`], -0.2), UP, -0.06);
    }
    return body;
};

// The captures have no face, so one is put on the head, looking at the opponent.
const withFace = (limbs: Body, head: Vector, facing: Vector): Body => {
    const axes = axesFacing(facing);
    const body = { ...limbs, nose: along(head, axes, [0.11, -0.03, 0]) };
    for (const [side, sign] of SIDES) {
        body[`${side}Eye`] = along(head, axes, [0.09, 0.005, sign * 0.034]);
        body[`${side}Ear`] = along(head, axes, [0, 0, sign * 0.079]);
    }
    return body;
};

/** The hands and the line of the feet point at the opponent. With neither, the chest decides. */
const facingCue = (body: Body): Vector => {
    const hands = onFloor(subtract(mix(body.leftWrist, body.rightWrist, 0.5), hipsOf(body)));
    const feet = onFloor(subtract(body.leftAnkle, body.rightAnkle));
    return add(
        add(hands, feet, FEET_WEIGHT * dot(feet, hands)),
        chestDirection(body),
        CHEST_WEIGHT,
    );
};

/** Plays poses back at any time. */
export const makeTake = (
    name: string,
    framesPerSec: number,
    bodies: Body[],
    facings: Vector[],
): Take => {
    const around = <Item>(items: Item[], tSec: number): [Item, Item, number] => {
        const at = clamp(tSec * framesPerSec, 0, items.length - 1);
        return [items[Math.floor(at)], items[Math.ceil(at)], at % 1];
    };
    return {
        name,
        durationSec: (bodies.length - 1) / framesPerSec,
        at: (tSec) => {
            const [from, to, share] = around(bodies, tSec);
            return mapBody(from, (place, point) => mix(place, to[point], share));
        },
        facingAt: (tSec) => unit(mix(...around(facings, tSec))),
    };
};

/** Reads an ACCAD or a CMU take. */
export const readTake = (path: string): Take => {
    const name = basename(path, '.bvh');
    const slowed = HALF_RATE_TAKES.includes(name) ? 2 : 1;
    const capture = parseBvh(readFileSync(path, 'utf8'), FRAMES_PER_SEC * slowed);
    const framesPerSec = capture.framesPerSec / slowed;
    const { metres, firstFrame } = 'LHipJoint' in capture.frames[0] ? CMU : ACCAD;
    const frames = capture.frames.slice(firstFrame);

    const limbs = frames.map((bones) => toLimbs(bones, metres));
    const reach = Math.round(FACING_REACH_SEC * framesPerSec);
    const facings = limbs
        .map(facingCue)
        .map((_, index, cues) =>
            unit(
                cues
                    .slice(Math.max(0, index - reach), index + reach)
                    .reduce((sum, cue) => add(sum, cue)),
            ),
        );
    const bodies = frames.map(({ Head, HeadEnd }, index) =>
        withFace(limbs[index], scale(mix(Head, HeadEnd, 0.3), metres), facings[index]),
    );
    return makeTake(name, framesPerSec, bodies, facings);
};
