import { boxAround, clamp, distance } from '~/engine/pose/geometry';
import {
    mapJoints,
    type Detection,
    type FinePose,
    type Joint,
    type Skeleton,
} from '~/engine/pose/skeleton';

import type { Body, BodyPoint } from '../motion';
import { add, magnitude, mix, subtract, UP, type Vector } from '../vector';
import type { Dice } from './dice';
import type { Lens } from './lens';

/** The raw scores that the two models give, and the chance that the joint is right. */
const SCORES = {
    near: { coarse: 0.6, fine: 0.96, blended: 0.93 },
    far: { coarse: 0.48, fine: 0.72, blended: 0.82 },
    hidden: { coarse: 0.08, fine: 0.03, blended: 0.08 },
};
const FAR_METRES = 0.1;
const TRUNK_RADIUS_METRES = 0.12;
/** In torso lengths: a model guesses at a joint that it cannot see. */
const HIDDEN_NOISE = 0.25;
const LEG_POINT = /Knee|Ankle|Heel|Toe/;

/** One person on one frame, as each model would give them and as tracking would blend the two. */
export interface Seen {
    coarse: Detection;
    fine: FinePose;
    joints: Skeleton;
    /** The true length of the torso on the picture. */
    torso: number;
}

interface Conditions {
    lens: Lens;
    tSec: number;
    dice: Dice;
    noise: number;
    hidden: readonly BodyPoint[];
    legsSwapped: boolean;
}

export const opposite = (name: BodyPoint) =>
    name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')) as BodyPoint;

/** `null` when the trunk is outside the picture. */
export const seeBody = (body: Body, conditions: Conditions): Seen | null => {
    const { lens, tSec, dice, noise, hidden, legsSwapped } = conditions;
    const project = (place: Vector) => lens.project(place, tSec);
    const isInPicture = ({ x, y }: { x: number; y: number }) =>
        x >= 0 && x <= lens.aspectRatio && y >= 0 && y <= 1;

    const hips = mix(body.leftHip, body.rightHip, 0.5);
    const neck = mix(body.leftShoulder, body.rightShoulder, 0.5);
    const trunk = [0, 0.25, 0.5, 0.75, 1].map((share) => project(mix(hips, neck, share)));
    const middle = trunk[2];
    if (!isInPicture(middle)) return null;
    const torsoMetres = magnitude(subtract(neck, hips));

    const look = (label: BodyPoint) => {
        const name = legsSwapped && LEG_POINT.test(label) ? opposite(label) : label;
        const truth = project(body[name]);
        const far = truth.depth - middle.depth > FAR_METRES;
        const covered =
            far &&
            name.endsWith('Wrist') &&
            trunk.some((part) => distance(part, truth) < TRUNK_RADIUS_METRES * part.metre);
        const unseen = covered || hidden.includes(name) || !isInPicture(truth);
        const error: Vector = [dice.normal(), dice.normal(), dice.normal()];
        const place = add(body[name], error, (unseen ? HIDDEN_NOISE : noise) * torsoMetres);
        return {
            place,
            point: project(place),
            scores: SCORES[unseen ? 'hidden' : far ? 'far' : 'near'],
        };
    };
    const toJoint = (
        { point, scores }: ReturnType<typeof look>,
        by: keyof typeof scores,
    ): Joint => ({ x: point.x, y: point.y, score: scores[by] });

    const looks = mapJoints(look);
    const skeleton = (by: keyof typeof SCORES.near) =>
        mapJoints((name) => toJoint(looks[name], by));
    const foot = (name: keyof FinePose['feet']) => toJoint(look(name), 'fine');
    const outline = boxAround([...Object.values(body), add(body.nose, UP, 0.13)].map(project));
    return {
        torso: distance(trunk[0], trunk[4]),
        joints: skeleton('blended'),
        coarse: {
            score: 0.6,
            joints: skeleton('coarse'),
            box: {
                left: clamp(outline.left, 0, lens.aspectRatio),
                top: clamp(outline.top),
                right: clamp(outline.right, 0, lens.aspectRatio),
                bottom: clamp(outline.bottom),
            },
        },
        fine: {
            score: 0.98,
            joints: skeleton('fine'),
            feet: {
                leftHeel: foot('leftHeel'),
                leftToe: foot('leftToe'),
                rightHeel: foot('rightHeel'),
                rightToe: foot('rightToe'),
            },
            world: mapJoints((name) => lens.turn(subtract(looks[name].place, hips))),
        },
    };
};
