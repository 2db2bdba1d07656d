import { greatest, groups } from 'd3-array';

import { EVIDENCE_FLOOR } from '~/contract/limits';

import { retreatGuardKind } from '../../measures/hands/retreat-guard';
import { isHabit, isStrongHabit } from '../habit';
import { HIDES_HANDS } from '../needs';
import { defineFinding } from '../rule';
import { percent } from '../words';
import { downTimeDoubt, downTimeOf } from './down-time';
import { handName } from './naming';

/** It is a habit of retreating only when the hand is down this much more than at other times. */
const MORE_THAN_USUAL = 0.25;
/** A hand that is down on no more of the retreats than this is kept up. */
const KEPT_UP = 0.2;

export const retreatGuard = defineFinding({
    name: 'retreating',
    title: 'Guard while retreating',
    focus: 'both_hands',
    chances: (evidence) =>
        groups(evidence.rows(retreatGuardKind), ({ detail }) => detail.role)
            .filter(([role]) => !downTimeDoubt(evidence, role))
            // A hand that was only glimpsed has no share of the whole fight to compare with.
            .filter(([role]) => downTimeOf(evidence, role).seenSec > 0)
            .flatMap(([, rows]) => (rows.length >= EVIDENCE_FLOOR.events ? rows : [])),
    needs: 'retreats with a hand in view',
    blockedBy: [...HIDES_HANDS, 'feet_out', 'bad_angle'],
    state: (chances, evidence) => {
        const worst = greatest(
            groups(chances, ({ detail }) => detail.role).map(([role, rows]) => {
                const down = rows.filter(({ value }) => value === 'down');
                const usual = downTimeOf(evidence, role).share;
                return { role, rows, down, usual, excess: down.length / rows.length - usual };
            }),
            ({ excess }) => excess,
        );
        if (!worst) return null;
        const { role, rows, down, usual, excess } = worst;
        const outOf = `of the ${rows.length} retreats where it was visible`;
        if (down.length / rows.length <= KEPT_UP) {
            const up = rows.filter(({ value }) => value === 'up');
            return {
                text: `Keeps the ${handName(role, up)} up when backing away: ${up.length} ${outOf}.`,
                examples: up,
                importance: 0,
            };
        }
        if (!isHabit(down.length, rows.length)) {
            return {
                text: `No clear habit when backing away: the ${handName(role, down)} was down on ${down.length} ${outOf}.`,
                examples: down,
                importance: 0,
            };
        }
        const lowers = excess >= MORE_THAN_USUAL;
        return {
            text: `Has the ${handName(role, down)} down when backing away: ${down.length} ${outOf}. Over the whole fight it is down ${percent(usual)} of the time.`,
            examples: down,
            idea:
                lowers && isStrongHabit(down.length, rows.length)
                    ? 'Follow the retreat with a second attack to the head.'
                    : undefined,
            importance: lowers ? 0.5 + 0.4 * excess : 0,
        };
    },
});
