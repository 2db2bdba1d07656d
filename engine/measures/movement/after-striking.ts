import { z } from 'zod';

import { defineKind, type RowOf } from '../kind';
import type { Measure } from '../scene';
import { isLegStrike } from '../strikes/strike-type';
import { findAttacks } from './attacks';
import { clinchWithin, firstReaction, movesWithin } from './reactions';

const WATCH_SEC = 1.2;
/** The hips come back with a kicking leg, which is no step away. */
const LEG_LANDS_SEC = 0.4;

/** What came next, at the time of an attack's last strike. */
export const afterStrikingKind = defineKind(
    'after_striking',
    z.enum(['stays', 'back', 'angle', 'follows', 'clinch']),
    {},
);

type Exit = RowOf<typeof afterStrikingKind>['value'];

export const afterStriking: Measure = (scene) => {
    const { steps } = scene;
    return findAttacks(scene, scene.strikes).flatMap(({ strikes, endSec: tSec, confidence }) => {
        const startSec = tSec + (isLegStrike(strikes[strikes.length - 1]) ? LEG_LANDS_SEC : 0);
        const span = { startSec, endSec: startSec + WATCH_SEC };
        // A clinch is reached by moving, so it outranks the move that led there.
        const clinch = clinchWithin(scene, span);
        const next = firstReaction<Exit>(
            steps,
            span,
            clinch.length > 0 ? clinch : movesWithin(steps, span),
        );
        if (!next) return [];
        return afterStrikingKind.write({
            tSec,
            value: next.value,
            confidence: Math.min(next.confidence, confidence),
            detail: {},
        });
    });
};
