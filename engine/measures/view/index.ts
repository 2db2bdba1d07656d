import type { Measurement } from '~/contract/measurement';

import type { Fight } from '../../tracking/fight';
import type { Scene } from '../scene';
import { cutKind, slowMotionKind, viewKind } from './kinds';
import { findSlowMotion } from './slow-motion';
import { listViews } from './views';

/** Two fighters who only watch each other can pass for a replay, so the user decides. */
const SLOW_MOTION_CHANCE = 0.6;

/** What each second of the fight showed, where it was cut, and where it was likely slowed down. */
export const accountForTime = (fight: Fight, scenes: Scene[]): Measurement[] => [
    ...listViews(fight).map(({ startSec, endSec, view }) =>
        viewKind.write({ tSec: startSec, endSec, value: view, confidence: 1, detail: {} }),
    ),
    ...fight.cuts.map((tSec) => cutKind.write({ tSec, value: 'cut', confidence: 1, detail: {} })),
    ...findSlowMotion(fight, scenes).map(({ startSec, endSec }) =>
        slowMotionKind.write({
            tSec: startSec,
            endSec,
            value: 'likely',
            confidence: SLOW_MOTION_CHANCE,
            detail: {},
        }),
    ),
];
