import type { Measurement } from '~/contract/measurement';

import type { Fight } from '../../tracking/fight';
import type { Scene } from '../scene';
import { cutKind, viewKind } from './kinds';
import { listViews } from './views';

/** What each second of the fight showed, where it was cut, and where it was likely slowed down. */
export const accountForTime = (fight: Fight, _scenes: Scene[]): Measurement[] => [
    ...listViews(fight).map(({ startSec, endSec, view }) =>
        viewKind.write({ tSec: startSec, endSec, value: view, confidence: 1, detail: {} }),
    ),
    ...fight.cuts.map((tSec) => cutKind.write({ tSec, value: 'cut', confidence: 1, detail: {} })),
];
