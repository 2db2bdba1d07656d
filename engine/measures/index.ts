import type { Discipline } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';

import type { Moment } from '../track/moment';
import type { Fight } from '../tracking/fight';
import { CLINCH_GROUND_MEASURES } from './clinch-ground';
import { HANDS_MEASURES } from './hands';
import { listMoments } from './moments';
import { MOVEMENT_MEASURES } from './movement';
import { PRESSURE_MEASURES } from './pressure';
import { readScenes } from './read-scenes';
import { STANCE_MEASURES } from './stance';
import { STRIKE_MEASURES } from './strikes';
import { accountForTime } from './view';

const MEASURES = [
    ...STANCE_MEASURES,
    ...HANDS_MEASURES,
    ...STRIKE_MEASURES,
    ...MOVEMENT_MEASURES,
    ...PRESSURE_MEASURES,
    ...CLINCH_GROUND_MEASURES,
];

export const measureFight = (
    fight: Fight,
    discipline: Discipline,
): { measurements: Measurement[]; moments: Moment[] } => {
    const scenes = readScenes(fight, discipline);
    const measurements = [
        ...accountForTime(fight, scenes),
        ...scenes.flatMap((scene) => MEASURES.flatMap((measure) => measure(scene))),
    ];
    return {
        measurements: measurements.sort((a, b) => a.tSec - b.tSec),
        moments: listMoments(fight, scenes),
    };
};
