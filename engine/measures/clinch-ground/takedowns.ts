import { defineKind } from '../kind';
import type { Measure } from '../scene';
import { findBeginnings } from './beginnings';
import { holdConfidence } from './contact-time';
import { positionOver, positionSchema } from './position';

/** The fight going from the feet to the ground, and where the target landed. */
export const takedownKind = defineKind('takedown', positionSchema, {});

export const takedowns: Measure = (scene) =>
    findBeginnings('ground', scene).map((opening) =>
        takedownKind.write({
            tSec: opening[0].tSec,
            value: positionOver(opening),
            confidence: holdConfidence('ground', opening),
            detail: {},
        }),
    );
