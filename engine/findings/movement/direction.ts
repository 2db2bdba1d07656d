import { moveKind } from '../../measures/movement/moves';
import { chartChoices, stateChoice, type Choices } from '../choices';
import type { Evidence } from '../evidence';
import { HIDES_FEET } from '../needs';
import { defineFinding } from '../rule';

const DIRECTIONS: Choices<'forward' | 'back' | 'sideways'> = {
    forward: {
        does: 'comes forward',
        label: 'Forward',
        importance: 0.55,
        idea: 'Meet the step in with a straight shot, then turn off the line.',
    },
    back: {
        does: 'goes back',
        label: 'Back',
        importance: 0.55,
        idea: 'Cut off the space instead of following.',
    },
    sideways: {
        does: 'circles',
        label: 'Circling',
        importance: 0.45,
        idea: 'Step across to close the way out, instead of turning on the spot.',
    },
};

const listMoves = ({ rows }: Evidence) =>
    rows(moveKind).map(({ value, ...move }) => ({
        ...move,
        value: value === 'left' || value === 'right' ? ('sideways' as const) : value,
    }));

export const direction = defineFinding({
    name: 'direction',
    title: 'Direction of movement',
    focus: 'fighter',
    needs: 'moves that could be told from the camera’s own motion',
    blockedBy: HIDES_FEET,
    chances: listMoves,
    state: (moves, evidence) =>
        stateChoice(moves, DIRECTIONS, {
            situation: 'On the move',
            unit: 'moves',
            evidence,
        }),
});

export const directionChart = (evidence: Evidence) =>
    chartChoices(direction, listMoves(evidence), DIRECTIONS);
