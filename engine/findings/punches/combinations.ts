import { greatest, groups } from 'd3-array';

import { PAUSE_SEC } from '../../measures/movement/attacks';
import { between, joinSpans, TOUCHING_SEC } from '../../spans';
import { meanConfidence } from '../assess-finding';
import type { Evidence } from '../evidence';
import { defineFinding, type Observation } from '../rule';
import { isUsual, times } from '../words';
import { HIDES_STRIKES, liveStrikes, type StrikeRow } from './strikes';

const LEAST_REPEATS = 3;

const GYM_NAMES: Record<string, string> = {
    'jab, jab': 'the double jab',
    'jab, jab, jab': 'the triple jab',
    'jab, cross': 'the one-two (jab, cross)',
    'jab, cross, hook': 'the one-two-three (jab, cross, hook)',
};

/** A single strike or a combination. */
interface Attack extends Observation {
    strikes: StrikeRow[];
}

const listAttacks = (evidence: Evidence): Attack[] => {
    const live = liveStrikes(evidence);
    const moments = live.map(({ tSec }) => ({ startSec: tSec, endSec: tSec }));
    return joinSpans(moments, PAUSE_SEC).map(({ startSec, endSec }) => {
        const strikes = between(live, startSec, endSec + TOUCHING_SEC);
        return { tSec: startSec, confidence: meanConfidence(strikes), strikes };
    });
};

const commonest = (combinations: Attack[]): { name: string; thrown: Attack[] } | null => {
    const typed = combinations.filter(({ strikes }) =>
        strikes.every(({ value }) => value !== 'other'),
    );
    const [sequence, thrown] = greatest(
        groups(typed, ({ strikes }) => strikes.map(({ value }) => value).join(', ')),
        ([, same]) => same.length,
    ) ?? ['', []];
    return thrown.length >= LEAST_REPEATS
        ? { name: GYM_NAMES[sequence] ?? sequence, thrown }
        : null;
};

// A missed punch turns a combination into a single shot, so no habit of single shots is claimed.
const describeMix = (combined: number, total: number): string =>
    isUsual(combined, total)
        ? `Usually throws in combination: ${combined} of ${total} attacks.`
        : `A follow-up was seen in ${combined || 'none'} of ${total} attacks, though a quick second strike is easily missed.`;

export const combinations = defineFinding({
    name: 'combinations',
    title: 'Combinations',
    focus: 'fighter',
    needs: 'attacks seen at true speed',
    blockedBy: HIDES_STRIKES,
    chances: listAttacks,
    state: (attacks) => {
        const combined = attacks.filter(({ strikes }) => strikes.length > 1);
        const mix = describeMix(combined.length, attacks.length);
        const usual = commonest(combined);
        if (!usual) return { text: mix, examples: combined, importance: 0 };
        return {
            text: `The commonest combination is ${usual.name}, seen ${times(usual.thrown.length)}. ${mix}`,
            examples: usual.thrown,
            importance: 0.3 + (0.4 * usual.thrown.length) / attacks.length,
        };
    },
});
