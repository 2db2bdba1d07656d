import { greatest } from 'd3-array';

import { roleSchema } from '~/contract/charts';

import { guardHeightKind } from '../../measures/hands/guard-height';
import { isDown } from '../../measures/hands/height-scale';
import { HIDES_HANDS } from '../needs';
import { defineFinding } from '../rule';
import { tooShortForATrend, trendOf, type PhaseLevel } from '../trend';
import { phaseName } from '../words';
import { heightsOf, type HeightRow } from './carry';
import { handName } from './naming';
import { rearDoubt } from './rear-doubt';

/** Both must change by this much: the height in torso lengths, and the share of time down. */
const DRIFT = { height: 0.15, share: 0.15 };

const downOf = ({ rows }: PhaseLevel<HeightRow>) => rows.filter(({ value }) => isDown(value));

const downShare = (level: PhaseLevel<HeightRow>) => downOf(level).length / level.rows.length;

const describe = (level: PhaseLevel<HeightRow>) =>
    `${downOf(level).length} of ${level.rows.length} moments in ${phaseName(level.phase)}`;

export const drift = defineFinding({
    name: 'drift',
    title: 'Guard as the fight goes on',
    focus: 'both_hands',
    chances: (evidence) => evidence.rows(guardHeightKind),
    needs: 'moments with a hand in view',
    blockedBy: HIDES_HANDS,
    state: (_, evidence) => {
        const trends = roleSchema.options.flatMap((role) => {
            if (role === 'rear' && rearDoubt(evidence)) return [];
            const trend = trendOf(heightsOf(evidence, role), ({ value }) => value, evidence);
            return trend ? [{ ...trend, role, fall: trend.first.level - trend.last.level }] : [];
        });
        if (trends.length === 0) return tooShortForATrend(evidence);
        const clearest = greatest(
            trends.filter(
                ({ first, last, fall, beyondScatter }) =>
                    beyondScatter &&
                    Math.abs(fall) >= DRIFT.height &&
                    Math.sign(fall) * (downShare(last) - downShare(first)) >= DRIFT.share,
            ),
            ({ fall }) => Math.abs(fall),
        );
        if (!clearest) {
            const [{ first, last, role }] = trends;
            const hands = trends.length === 2 ? 'guard height' : `the ${role} hand’s height`;
            return {
                text: `No clear change in ${hands} from ${phaseName(first.phase)} to ${phaseName(last.phase)}.`,
                examples: last.rows,
                importance: 0,
            };
        }
        const { role, first, last, fall } = clearest;
        const hand = handName(role, [...first.rows, ...last.rows]);
        return {
            text: `The ${hand} is ${fall > 0 ? 'lower' : 'higher'} later on: down in ${describe(last)}, against ${describe(first)}.`,
            examples: last.rows.filter(({ value }) => isDown(value) === fall > 0),
            importance: fall > 0 ? 0.6 : 0.2,
        };
    },
});
