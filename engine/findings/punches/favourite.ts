import { tally } from '../../commonest';
import { HIDES_STRIKES } from '../needs';
import { explain } from '../obstacles';
import { defineFinding } from '../rule';
import { capitalised, listed, percent } from '../words';
import { countedStrikes, strikesWord, type StrikeRow } from './strikes';

/** A strike is the favourite when, with one fewer, it still beats the next by this factor. */
const CLEAR_LEAD = 1.2;
const LEAST_THROWN = 4;
/** The side is named when this share of the strikes came from it. */
const ONE_SIDED = 0.75;

const nameOf = (same: StrikeRow[]): string => {
    const { value } = same[0];
    const [{ value: side, items }] = tally(same, ({ detail }) => detail.side);
    return items.length >= ONE_SIDED * same.length ? `${side} ${value}` : value;
};

export const favourite = defineFinding({
    name: 'favourite',
    title: 'Favourite strike',
    focus: 'fighter',
    needs: 'strikes of a clear type',
    blockedBy: HIDES_STRIKES,
    chances: (evidence) => countedStrikes(evidence).filter(({ value }) => value !== 'other'),
    state: (strikes, evidence) => {
        const [most, ...rest] = tally(strikes, ({ value }) => value).map(({ items }) => items);
        if (most.length < LEAST_THROWN)
            return explain('No one strike was seen often enough.', HIDES_STRIKES, evidence);
        const outOf = `of the ${strikes.length} ${strikesWord(evidence)} whose type was clear`;
        const rivals = rest.filter((next) => most.length - 1 <= CLEAR_LEAD * next.length);
        if (rivals.length > 0) {
            const level = [most, ...rivals];
            const names = listed(level.map((same) => `the ${nameOf(same)}`));
            const counts = listed(level.map((same) => String(same.length)));
            return {
                text: `${capitalised(names)} were seen about equally: ${counts} ${outOf}.`,
                examples: level.flat(),
                importance: 0,
            };
        }
        const share = most.length / strikes.length;
        return {
            text: `The ${nameOf(most)} was seen most: ${most.length} ${outOf}.`,
            examples: most,
            importance: 0.25 + 0.35 * share,
            figures: [
                { value: capitalised(nameOf(most)), label: 'Most seen' },
                { value: percent(share), label: `Of ${strikesWord(evidence)}` },
            ],
        };
    },
});
