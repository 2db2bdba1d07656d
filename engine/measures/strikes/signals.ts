import { clamp, distance, type Point } from '../../pose/geometry';

/** Numbers for a network. Those in `across` run along the picture, and change sign in a mirror. */
export interface Signals {
    across: number[];
    plain: number[];
}

/** In torso lengths. Lengths are cut off here, so that one wild joint cannot swamp the rest. */
const FURTHEST = 4;

export const offset = (point: Point, from: Point, torso: number): Point => ({
    x: clamp((point.x - from.x) / torso, -FURTHEST, FURTHEST),
    y: clamp((point.y - from.y) / torso, -FURTHEST, FURTHEST),
});

export const apart = (a: Point, b: Point, torso: number): number =>
    Math.min(FURTHEST, distance(a, b) / torso);
