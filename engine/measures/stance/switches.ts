import { mean, pairs } from 'd3-array';
import { z } from 'zod';

import { strikeTypeSchema } from '~/contract/disciplines';

import { between, TOUCHING_SEC } from '../../spans';
import { defineKind } from '../kind';
import { travelOver } from '../movement/travel';
import { findRuns, type Run } from '../runs';
import type { Measure, Scene, Strike } from '../scene';
import { isCounted, limbOf, typeOf } from '../strikes/strike-type';
import { staggeredSchema, type Staggered } from './stance-windows';

/** A change of stance is a switch when it holds this long. */
export const HOLD_SEC = 2;
/** With the feet unread for longer, the fighter was only found in the other stance. */
export const UNSEEN_SEC = 2.5;
const OPENING_SEC = 0.25;
const BEFORE_SEC = 1.5;
const AFTER_SEC = 8;
/** In torso lengths. */
const RETREAT = 1;

const precedingSchema = z.enum(['kick', 'knee', 'elbow', 'punch', 'attacked', 'retreat', 'clinch']);
export type Preceding = z.infer<typeof precedingSchema>;

/** At the first frame in the new stance. A detail is `null` when none was seen. */
export const switchKind = defineKind('stance_switch', staggeredSchema, {
    after: precedingSchema.nullable(),
    firstStrike: strikeTypeSchema.nullable(),
});

const whatCameBefore = (scene: Scene, endSec: number): Preceding | null => {
    const startSec = endSec - BEFORE_SEC;
    const lastOf = (strikes: Strike[]) =>
        between(strikes, startSec, endSec).findLast((strike) => isCounted(strike, scene.rules));
    const own = lastOf(scene.strikes)?.family;
    if (own) return own === 'kick' || own === 'knee' || own === 'elbow' ? own : 'punch';
    if (lastOf(scene.opponentStrikes)) return 'attacked';
    if ((travelOver(scene.steps, { startSec, endSec })?.forward ?? 0) < -RETREAT) return 'retreat';
    const clinched = between(scene.frames, startSec, endSec).some(
        ({ contact }) => contact === 'clinch',
    );
    return clinched ? 'clinch' : null;
};

const firstStrikeIn = (scene: Scene, { startSec, endSec }: Run<Staggered>) => {
    const strike = between(scene.strikes, startSec, Math.min(endSec, startSec + AFTER_SEC)).find(
        (thrown) => isCounted(thrown, scene.rules),
    );
    return strike ? typeOf(strike, limbOf(scene, strike)) : null;
};

/** Only within a shot: a cut hides what happened, so it makes no switch. */
export const switches: Measure = (scene) => {
    const { frames, stances } = scene;
    const sureness = ({ indexes }: Run<Staggered>) =>
        mean(indexes, (index) => stances[index].confidence) ?? 0;
    // The stance in which a shot opens was already being held, so half as long will do.
    const held = findRuns(
        frames,
        (_, index) => (stances[index].stance === 'square' ? null : stances[index].stance),
        UNSEEN_SEC,
    ).filter(({ startSec, seenSec }) => {
        const opens = startSec - scene.startSec < OPENING_SEC;
        return seenSec + TOUCHING_SEC >= (opens ? HOLD_SEC / 2 : HOLD_SEC);
    });

    return pairs(held).flatMap(([from, to]) => {
        if (from.value === to.value || to.startSec - from.endSec > UNSEEN_SEC) return [];
        return switchKind.write({
            tSec: to.startSec,
            value: to.value,
            confidence: sureness(from) * sureness(to),
            detail: {
                after: whatCameBefore(scene, to.startSec),
                firstStrike: firstStrikeIn(scene, to),
            },
        });
    });
};
