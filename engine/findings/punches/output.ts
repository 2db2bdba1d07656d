import { tally } from '../../commonest';
import { HIDES_STRIKES } from '../needs';
import { defineFinding } from '../rule';
import { capitalised, duration, listed } from '../words';
import { countedStrikes, countedType, strikesWord } from './strikes';

export const output = defineFinding({
    name: 'output',
    title: 'Output',
    focus: 'fighter',
    needs: 'strikes seen',
    blockedBy: HIDES_STRIKES,
    chances: countedStrikes,
    state: (strikes, evidence) => {
        const types = tally(strikes, ({ value }) => value)
            .sort((a, b) => Number(a.value === 'other') - Number(b.value === 'other'))
            .map(({ value, items }) => countedType(items.length, value));
        const word = strikesWord(evidence);
        return {
            text: `Threw about ${strikes.length} ${word} in ${duration(evidence.trackedSec)} on camera: ${listed(types)}. Those thrown in close or out of sight are often missed, so the true count may be well above this.`,
            examples: strikes,
            importance: 0,
            figures: [{ value: `About ${strikes.length}`, label: `${capitalised(word)} thrown` }],
        };
    },
});
