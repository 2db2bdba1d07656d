import { median, range } from 'd3-array';

import { roleSchema, type Chart, type Role } from '~/contract/charts';

import { bandOf } from '../../measures/hands/height-scale';
import { LOOK_SEC } from '../../measures/runs';
import { between, lengthOf } from '../../spans';
import type { Evidence } from '../evidence';
import { carryOf, heightsOf, seenShareOf } from './carry';
import { sideOf } from './naming';

const MOST_STEPS = 90;

export const handsCharts = (evidence: Evidence, assessed: ReadonlySet<string>): Chart[] => {
    const rowsOf = (role: Role) =>
        assessed.has(`${role}-height`) ? heightsOf(evidence, role) : [];
    const heights = { lead: rowsOf('lead'), rear: rowsOf('rear') };
    const hands = roleSchema.options
        .filter((role) => heights[role].length > 0)
        .map((role) => ({
            role,
            side: sideOf(heights[role]),
            seenShare: seenShareOf(heights[role], evidence),
            ...carryOf(heights[role]),
        }));
    if (hands.length === 0) return [];

    const { stretch } = evidence;
    const stepSec = LOOK_SEC * Math.max(1, Math.ceil(lengthOf(stretch) / LOOK_SEC / MOST_STEPS));
    const steps = range(stretch.startSec, stretch.endSec, stepSec).map((startSec) => {
        const endSec = Math.min(startSec + stepSec, stretch.endSec);
        const bandOver = (role: Role) => {
            const height = median(between(heights[role], startSec, endSec), ({ value }) => value);
            return height === undefined ? null : bandOf(height);
        };
        return { startSec, endSec, lead: bandOver('lead'), rear: bandOver('rear') };
    });
    const restsOn = hands.map(({ role }) => `${role}-height`);
    return [
        { kind: 'guard_figure', hands, restsOn },
        { kind: 'guard_timeline', steps, restsOn },
    ];
};
