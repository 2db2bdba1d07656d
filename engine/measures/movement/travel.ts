import { mean, pairs, sum } from 'd3-array';

import type { Span } from '~/contract/time';

import type { Point } from '../../pose/geometry';
import { between, joinSpans, lengthOf } from '../../spans';
import type { Shot } from '../../tracking/fight';
import { FLOOR_FORESHORTENING } from '../range';
import { readFloor, STEP_SEC, type FloorPlace, type FloorPlaces } from './floor';

/** In torso lengths across the picture. With less, one fighter is behind the other. */
const LEAST_ACROSS = 0.9;

/** In torso lengths a second. Anything faster is a jump in the tracking. */
const SPEED = { moving: 0.5, fastest: 8 };

const LEAST_SEEN_SHARE = 0.7;

/** One reading alone may be a misread foot, so it neither makes a journey nor breaks one. */
const OVER_A_STEP_SEC = 1.5 * STEP_SEC;

/** In torso lengths over the floor, with the camera's own motion removed. */
export interface Travel {
    /** The target towards the opponent; negative is away. */
    forward: number;
    /** The target to their own right; negative is to their left. */
    rightward: number;
    /** The opponent towards the target. */
    opponentForward: number;
    /** The distance between them. */
    gap: number;
    identity: number;
}

export type Axis = 'forward' | 'rightward' | 'opponentForward';

/** The travel in a fifth of a second, whose middle is `tSec`. */
export interface Step extends Travel, Span {
    tSec: number;
}

const overFloor = (from: FloorPlace, to: FloorPlace): Point => {
    const torso = (from.torso + to.torso) / 2;
    return { x: (to.x - from.x) / torso, y: (to.y - from.y) / torso / FLOOR_FORESHORTENING };
};

const stepBetween = (from: FloorPlaces, to: FloorPlaces, mirrored = false): Step[] => {
    const [before, after] = [from, to].map(({ target, opponent }) => overFloor(target, opponent));
    const line = { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 };
    const [own, theirs] = [
        overFloor(from.target, to.target),
        overFloor(from.opponent, to.opponent),
    ];
    const plausible = [own, theirs].every(
        ({ x, y }) => Math.hypot(x, y) <= SPEED.fastest * STEP_SEC,
    );
    if (!plausible || Math.abs(line.x) < LEAST_ACROSS) return [];
    const gap = Math.hypot(line.x, line.y);
    return [
        {
            startSec: from.tSec,
            tSec: (from.tSec + to.tSec) / 2,
            endSec: to.tSec,
            forward: (own.x * line.x + own.y * line.y) / gap,
            rightward: ((own.y * line.x - own.x * line.y) / gap) * (mirrored ? -1 : 1),
            opponentForward: -(theirs.x * line.x + theirs.y * line.y) / gap,
            gap,
            identity: Math.min(from.identity, to.identity),
        },
    ];
};

/** Steps are missing where the feet, the opponent or the camera's own motion could not be read. */
export const readSteps = (shot: Shot): Step[] =>
    readFloor(shot.frames)
        .flatMap((stretch) => pairs(stretch))
        .flatMap(([from, to]) => (from && to ? stepBetween(from, to, shot.mirrored) : []))
        .filter(({ startSec, endSec }) => startSec >= shot.startSec && endSec <= shot.endSec);

/** `null` when too little of the span could be read. */
export const travelOver = (steps: readonly Step[], span: Span): Travel | null => {
    const within = between(steps, span.startSec, span.endSec);
    const [gap, identity] = [
        mean(within, (step) => step.gap),
        mean(within, (step) => step.identity),
    ];
    if (gap === undefined || identity === undefined) return null;
    if (within.length < LEAST_SEEN_SHARE * Math.floor(lengthOf(span) / STEP_SEC)) return null;
    const total = (axis: Axis) => sum(within, (step) => step[axis]);
    return {
        forward: total('forward'),
        rightward: total('rightward'),
        opponentForward: total('opponentForward'),
        gap,
        identity,
    };
};

/** Unbroken travel along one axis, forwards (1) or backwards (-1), of at least the given length. */
export const findJourneys = (
    steps: readonly Step[],
    axis: Axis,
    sign: number,
    leastLength: number,
): (Travel & Span)[] => {
    const moving = steps.filter((step) => sign * step[axis] >= SPEED.moving * STEP_SEC);
    return joinSpans(moving, OVER_A_STEP_SEC).flatMap((span) => {
        const travel = lengthOf(span) > OVER_A_STEP_SEC && travelOver(steps, span);
        return travel && sign * travel[axis] >= leastLength ? [{ ...span, ...travel }] : [];
    });
};
