import { otherSide } from '../../pose/skeleton';
import { isFairSample, isUsual } from '../habit';
import { hasStrikes, HIDES_FEET, sidewaysMoves } from '../needs';
import { explain } from '../obstacles';
import { defineFinding } from '../rule';

const ONE_SIDED = 0.65;

/** A tossed coin gives so large a lead about one time in twenty. */
const isBeyondChance = (count: number, outOf: number) => 2 * count - outOf >= 2 * Math.sqrt(outOf);

export const circling = defineFinding({
    name: 'circling',
    title: 'Circling',
    focus: 'fighter',
    needs: 'sideways moves seen',
    blockedBy: HIDES_FEET,
    chances: sidewaysMoves,
    state: (moves, evidence) => {
        const lefts = moves.filter(({ value }) => value === 'left').length;
        const side = lefts * 2 >= moves.length ? 'left' : 'right';
        const examples = moves.filter(({ value }) => value === side);
        const share = examples.length / moves.length;
        const outOf = `${examples.length} of ${moves.length}`;
        if (share < ONE_SIDED || !isBeyondChance(examples.length, moves.length)) {
            if (!isFairSample(moves.length)) {
                return explain(
                    'Too few sideways moves to tell a favoured side.',
                    HIDES_FEET,
                    evidence,
                );
            }
            return {
                text: `Favours neither side clearly: ${outOf} sideways moves went to the fighter’s own ${side}.`,
                examples,
                importance: 0,
            };
        }
        const circles = isUsual(examples.length, moves.length) ? 'Usually circles' : 'Circles';
        return {
            text: `${circles} to the fighter’s own ${side}: ${outOf} sideways moves.`,
            examples,
            importance: 0.5 * share,
            figures: [{ value: outOf, label: `To the ${side}` }],
            idea: hasStrikes(evidence)
                ? `That path leads onto your ${otherSide(side)} hand.`
                : undefined,
        };
    },
});
