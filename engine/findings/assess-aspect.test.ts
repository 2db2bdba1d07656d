import { range } from 'd3-array';

import { viewKind } from '../measures/view/kinds';
import { assessAspect } from './assess-aspect';
import { gatherEvidence } from './evidence';
import { isUsual } from './habit';

const seen = (count, confidence = 0.9) => range(count).map((tSec) => ({ tSec, confidence }));

const claim = (name, chances, statement = {}) => ({
    name,
    title: name,
    focus: 'fighter',
    chances: () => chances,
    needs: 'steps',
    blockedBy: ['feet_out'],
    state: () => ({ text: 'Steps.', examples: chances, importance: 0.5, ...statement }),
});

/** `views` lists what the camera gave, in order, with its seconds. */
const assess = ({ views = { usable: 60 }, ...rule }) => {
    let endSec = 0;
    const measurements = Object.entries(views).map(([value, seconds]) =>
        viewKind.write({
            tSec: endSec,
            endSec: (endSec += seconds),
            value,
            confidence: 1,
            detail: {},
        }),
    );
    const bout = { discipline: 'boxing', stretch: { startSec: 0, endSec }, rounds: null };
    const { tab, assessments } = assessAspect(
        { ...claim('aspect', seen(5)), findings: [claim('one', seen(5))], ...rule },
        'stance',
        gatherEvidence(measurements, bout),
    );
    return { tab, findings: assessments.map(({ finding }) => finding) };
};

test('an aspect needs 30 s of tracked time', () => {
    expect(assess({ views: { usable: 20, feet_out: 10 } }).tab.state).toBe('assessed');
    expect(assess({ views: { usable: 29.9, off_frame: 44.9 } }).tab).toMatchObject({
        state: 'not_assessed',
        reason: 'The fighter was tracked for 29 s, and 30 s are needed. The fighter was off-frame 60% of the time.',
        advice: expect.stringContaining('both fighters in the picture'),
    });
});

test('an aspect needs 5 events, and says what took them away', () => {
    const views = { usable: 28, feet_out: 72 };
    expect(assess({ views, chances: () => seen(5) }).tab.state).toBe('assessed');
    const { tab, findings } = assess({ views, chances: () => seen(4) });
    expect(tab.reason).toBe('Too few steps. Feet were out of view 72% of the time.');
    expect(findings).toMatchObject([{ reliability: 'not_assessed', timestamps: [], figures: [] }]);
});

test('a claim with under 5 chances is withheld alone, with its chart, and comes last', () => {
    const chart = (name) => ({ kind: 'shares', title: name, rows: [], restsOn: [name] });
    const { tab, findings } = assess({
        findings: [claim('thin', seen(4)), claim('enough', seen(5))],
        charts: () => [chart('thin'), chart('enough')],
    });
    expect(findings.map(({ id, reliability }) => [id, reliability])).toEqual([
        ['stance.enough', 'high'],
        ['stance.thin', 'not_assessed'],
    ]);
    expect(tab.charts.map(({ restsOn }) => restsOn)).toEqual([['stance.enough']]);
});

test('each finding is rated by its own readings, and a Low one follows the others', () => {
    const { findings } = assess({
        findings: [
            claim('shaky', seen(9, 0.4), { importance: 1 }),
            claim('clear', seen(9, 0.75), { importance: 0.1 }),
        ],
    });
    expect(findings.map(({ reliability }) => reliability)).toEqual(['high', 'low']);
});

test('rests and title cards do not count against coverage, but a lost fighter does', () => {
    const levelWith = (views) => assess({ views }).findings[0].reliability;
    expect(levelWith({ usable: 70, left_out: 60, no_fight: 60, hidden: 30 })).toBe('high');
    expect(levelWith({ usable: 70, hidden: 31 })).toBe('medium');
});

test('chips run from the clearest, and skip moments when the fighter was not tracked', () => {
    const examples = [
        { tSec: 3, confidence: 0.6 },
        { tSec: 9.2, confidence: 0.8 },
        { tSec: 9.6, confidence: 0.7 },
        { tSec: 45, confidence: 0.99 },
    ];
    const { findings } = assess({
        views: { usable: 40, identity_doubtful: 10 },
        findings: [claim('one', seen(5), { examples })],
    });
    expect(findings[0].timestamps).toEqual([9.2, 3]);
});

test('"not applicable" is its own state, with no finding', () => {
    const ruledOut = () => ({ state: 'not_applicable', reason: 'No strikes in grappling.' });
    expect(assess({ views: { usable: 5 }, ruledOut })).toMatchObject({
        tab: { state: 'not_applicable' },
        findings: [],
    });
});

test('"usually" needs 10 chances and 60% of them', () => {
    expect([isUsual(6, 10), isUsual(9, 9), isUsual(59, 100)]).toEqual([true, false, false]);
});
