import { z } from 'zod';

import { roleSchema, sideSchema } from '~/contract/charts';

import { indexesBetween, nearestIndex } from '../../spans';
import { defineKind } from '../kind';
import { CLARITY, findMovesBack } from '../movement/moves';
import { isInRange } from '../range';
import type { Measure } from '../scene';
import { handAt, mayBeTucked } from './by-role';
import { typicalReading } from './typical-reading';

/** A follow-up attack would come within this time. Later the fighter may rest out of reach. */
const EXPOSED_SEC = 1;

/** Where a hand was during one move backwards, at the frame that shows it. */
export const retreatGuardKind = defineKind('retreat_guard', z.enum(['up', 'down']), {
    role: roleSchema,
    side: sideSchema,
});

export const retreatGuard: Measure = (scene) =>
    findMovesBack(scene.steps)
        // From further out it may be a stroll during a break.
        .filter(({ startSec }) =>
            isInRange(scene.frames[nearestIndex(scene.frames, startSec)], scene),
        )
        .flatMap(({ startSec, endSec }) =>
            roleSchema.options.flatMap((role) => {
                const untilSec = Math.min(endSec, startSec + EXPOSED_SEC);
                const hand = typicalReading(
                    indexesBetween(scene.frames, startSec, untilSec).map((index) =>
                        handAt(scene, index, role),
                    ),
                );
                if (!hand?.guard || mayBeTucked(role, hand)) return [];
                return retreatGuardKind.write({
                    tSec: scene.frames[hand.index].tSec,
                    value: hand.guard,
                    confidence: hand.confidence * CLARITY.forward,
                    detail: { role, side: hand.side },
                });
            }),
        );
