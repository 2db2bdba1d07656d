import type { RowOf } from '../../measures/kind';
import { pressureAnswerKind } from '../../measures/pressure/answers';
import { chartChoices, stateChoice, type Choices } from '../choices';
import type { Evidence } from '../evidence';
import { hasStrikes, HIDES_FEET } from '../needs';
import { defineFinding } from '../rule';

const ANSWERS: Choices<RowOf<typeof pressureAnswerKind>['value']> = {
    back: {
        does: 'backs away',
        label: 'Backs away',
        importance: 0.8,
        idea: 'Press in bursts, and take away the room behind.',
    },
    angle: {
        does: 'takes an angle',
        label: 'Takes an angle',
        importance: 0.7,
        idea: 'Feint the entry, then attack where the step lands.',
    },
    clinch: {
        does: 'ends up in a clinch',
        label: 'Clinches',
        importance: 0.8,
        idea: 'Stop at arm’s length, and strike as the arms reach out to hold.',
    },
    counter: {
        does: 'counters',
        label: 'Counters',
        importance: 0.85,
        idea: 'Feint the entry to draw the counter, then answer it.',
    },
    stays: {
        does: 'stays put',
        label: 'Stays',
        isNoSidestep: true,
        importance: 0.6,
        idea: 'Come in with a combination: the target will still be there.',
    },
};

const listAnswers = (evidence: Evidence) =>
    evidence
        .rows(pressureAnswerKind)
        .filter(({ value }) => value !== 'counter' || hasStrikes(evidence));

export const firstAnswer = defineFinding({
    name: 'first_answer',
    title: 'First answer to pressure',
    focus: 'fighter',
    needs: 'clear advances or attacks by the other fighter',
    blockedBy: HIDES_FEET,
    chances: listAnswers,
    state: (answers, evidence) =>
        stateChoice(answers, ANSWERS, {
            situation: 'Under pressure',
            unit: 'times',
            evidence,
        }),
});

export const answersChart = (evidence: Evidence) => {
    const chart = chartChoices(firstAnswer, listAnswers(evidence), ANSWERS);
    const rows = chart.rows.filter(
        ({ label }) => label !== ANSWERS.counter.label || hasStrikes(evidence),
    );
    return { ...chart, rows };
};
