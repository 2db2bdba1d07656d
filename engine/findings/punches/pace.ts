import { meanConfidence } from '../assess-finding';
import { wellSeenPhases } from '../evidence';
import { HIDES_STRIKES } from '../needs';
import { defineFinding } from '../rule';
import { capitalised, listed, percent, phaseName } from '../words';
import { seenPhases, type SeenPhase } from './punch-stats';
import { liveStrikes, strikesWord } from './strikes';

/** A change of pace is named from this size on, and only well beyond chance. */
const LEAST_CHANGE = 0.25;
const LEAST_STANDARD_ERRORS = 3;
/** Where strikes are read less clearly, the count follows the view as much as the fighter. */
const LEAST_TREND_CONFIDENCE = 0.5;
/** Strikes come in bursts, so a shorter phase says little about pace. */
const LEAST_TREND_MINUTES = 0.5;
const WHOLLY_SEEN = 0.9;
const MOST_LISTED = 5;

const paceOf = ({ live, liveMinutes }: SeenPhase): number => live.length / liveMinutes;

const paceIn = (phase: SeenPhase): string => {
    const seen = phase.seenShare < WHOLLY_SEEN ? ` (${percent(phase.seenShare)} seen)` : '';
    const pace = paceOf(phase);
    return `${pace > 0 && pace < 1 ? 'under 1' : Math.round(pace)} in ${phaseName(phase)}${seen}`;
};

// Judged on the time seen, so that a fighter who leaves the picture does not seem to slow down.
const trendOf = (first: SeenPhase, last: SeenPhase): 'rose' | 'fell' | null => {
    const [before, after] = [first, last].map(({ live, seenMinutes }) => live.length / seenMinutes);
    const total = first.live.length + last.live.length;
    const share = last.seenMinutes / (first.seenMinutes + last.seenMinutes);
    const errors =
        Math.abs(last.live.length - total * share) / Math.sqrt(total * share * (1 - share));
    const changed = Math.abs(after - before) >= LEAST_CHANGE * before;
    const clear = meanConfidence([...first.live, ...last.live]) >= LEAST_TREND_CONFIDENCE;
    // The rates that are printed count unseen time too, and must not point the other way.
    const agreed = Math.sign(paceOf(last) - paceOf(first)) === Math.sign(after - before);
    if (!clear || !changed || !agreed || errors < LEAST_STANDARD_ERRORS) return null;
    return after > before ? 'rose' : 'fell';
};

export const pace = defineFinding({
    name: 'pace',
    title: 'Pace',
    focus: 'fighter',
    needs: 'strikes seen at true speed',
    blockedBy: HIDES_STRIKES,
    chances: liveStrikes,
    state: (strikes, evidence) => {
        const phases = seenPhases(evidence);
        if (phases.length === 0) return null;
        const wellSeen = new Set(wellSeenPhases(evidence).map(({ index }) => index));
        const compared = phases.filter(
            ({ index, seenMinutes }) => wellSeen.has(index) && seenMinutes >= LEAST_TREND_MINUTES,
        );
        const ends = compared.length > 1 ? compared : phases;
        const [first, last] = [ends[0], ends[ends.length - 1]];
        const trend = compared.length > 1 ? trendOf(first, last) : null;
        const shown = phases.length > MOST_LISTED ? [first, last] : phases;
        const rates = `${capitalised(strikesWord(evidence))} seen a minute: ${listed(shown.map(paceIn))}.`;
        if (!trend) return { text: rates, examples: strikes, importance: 0 };
        return {
            text: `Output ${trend} from ${phaseName(first)} to ${phaseName(last)}. ${rates}`,
            examples: (trend === 'rose' ? last : first).live,
            importance: 0.5,
        };
    },
});
