import { least } from 'd3-array';

import type { Span } from '~/contract/time';

import { between } from '../../spans';
import { HOLD_CLARITY } from '../clinch-ground/contact-time';
import type { Scene } from '../scene';
import { CLARITY, LEAST_MOVE } from './moves';
import { travelOver, type Step } from './travel';

/** Something that the target did, and the time by which it was plain. */
export interface Reaction<Value> {
    value: Value;
    tSec: number;
    clarity: number;
}

/** Each moment of the span by which the target had gone a whole move from where it began. */
export const movesWithin = (steps: readonly Step[], { startSec, endSec }: Span) => {
    let [forward, rightward] = [0, 0];
    return between(steps, startSec, endSec).flatMap(
        (step): Reaction<'angle' | 'back' | 'follows'>[] => {
            forward += step.forward;
            rightward += step.rightward;
            if (Math.hypot(forward, rightward) < LEAST_MOVE) return [];
            const { tSec } = step;
            return Math.abs(rightward) > Math.abs(forward)
                ? [{ value: 'angle', tSec, clarity: CLARITY.rightward }]
                : [{ value: forward > 0 ? 'follows' : 'back', tSec, clarity: CLARITY.forward }];
        },
    );
};

export const clinchWithin = ({ frames }: Scene, { startSec, endSec }: Span): Reaction<'clinch'>[] =>
    between(frames, startSec, endSec)
        .filter(({ contact }) => contact === 'clinch')
        .map(({ tSec }) => ({ value: 'clinch', tSec, clarity: HOLD_CLARITY.clinch }));

/** The earliest reaction, or staying put. `null` unless the target's travel was seen until then. */
export const firstReaction = <Value>(
    steps: readonly Step[],
    span: Span,
    reactions: Reaction<Value>[],
) => {
    const stays: Reaction<'stays'> = {
        value: 'stays',
        tSec: span.endSec,
        clarity: CLARITY.rightward,
    };
    const { value, tSec, clarity } = least(reactions, (reaction) => reaction.tSec) ?? stays;
    const seen = travelOver(steps, { startSec: span.startSec, endSec: tSec });
    return seen && { value, confidence: seen.identity * clarity };
};
