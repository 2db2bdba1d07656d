import { z } from 'zod';

import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { findJourneys, type Step, type Travel } from './travel';

/** In torso lengths, about 40 cm. Less is shuffling on the spot. */
export const LEAST_MOVE = 0.8;

/** Seen from the side, a sideways step is a small change of foot level, so it is less sure. */
export const CLARITY = { forward: 0.85, rightward: 0.7 };

const DIRECTIONS = [
    { value: 'forward', axis: 'forward', sign: 1 },
    { value: 'back', axis: 'forward', sign: -1 },
    { value: 'right', axis: 'rightward', sign: 1 },
    { value: 'left', axis: 'rightward', sign: -1 },
] as const;

/** A camera that looks down steeply stretches sideways travel, so it must lead by this much. */
const SIDEWAYS_LEAD = 1.5;

/** Left and right are the target's own. */
export const moveKind = defineKind('move', z.enum(['forward', 'back', 'left', 'right']), {});

const mainAxisOf = ({ forward, rightward }: Travel) =>
    Math.abs(rightward) > SIDEWAYS_LEAD * Math.abs(forward) ? 'rightward' : 'forward';

/** The shortest moves are the likeliest to be scatter, so the longest make the first chips. */
const beyondDoubt = (length: number) => 1 - 0.15 * (LEAST_MOVE / length) ** 2;

export const findMovesBack = (steps: readonly Step[]) =>
    findJourneys(steps, 'forward', -1, LEAST_MOVE);

export const moves: Measure = ({ steps }) =>
    DIRECTIONS.flatMap(({ value, axis, sign }) =>
        findJourneys(steps, axis, sign, LEAST_MOVE)
            .filter((move) => mainAxisOf(move) === axis)
            .map((move) =>
                moveKind.write({
                    tSec: move.startSec,
                    endSec: move.endSec,
                    value,
                    confidence: move.identity * CLARITY[axis] * beyondDoubt(sign * move[axis]),
                    detail: {},
                }),
            ),
    );
