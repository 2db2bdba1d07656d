import { groups } from 'd3-array';

import { explain } from '../obstacles';
import { defineFinding } from '../rule';
import { capitalised, percent } from '../words';
import { countedStrikes, HIDES_STRIKES, strikesWord, type StrikeRow } from './strikes';

/** A strike is the favourite when, with one fewer, it still beats the next by this factor. */
const CLEAR_LEAD = 1.2;
const LEAST_THROWN = 4;
/** The side is named when this share of the strikes came from it. */
const ONE_SIDED = 0.75;

const nameOf = (same: StrikeRow[]): string => {
    const { value } = same[0];
    const side = groups(same, ({ detail }) => detail.side).find(
        ([, from]) => from.length >= ONE_SIDED * same.length,
    )?.[0];
    return side ? `${side} ${value}` : value;
};

export const favourite = defineFinding({
    name: 'favourite',
    title: 'Favourite strike',
    focus: 'fighter',
    needs: 'strikes of a clear type',
    blockedBy: HIDES_STRIKES,
    chances: (evidence) => countedStrikes(evidence).filter(({ value }) => value !== 'other'),
    state: (strikes, evidence) => {
        const [most, next = []] = groups(strikes, ({ value }) => value)
            .map(([, same]) => same)
            .sort((a, b) => b.length - a.length);
        if (most.length < LEAST_THROWN)
            return explain('No one strike was seen often enough.', HIDES_STRIKES, evidence);
        const outOf = `of the ${strikes.length} ${strikesWord(evidence)} whose type was clear`;
        if (most.length - 1 <= CLEAR_LEAD * next.length) {
            return {
                text: `The ${nameOf(most)} and the ${nameOf(next)} were seen about equally: ${most.length} and ${next.length} ${outOf}.`,
                examples: [...most, ...next],
                importance: 0.2,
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
