import { otherSide } from '../../pose/skeleton';
import { isStrongHabit } from '../hands/habit';
import { defineFinding } from '../rule';
import { isUsual } from '../words';
import { hasStrikes, HIDES_TRAVEL, sidewaysMoves } from './needs';

/** With only two ways to go, a small majority is chance. */
const ONE_SIDED = 0.75;

export const circling = defineFinding({
    name: 'circling',
    title: 'Circling',
    focus: 'fighter',
    needs: 'sideways moves seen',
    blockedBy: HIDES_TRAVEL,
    chances: sidewaysMoves,
    state: (moves, evidence) => {
        const lefts = moves.filter(({ value }) => value === 'left').length;
        const side = lefts * 2 >= moves.length ? 'left' : 'right';
        const examples = moves.filter(({ value }) => value === side);
        const share = examples.length / moves.length;
        const outOf = `${examples.length} of ${moves.length}`;
        if (share < ONE_SIDED) {
            return {
                text: `Circles both ways: ${outOf} sideways moves went to the fighter’s own ${side}.`,
                examples,
                importance: 0,
            };
        }
        const circles = isUsual(examples.length, moves.length) ? 'Usually circles' : 'Circles';
        const usable = hasStrikes(evidence) && isStrongHabit(examples.length, moves.length);
        return {
            text: `${circles} to the fighter’s own ${side}: ${outOf} sideways moves.`,
            examples,
            importance: 0.5 * share,
            figures: [{ value: outOf, label: `To the ${side}` }],
            idea: usable ? `That path leads onto your ${otherSide(side)} hand.` : undefined,
        };
    },
});
