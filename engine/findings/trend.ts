import { groups, mean, variance } from 'd3-array';

import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { Phase } from '~/contract/report';

import { between } from '../spans';
import { wellSeenPhases, type Evidence } from './evidence';
import type { Withheld } from './obstacles';

/** Readings close in time move together, so scatter is taken between blocks this long. */
const BLOCK_SEC = 10;
const FEWEST_BLOCKS = 3;
/** In standard errors. It is wide because a phase may hold only three blocks. */
const BEYOND_SCATTER = 3;

export interface PhaseLevel<Row> {
    phase: Phase;
    rows: Row[];
    level: number;
}

export interface Trend<Row> {
    first: PhaseLevel<Row>;
    last: PhaseLevel<Row>;
    beyondScatter: boolean;
}

export const tooShortForATrend = ({ rounds }: Evidence): Withheld => ({
    reason: `No two ${rounds ? 'rounds' : 'parts of the fight (early, middle, late)'} were seen for long enough to compare.`,
    advice: 'Use a video of several rounds, filmed from one place.',
});

/** Compares the first and last phases that were seen well. `null` when there are not two. */
export const trendOf = <Row extends { tSec: number }>(
    rows: readonly Row[],
    valueOf: (row: Row) => number,
    evidence: Evidence,
): Trend<Row> | null => {
    const levels = wellSeenPhases(evidence).flatMap((phase) => {
        const inPhase = between(rows, phase.startSec, phase.endSec);
        const blocks = groups(inPhase, ({ tSec }) =>
            Math.floor((tSec - phase.startSec) / BLOCK_SEC),
        ).map(([, block]) => mean(block, valueOf) ?? 0);
        if (inPhase.length < EVIDENCE_FLOOR.events || blocks.length < FEWEST_BLOCKS) return [];
        const squaredError = (variance(blocks) ?? 0) / blocks.length;
        return [{ phase, rows: inPhase, level: mean(inPhase, valueOf) ?? 0, squaredError }];
    });
    if (levels.length < 2) return null;
    const [first, last] = [levels[0], levels[levels.length - 1]];
    const scatter = Math.sqrt(first.squaredError + last.squaredError);
    return {
        first,
        last,
        beyondScatter: Math.abs(last.level - first.level) > BEYOND_SCATTER * scatter,
    };
};
