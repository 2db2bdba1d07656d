import type { RowOf } from '../../measures/kind';
import { retreatKind } from '../../measures/movement/retreats';
import { stateChoice, type Choices } from '../choices';
import { HIDES_FEET } from '../needs';
import { defineFinding } from '../rule';

const PATHS: Choices<RowOf<typeof retreatKind>['value']> = {
    straight: {
        does: 'goes back in a straight line',
        label: 'Straight back',
        isNoSidestep: true,
        importance: 0.7,
        idea: 'Keep coming behind the first attack: the third and fourth shots will reach.',
    },
    left: {
        does: 'curves off to the fighter’s own left',
        label: 'Off to the left',
        importance: 0.5,
        idea: 'Finish attacks on your right, where the retreat ends up.',
    },
    right: {
        does: 'curves off to the fighter’s own right',
        label: 'Off to the right',
        importance: 0.5,
        idea: 'Finish attacks on your left, where the retreat ends up.',
    },
};

export const straightRetreats = defineFinding({
    name: 'straight_retreats',
    title: 'Line of retreat',
    focus: 'fighter',
    needs: 'retreats of two steps or more',
    blockedBy: HIDES_FEET,
    chances: ({ rows }) => rows(retreatKind),
    state: (retreats, evidence) =>
        stateChoice(retreats, PATHS, {
            situation: 'When giving two steps or more',
            unit: 'retreats',
            evidence,
        }),
});
