import { greatest } from 'd3-array';

import type { Evidence } from '../evidence';
import { defineFinding } from '../rule';
import { tooShortForATrend, trendOf, type PhaseLevel } from '../trend';
import { phaseName } from '../words';
import { footworkRows } from './footwork';
import { lengthRows } from './length';
import type { Classed } from './posture';
import { FEET_IN_VIEW } from './stance-time';
import { weightRows } from './weight';

/** A share must grow by this much, as well as by more than its scatter. */
const LEAST_GROWTH = 0.3;

const HABITS: [(evidence: Evidence) => Classed<string>[], Record<string, string>][] = [
    [
        (evidence) => FEET_IN_VIEW.chances(evidence).map((row) => ({ ...row, kind: row.value })),
        { orthodox: 'Stands orthodox', southpaw: 'Stands southpaw' },
    ],
    [
        footworkRows,
        { bouncing: 'Bounces', planted: 'Plants the feet', stepping: 'Steps without bouncing' },
    ],
    [
        (evidence) => weightRows(evidence, 'rest'),
        {
            front: 'Sits over the front foot',
            back: 'Sits over the back foot',
            centred: 'Stays centred',
        },
    ],
    [lengthRows, { short: 'Stands short', long: 'Stands long' }],
];

export const change = defineFinding({
    ...FEET_IN_VIEW,
    name: 'change',
    title: 'Stance as the fight goes on',
    state: (_, evidence) => {
        const trends = HABITS.flatMap(([rowsOf, habits]) => {
            const rows = rowsOf(evidence);
            return Object.entries(habits).flatMap(([kind, habit]) => {
                const trend = trendOf(rows, (row) => Number(row.kind === kind), evidence);
                return trend
                    ? [{ ...trend, kind, habit, growth: trend.last.level - trend.first.level }]
                    : [];
            });
        });
        if (trends.length === 0) return tooShortForATrend(evidence);
        const clearest = greatest(
            trends.filter(({ beyondScatter, growth }) => beyondScatter && growth >= LEAST_GROWTH),
            ({ growth }) => growth,
        );
        if (!clearest) {
            const [{ first, last }] = trends;
            const text = `No clear change from ${phaseName(first.phase)} to ${phaseName(last.phase)}.`;
            return { text, examples: last.rows, importance: 0 };
        }
        const { first, last, kind, habit } = clearest;
        const showing = ({ rows }: PhaseLevel<Classed<string>>) =>
            rows.filter((row) => row.kind === kind);
        const tally = (level: PhaseLevel<Classed<string>>) =>
            `${showing(level).length} of ${level.rows.length} moments in ${phaseName(level.phase)}`;
        return {
            text: `${habit} more later on: ${tally(last)}, against ${tally(first)}.`,
            examples: showing(last),
            importance: 0.55,
        };
    },
});
