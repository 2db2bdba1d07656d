import { reportOn, rowsOf } from '~/test/bouts/report-on';

import { pressureAnswerKind } from '../../measures/pressure/answers';

it('needs five advances or attacks', () => {
    expect(reportOn(rowsOf(pressureAnswerKind, { back: 4 })).tab('pressure').state).toBe(
        'not_assessed',
    );
    expect(reportOn(rowsOf(pressureAnswerKind, { back: 5 })).tab('pressure').state).toBe(
        'assessed',
    );
});

it('counts clinching in boxing, which has no tab for it', () => {
    const { finding } = reportOn(rowsOf(pressureAnswerKind, { clinch: 6, counter: 2 }));
    expect(finding('pressure.first_answer').text).toBe(
        'Under pressure, ends up in a clinch: 6 of 8 times. Also counters (2).',
    );
});

it('charts each answer that the discipline allows', () => {
    const answers = rowsOf(pressureAnswerKind, { angle: 2, back: 6 });
    const chartIn = (discipline) =>
        reportOn(answers, discipline)
            .tab('pressure')
            .charts[0].rows.map(({ label, share }) => [label, share]);
    expect(chartIn('boxing')).toEqual([
        ['Backs away', 0.75],
        ['Takes an angle', 0.25],
        ['Clinches', 0],
        ['Counters', 0],
        ['Stays', 0],
    ]);
    expect(chartIn('grappling')).not.toContainEqual(['Counters', 0]);
});

it('calls four of five a small sample, not an even mix', () => {
    const { finding } = reportOn(rowsOf(pressureAnswerKind, { back: 4, counter: 1 }));
    expect(finding('pressure.first_answer')).toMatchObject({
        text: 'Under pressure, seen too few times to tell a habit: backs away (4 of 5 times), but also counters (1).',
        importance: 0,
    });
});
