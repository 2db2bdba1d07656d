import { greatest, groups } from 'd3-array';

import { EVIDENCE_FLOOR } from '~/contract/limits';

import { punchReturnKind } from '../../measures/hands/punch-return';
import type { RowOf } from '../../measures/kind';
import { atTrueSpeed, type Evidence } from '../evidence';
import { cautiousShare, isHabit, isStrongHabit } from '../habit';
import { HIDES_HANDS } from '../needs';
import { explain, type Withheld } from '../obstacles';
import { defineFinding, type Statement } from '../rule';
import { handName, punchOver } from './naming';

type Return = RowOf<typeof punchReturnKind>;

const SLOW_SEC = 0.45;

/** Speaks of the hand that has the fault most, or of both when neither makes a habit of it. */
const stateReturns = (
    rows: Return[],
    isFault: (row: Return) => boolean,
    how: { fault: string; sound: string },
    evidence: Evidence,
): Statement | Withheld => {
    const worst = greatest(
        groups(rows, ({ detail }) => detail.role)
            .map(([role, thrown]) => ({ role, thrown, faults: thrown.filter(isFault) }))
            .filter(({ thrown }) => thrown.length >= EVIDENCE_FLOOR.events)
            .filter(({ thrown, faults }) => isHabit(faults.length, thrown.length)),
        ({ faults }) => faults.length,
    );
    if (!worst) {
        const sound = rows.filter((row) => !isFault(row));
        if (isHabit(rows.length - sound.length, rows.length)) {
            return explain(
                'Too few head punches from one hand to tell a habit.',
                HIDES_HANDS,
                evidence,
            );
        }
        return {
            text: `Brings the hand back ${how.sound} after ${sound.length} of the ${rows.length} head punches that could be followed home.`,
            examples: sound,
            importance: 0,
        };
    }
    const { role, thrown, faults } = worst;
    return {
        text: `Brings the ${handName(role, faults)} back ${how.fault}: ${faults.length} of the ${thrown.length} head punches that could be followed home.`,
        examples: faults,
        figures: [
            { value: `${faults.length} of ${thrown.length}`, label: `came back ${how.fault}` },
        ],
        idea: isStrongHabit(faults.length, thrown.length)
            ? `Follow it back with a ${punchOver(faults)}.`
            : undefined,
        importance: 0.25 + 0.6 * cautiousShare(faults.length, thrown.length),
    };
};

export const lowReturn = defineFinding({
    name: 'low-return',
    title: 'Height of the return',
    focus: 'both_hands',
    chances: (evidence) => evidence.rows(punchReturnKind),
    needs: 'head punches that could be followed home',
    blockedBy: HIDES_HANDS,
    state: (rows, evidence) =>
        stateReturns(
            rows,
            ({ value }) => value === 'low',
            { fault: 'low', sound: 'without a dip' },
            evidence,
        ),
});

export const slowReturn = defineFinding({
    name: 'slow-return',
    title: 'Speed of the return',
    focus: 'both_hands',
    chances: (evidence) =>
        atTrueSpeed(evidence.rows(punchReturnKind), evidence).filter(
            ({ detail }) => detail.backSec !== null,
        ),
    needs: 'head punches whose return could be timed',
    blockedBy: HIDES_HANDS,
    state: (rows, evidence) =>
        stateReturns(
            rows,
            ({ detail }) => (detail.backSec ?? 0) > SLOW_SEC,
            { fault: 'slowly', sound: 'promptly' },
            evidence,
        ),
});
