import { clamp, midpoint } from '../../pose/geometry';
import { hipCentre, type FinePose } from '../../pose/skeleton';
import type { Fighter } from '../../tracking/fight';
import { FLOOR_FORESHORTENING } from '../range';

type Part = 'Ankle' | 'Knee' | 'Hip' | 'Shoulder' | 'Wrist' | 'Ear';

const SEEN_SCORE = 0.4;
/** In torso lengths. Nearer than this, the line between two fighters swings about. */
const STEADY_GAP = 1.5;
/** Where the head and hands point is a poorer guide than where the opponent stands. */
const TRUST_ALONE = 0.5;
const TORSO_METRES = 0.5;

/** A unit direction over the floor: x to the picture's right, z away from the camera. */
export interface Forward {
    x: number;
    z: number;
    trust: number;
}

export const seesBoth = ({ joints }: Fighter, part: Part): boolean =>
    Math.min(joints[`left${part}`].score, joints[`right${part}`].score) >= SEEN_SCORE;

const footLevel = ({ joints }: Fighter) => midpoint(joints.leftAnkle, joints.rightAnkle).y;

const direction = (x: number, z: number, trust: number): Forward | null => {
    const length = Math.hypot(x, z);
    return length > 0 ? { x: x / length, z: z / length, trust } : null;
};

const towardOpponent = (self: Fighter, other: Fighter) => {
    const x = (hipCentre(other.joints).x - hipCentre(self.joints).x) / self.torso;
    const onFloor = seesBoth(self, 'Ankle') && seesBoth(other, 'Ankle');
    const z = onFloor
        ? (footLevel(self) - footLevel(other)) / self.torso / FLOOR_FORESHORTENING
        : 0;
    return direction(x, z, clamp(Math.hypot(x, z) / STEADY_GAP) ** 2);
};

const whereBodyPoints = ({ world }: FinePose) => {
    const middle = (part: Part, axis: 'x' | 'z') =>
        (world[`left${part}`][axis] + world[`right${part}`][axis]) / 2;
    // The nose is about a third as far ahead of the ears as the hands are of the shoulders.
    const ahead = (axis: 'x' | 'z') =>
        3 * (world.nose[axis] - middle('Ear', axis)) +
        middle('Wrist', axis) -
        middle('Shoulder', axis);
    return direction(ahead('x'), ahead('z'), TRUST_ALONE);
};

/** The way that a fighter's stance points. */
export const forwardOf = (self: Fighter, other: Fighter | null): Forward | null =>
    other ? towardOpponent(self, other) : self.fine && whereBodyPoints(self.fine);

/**
 * How far the left joint is ahead of the right, in torso lengths, and how far that can be trusted.
 * The picture alone tells it only side on; from other angles the estimate of depth takes over.
 */
export const leftAhead = ({ joints, fine, torso }: Fighter, part: Part, forward: Forward) => {
    const [left, right] = [`left${part}`, `right${part}`] as const;
    const across = (joints[left].x - joints[right].x) / torso;
    if (!fine) return { ahead: across * forward.x, trust: forward.trust * forward.x ** 4 };
    const deep = (fine.world[left].z - fine.world[right].z) / TORSO_METRES;
    return { ahead: across * forward.x + deep * forward.z, trust: forward.trust };
};
