import { rollups } from 'd3-array';

import { defineFinding } from '../rule';
import { capitalised, duration, listed } from '../words';
import { countedStrikes, countedType, HIDES_STRIKES, strikesWord } from './strikes';

export const output = defineFinding({
    name: 'output',
    title: 'Output',
    focus: 'fighter',
    needs: 'strikes seen',
    blockedBy: HIDES_STRIKES,
    chances: countedStrikes,
    state: (strikes, evidence) => {
        const types = rollups(
            strikes,
            (same) => same.length,
            ({ value }) => value,
        )
            .sort(
                ([a, ofA], [b, ofB]) => Number(a === 'other') - Number(b === 'other') || ofB - ofA,
            )
            .map(([type, count]) => countedType(count, type));
        const word = strikesWord(evidence);
        return {
            text: `Threw about ${strikes.length} ${word} in ${duration(evidence.trackedSec)} on camera: ${listed(types)}. Those thrown in close or out of sight are often missed, so the true count may be well above this.`,
            examples: strikes,
            importance: 0,
            figures: [{ value: `About ${strikes.length}`, label: `${capitalised(word)} thrown` }],
        };
    },
});
