import { z } from 'zod';

import { defineKind } from '../kind';
import { travelOver, type Travel } from '../movement/travel';
import type { Measure } from '../scene';
import { findBeginnings } from './beginnings';
import { holdConfidence } from './contact-time';

const APPROACH_SEC = 1.2;
/** In torso lengths: how much more of the distance one fighter must have closed. */
const CLEAR_MARGIN = 0.6;

/** The start of a clinch, and who closed the distance. */
export const clinchEntryKind = defineKind(
    'clinch_entry',
    z.enum(['target', 'opponent', 'unclear']),
    {},
);

const whoClosed = (approach: Travel | null) => {
    const margin = approach ? approach.forward - approach.opponentForward : 0;
    return Math.abs(margin) < CLEAR_MARGIN ? 'unclear' : margin > 0 ? 'target' : 'opponent';
};

export const clinchEntries: Measure = (scene) =>
    findBeginnings('clinch', scene).map((opening) => {
        const { tSec } = opening[0];
        return clinchEntryKind.write({
            tSec,
            value: whoClosed(
                travelOver(scene.steps, { startSec: tSec - APPROACH_SEC, endSec: tSec }),
            ),
            confidence: holdConfidence('clinch', opening),
            detail: {},
        });
    });
