import { z } from 'zod';

import { clamp } from '../../pose/geometry';
import { between, lengthOf } from '../../spans';
import { defineKind, type RowOf } from '../kind';
import { findAttacks } from '../movement/attacks';
import { clinchWithin, firstReaction, movesWithin, type Reaction } from '../movement/reactions';
import type { Measure } from '../scene';
import { findEpisodes } from './episodes';

/** An answer is looked for until just after the episode ends, within these limits. */
const WATCH_SEC = { after: 0.6, least: 1.5, most: 3 };

/** The target's first answer, at the time when the opponent's advance or attack began. */
export const pressureAnswerKind = defineKind(
    'pressure_answer',
    z.enum(['back', 'angle', 'clinch', 'counter', 'stays']),
    {},
);

type Answer = Reaction<RowOf<typeof pressureAnswerKind>['value']>;

export const pressureAnswers: Measure = (scene) => {
    const { steps } = scene;
    const counters = findAttacks(scene, scene.strikes).flatMap(({ strikes }) =>
        strikes.map(({ tSec, confidence }): Answer => ({
            value: 'counter',
            tSec,
            clarity: confidence,
        })),
    );
    return findEpisodes(scene, steps).flatMap((episode) => {
        const { startSec } = episode;
        const endSec =
            startSec + clamp(lengthOf(episode) + WATCH_SEC.after, WATCH_SEC.least, WATCH_SEC.most);
        const span = { startSec, endSec };
        // Stepping in to meet the opponent is standing one's ground.
        const escapes = movesWithin(steps, span).flatMap(({ value, ...move }): Answer[] =>
            value === 'follows' ? [] : [{ value, ...move }],
        );
        const answer = firstReaction(steps, span, [
            ...between(counters, startSec, endSec),
            ...escapes,
            ...clinchWithin(scene, span),
        ]);
        return answer ? pressureAnswerKind.write({ tSec: startSec, ...answer, detail: {} }) : [];
    });
};
