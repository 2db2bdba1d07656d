import type { Measure } from '../scene';
import { findBeginnings } from './beginnings';
import { holdConfidence } from './contact-time';
import { takedownKind } from './kinds';
import { positionOver } from './position';

export const takedowns: Measure = (scene) =>
    findBeginnings('ground', scene).map((opening) =>
        takedownKind.write({
            tSec: opening[0].tSec,
            value: positionOver(opening),
            confidence: holdConfidence('ground', opening),
            detail: {},
        }),
    );
