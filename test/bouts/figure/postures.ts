import type { Side } from '~/contract/charts';

import { isPosture, type Move, type Posture } from '../script';
import type { Vector } from '../vector';
import { blend, turned, withLead, type Pose } from './pose';
import { ramp } from './timing';

const CHANGE_SEC = 0.4;

const OPENING: Posture = {
    stance: 'orthodox',
    length: 'medium',
    shoulders: 'angled',
    weight: 'centred',
    footwork: 'stepping',
    lead: 'chin',
    rear: 'chin',
};

const FEET_APART = { short: 0.3, medium: 0.56, long: 0.8 };
const TURN_DEGREES = { bladed: [58, 65], angled: [28, 36], square_on: [8, 12] };
/** How far the hips sit towards the lead foot, as a share of the stance, and the forward lean. */
const WEIGHT = { front: [0.15, 0.22], centred: [-0.03, 0.08], back: [-0.18, -0.04] };

const WRISTS: Record<Posture['lead'], { lead: Vector; rear: Vector }> = {
    high: { lead: [0.3, 0.17, -0.12], rear: [0.21, 0.17, 0.15] },
    chin: { lead: [0.37, 0.03, -0.06], rear: [0.2, 0.01, 0.14] },
    chest: { lead: [0.46, -0.2, -0.08], rear: [0.2, -0.2, 0.18] },
    low: { lead: [0.44, -0.38, -0.1], rear: [0.15, -0.4, 0.22] },
    long: { lead: [0.63, 0.08, -0.06], rear: [0.41, 0.08, 0.12] },
    tucked: { lead: [0, -0.2, -0.2], rear: [-0.04, -0.2, 0.2] },
};

const elbowPoints = (carry: Posture['lead'], sign: number): Vector => {
    if (carry === 'tucked') return [0, -1, sign * 2];
    return carry === 'chest' || carry === 'low' ? [-1, -0.6, sign * 0.3] : [0, -1, sign * 0.25];
};

export interface HeldPosture extends Posture {
    at: number;
    leadSide: Side;
}

/** Each posture that the figure takes, in order, from time 0. */
export const listPostures = (moves: readonly Move[]): HeldPosture[] => {
    const held: HeldPosture[] = [{ ...OPENING, at: 0, leadSide: 'left' }];
    for (const move of moves.filter(isPosture).sort((a, b) => a.at - b.at)) {
        const last = held[held.length - 1];
        const next = { ...last, ...move };
        if (next.stance !== 'square') next.leadSide = next.stance === 'orthodox' ? 'left' : 'right';
        held[last.at === move.at ? held.length - 1 : held.length] = next;
    }
    return held;
};

export const postureAt = (postures: HeldPosture[], tSec: number): HeldPosture =>
    postures.findLast(({ at }) => at <= tSec) ?? postures[0];

/** The posture at a time, the one before it, and how far the change between them has got. */
export const changeAt = (postures: HeldPosture[], tSec: number) => {
    const to = postureAt(postures, tSec + CHANGE_SEC / 2);
    const from = postures[postures.indexOf(to) - 1] ?? to;
    return { from, to, share: ramp(tSec, to.at - CHANGE_SEC / 2, to.at + CHANGE_SEC / 2) };
};

const poseOf = (posture: HeldPosture): Pose => {
    const square = posture.stance === 'square';
    const [length, width] = square ? [0, 0.46] : [FEET_APART[posture.length], 0.24];
    const [hipTurn, chestTurn] = square ? [0, 0] : TURN_DEGREES[posture.shoulders];
    const [hipShift, lean] = WEIGHT[posture.weight];
    const [lead, rear] = [WRISTS[posture.lead].lead, WRISTS[posture.rear].rear];
    return withLead(posture.leadSide, {
        hip: [hipShift * length, 0.92 - 0.19 * length ** 2 - 0.2 * Math.abs(hipShift) * length, 0],
        spine: [lean, 1, 0],
        hipsFace: turned(hipTurn),
        chestFaces: turned(chestTurn),
        leftWrist: lead,
        leftElbowPoints: elbowPoints(posture.lead, -1),
        leftAnkle: [length / 2, 0.08, -width / 2],
        leftKneePoints: [1, 0, square ? -0.2 : 0.2],
        leftToesPoint: [1, -0.3, square ? -0.2 : 0.3],
        rightWrist: rear,
        rightElbowPoints: elbowPoints(posture.rear, 1),
        rightAnkle: [-length / 2, 0.09, width / 2],
        rightKneePoints: [0.8, 0, square ? 0.2 : 0.6],
        rightToesPoint: [0.8, -0.35, square ? 0.2 : 0.6],
    });
};

export const restingPose = (postures: HeldPosture[], tSec: number): Pose => {
    const { from, to, share } = changeAt(postures, tSec);
    return share === 1 ? poseOf(to) : blend(poseOf(from), poseOf(to), share);
};
