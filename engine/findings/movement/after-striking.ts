import type { RowOf } from '../../measures/kind';
import { afterStrikingKind } from '../../measures/movement/after-striking';
import { chartChoices, stateChoice, type Choices } from '../choices';
import type { Evidence } from '../evidence';
import { hasStrikes, HIDES_FEET } from '../needs';
import { defineFinding } from '../rule';

const EXITS: Choices<RowOf<typeof afterStrikingKind>['value']> = {
    stays: {
        does: 'stays in front',
        label: 'Stays in front',
        isNoSidestep: true,
        importance: 0.55,
        idea: 'Fire straight back as the attack ends.',
    },
    back: {
        does: 'steps back out',
        label: 'Steps back',
        importance: 0.55,
        idea: 'Step in with the counter, or it will fall short.',
    },
    angle: {
        does: 'leaves at an angle',
        label: 'Takes an angle',
        importance: 0.5,
        idea: 'Counter during the attack, or with a hook across the way out.',
    },
    follows: {
        does: 'keeps coming forward',
        label: 'Follows in',
        importance: 0.55,
        idea: 'Step aside after defending, and let the momentum carry past.',
    },
    clinch: {
        does: 'ends up in a clinch',
        label: 'Clinches',
        importance: 0.6,
        idea: 'Take half a step back and meet the entry with a short shot.',
    },
};

export const afterStriking = defineFinding({
    name: 'after_striking',
    title: 'After striking',
    focus: 'fighter',
    needs: 'attacks with the next second in view',
    blockedBy: HIDES_FEET,
    applies: hasStrikes,
    chances: ({ rows }) => rows(afterStrikingKind),
    state: (attacks, evidence) =>
        stateChoice(attacks, EXITS, {
            situation: 'After striking',
            unit: 'attacks',
            evidence,
        }),
});

export const afterStrikingChart = ({ rows }: Evidence) =>
    chartChoices(afterStriking, rows(afterStrikingKind), EXITS);
