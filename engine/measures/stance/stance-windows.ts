import { mean } from 'd3-array';
import { z } from 'zod';

import { stanceSchema } from '~/contract/charts';

import { commonest } from '../../commonest';
import { defineKind } from '../kind';
import { findRuns, findWindows } from '../runs';
import type { Measure } from '../scene';
import { readStances } from './read-stances';

/** Feet seen for less of a window than this were only glimpsed. */
const GLIMPSE_SEC = 0.6;

export const staggeredSchema = stanceSchema.exclude(['square']);
export type Staggered = z.infer<typeof staggeredSchema>;

/** An unbroken stretch in one stance. */
export const stanceKind = defineKind('stance', stanceSchema, {});

/** The commonest stance of a window with the feet in view, and the opponent's at the same moment. */
export const stanceWindowKind = defineKind('stance_window', stanceSchema, {
    opponent: stanceSchema.nullable(),
    opponentConfidence: z.number().min(0).max(1),
});

export const stanceSpans: Measure = ({ frames, stances }) =>
    findRuns(frames, (_, index) => stances[index].stance).map(
        ({ startSec, endSec, value, indexes }) =>
            stanceKind.write({
                tSec: startSec,
                endSec,
                value,
                confidence: mean(indexes, (index) => stances[index].confidence) ?? 0,
                detail: {},
            }),
    );

export const stanceWindows: Measure = (scene) => {
    const { frames, stances } = scene;
    const [opponents] = readStances([scene], 'opponent');
    return findWindows(frames, (_, index) => !!stances[index].stance).flatMap(
        ({ indexes, seenSec }) => {
            const held = commonest(indexes, (index) => stances[index].stance);
            if (!held || seenSec < GLIMPSE_SEC) return [];
            const shown = held.items.reduce((best, index) =>
                stances[index].plainness > stances[best].plainness ? index : best,
            );
            const { confidence, plainness } = stances[shown];
            return stanceWindowKind.write({
                tSec: frames[shown].tSec,
                value: held.value,
                confidence: confidence * (0.9 + 0.1 * plainness),
                detail: {
                    opponent: opponents[shown].stance,
                    opponentConfidence: opponents[shown].confidence,
                },
            });
        },
    );
};
