import { figuresOf, tabulate } from './figures';
import { labelsSchema } from './labels';
import { scoreAnalysis } from './score';

const ON_A = { box: [0.2, 0.2, 0.4, 0.9], torso: [0.3, 0.45] };
const ON_B = { box: [0.6, 0.2, 0.8, 0.9], torso: [0.7, 0.45] };

const sample = (tSec, a = {}, more = {}) => ({
    tSec,
    range: 'apart',
    a: a && { at: [0.3, 0.4], ...a },
    b: { at: [0.7, 0.4] },
    ...more,
});
const thrown = (tSec, more = {}) => ({
    tSec,
    fighter: 'a',
    family: 'straight',
    sure: true,
    ...more,
});
const strikesOf = (events) => ({ fromSec: 0, toSec: 60, unreadable: [[20, 22]], events });

const judge = (labels, answers) =>
    scoreAnalysis(
        labelsSchema.parse({
            discipline: 'boxing',
            fighters: {
                a: { mainStance: 'orthodox', pick: [1, 0.3, 0.4] },
                b: { pick: [1, 0.7, 0.4] },
            },
            cuts: [],
            samples: [],
            ...labels,
        }),
        'a',
        { cuts: [], mainStance: null, moments: [], strikes: [], opponentStrikes: [], ...answers },
    );
const score = (labels, answers) => figuresOf(judge(labels, answers));

it('scores who was followed', () => {
    const samples = [
        ...[1, 2, 3, 4, 5].map((tSec) => sample(tSec)),
        sample(6, null, { b: null }),
        sample(7, null),
        sample(8, {}, { a: 'unclear' }),
        sample(9, {}, { b: { at: [0.3, 0.44] } }),
    ];
    const moments = [
        { tSec: 1.15, ...ON_A },
        { tSec: 2, ...ON_B },
        { tSec: 3, box: [0, 0, 1, 1], torso: ON_B.torso },
        { tSec: 4, box: null, torso: null },
        ...[5.16, 6, 7, 8, 9].map((tSec) => ({ tSec, ...ON_A })),
    ];
    expect(score({ samples }, { moments })).toMatchObject({
        'Right fighter': '40.0% (2/5)',
        Coverage: '33.3% (2/6)',
        'Hidden fighter claimed': '100.0% (1/1)',
    });
});

it('matches cuts one to one within 0.3 s', () => {
    expect(score({ cuts: [5, 10] }, { cuts: [4.9, 5.3, 10.31] })['Cuts, F1']).toBe('0.40 (1/2 +2)');
});

it('scores stance on orthodox and southpaw samples only', () => {
    const samples = ['orthodox', 'southpaw', 'orthodox', 'no_feet'].map((stance, at) =>
        sample(at, { stance }),
    );
    const moments = ['orthodox', 'square', null, 'orthodox'].map((stance, tSec) => ({
        tSec,
        stance,
    }));
    expect(score({ samples }, { moments, mainStance: 'orthodox' })).toMatchObject({
        'Stance answered': '66.7% (2/3)',
        'Stance right': '50.0% (1/2)',
        'Main stance right': '100.0% (1/1)',
    });
});

it('scores the guard while apart, with agreement by chance taken out', () => {
    const hands = { lead: 'down', rear: 'up' };
    const samples = [
        sample(0, hands),
        sample(1, hands),
        sample(2, hands),
        sample(3, hands, { range: 'clinch' }),
    ];
    const moments = [hands, { lead: 'down', rear: 'down' }, {}, hands].map((said, tSec) => ({
        tSec,
        ...said,
    }));
    expect(score({ samples }, { moments })).toMatchObject({
        'Guard answered': '66.7% (4/6)',
        'Guard, kappa': '0.50',
        'Raised hands called down': '50.0% (1/2)',
    });
});

it('counts strikes neither way where the labels are unsure or silent', () => {
    const events = [
        thrown(1, { otherHand: 'down' }),
        thrown(3, { family: 'overhand', otherHand: 'unseen' }),
        thrown(5, { family: 'kick', otherHand: 'up' }),
        thrown(7),
        thrown(9, { sure: false }),
        thrown(11, { fighter: 'b' }),
    ];
    const ours = [[1.25, 'cross', 'down'], [3, 'hook', 'up'], [5, 'knee'], [9], [11], [21], [70]];
    const strikes = ours.map(([tSec, type = 'jab', otherHand = null]) => ({
        tSec,
        type,
        otherHand,
    }));
    const figures = score({ strikes: strikesOf(events) }, { strikes, opponentStrikes: [11.1] });
    expect(figures).toMatchObject({
        'Strikes, F1': '0.75 (3/4 +1)',
        'Strike family right': '66.7% (2/3)',
        'Other hand answered': '50.0% (1/2)',
        'Other hand right': '100.0% (1/1)',
        'Opponent’s strikes, F1': '1.00 (1/1 +0)',
    });
    expect(Number(figures['Random times, F1'])).toBeCloseTo(0.04, 1);
});

it('pools counts, not shares', () => {
    const clip = (count, on) => {
        const times = [...Array(count).keys()];
        return judge(
            { samples: times.map((at) => sample(at)) },
            { moments: times.map((tSec) => ({ tSec, ...on })) },
        );
    };
    const table = tabulate(
        new Map([
            ['long', clip(3, ON_A)],
            ['short', clip(1, ON_B)],
        ]),
    );
    expect(table).toMatch(/Right fighter +\| 75.0% \(3\/4\) +\| 100.0% \(3\/3\) +\| 0.0% \(0\/1\)/);
});
