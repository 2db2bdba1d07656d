import { commonest } from '../../commonest';
import { splitAtPauses } from '../../measures/movement/attacks';
import { meanConfidence } from '../assess-finding';
import type { Evidence } from '../evidence';
import { isUsual } from '../habit';
import { HIDES_STRIKES } from '../needs';
import { defineFinding, type Observation } from '../rule';
import { times } from '../words';
import { liveStrikes, type StrikeRow } from './strikes';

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

const listAttacks = (evidence: Evidence): Attack[] =>
    splitAtPauses(liveStrikes(evidence)).map((strikes) => ({
        tSec: strikes[0].tSec,
        confidence: meanConfidence(strikes),
        strikes,
    }));

/** "jab, cross". Unknown when the type of any strike was unclear. */
const sequenceOf = ({ strikes }: Attack): string | null => {
    const types = strikes.map(({ value }) => value);
    return types.includes('other') ? null : types.join(', ');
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
        const usual = commonest(combined, sequenceOf);
        if (!usual || usual.items.length < LEAST_REPEATS) {
            return { text: mix, examples: combined, importance: 0 };
        }
        return {
            text: `The commonest combination is ${GYM_NAMES[usual.value] ?? usual.value}, seen ${times(usual.items.length)}. ${mix}`,
            examples: usual.items,
            importance: 0.3 + (0.4 * usual.items.length) / attacks.length,
        };
    },
});
