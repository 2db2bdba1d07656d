import { range, sum } from 'd3-array';
import fc from 'fast-check';

import { DISCIPLINES, strikeTypeSchema } from '~/contract/disciplines';
import { openReport, reportOn } from '~/test/bouts/report-on';

import { buildReport } from '..';
import { strikeKind } from '../../measures/strikes/kinds';
import { slowMotionKind, viewKind } from '../../measures/view/kinds';

const strike = (tSec, value = 'jab', detail = {}) =>
    strikeKind.write({
        tSec,
        value,
        confidence: 0.8,
        detail: { side: 'left', limb: 'lead', aim: 'head', otherHand: null, ...detail },
    });
const evenly = (count, from, to, value?, detail?) =>
    range(count).map((index) => strike(from + ((to - from) * index) / count, value, detail));
const during = (kind, value, tSec, endSec) =>
    kind.write({ tSec, endSec, value, confidence: 1, detail: {} });

/** Three phases of a minute each. */
const threeMinutes = (rows, views = [during(viewKind, 'usable', 0, 180)]) =>
    openReport(
        buildReport([...views, ...rows], {
            discipline: 'boxing',
            stretch: { startSec: 0, endSec: 180 },
            rounds: null,
        }),
    );
const jabStats = ({ report }) =>
    report.punchStats
        .filter(({ type }) => type === 'jab')
        .map(({ phaseIndex, count, perMinute }) => [phaseIndex, count, perMinute]);

test('the count is an estimate, split by type with the unclear ones last', () => {
    const { finding } = reportOn([
        ...evenly(4, 0, 20, 'other'),
        ...evenly(2, 20, 40, 'cross'),
        strike(50),
    ]);
    expect(finding('punches.output').text).toContain(
        'Threw about 7 punches in 1:00 on camera: 2 crosses, 1 jab and 4 of unclear type.',
    );
});

test('strikes that the discipline discards do not help to reach the five that are needed', () => {
    const rows = [...evenly(4, 0, 20), ...evenly(6, 20, 60, 'kick')];
    expect(reportOn(rows, 'boxing').tab('punches').state).toBe('not_assessed');
    expect(reportOn(rows, 'boxing').report.punchStats).toEqual([]);
    expect(reportOn([...rows, strike(18)], 'boxing').tab('punches').state).toBe('assessed');
    expect(reportOn(rows, 'k1').finding('punches.output').text).toContain('about 10 strikes');
});

test('an unseen phase has no rows, while a seen and quiet one is a zero', () => {
    const views = [during(viewKind, 'usable', 0, 120), during(viewKind, 'off_frame', 120, 180)];
    const scouted = threeMinutes(evenly(12, 0, 60), views);
    expect(jabStats(scouted)).toEqual([
        [0, 12, 12],
        [1, 0, 0],
    ]);
    expect(scouted.finding('punches.pace').text).not.toContain('last third');
});

test('slow motion gives neither strikes nor minutes to the pace', () => {
    const scouted = threeMinutes([
        ...evenly(10, 0, 30),
        ...evenly(2, 30, 60),
        during(slowMotionKind, 'likely', 30, 120),
    ]);
    expect(jabStats(scouted)).toEqual([
        [0, 12, 20],
        [2, 0, 0],
    ]);
});

test.each([
    [36, 12, /^Output fell from the first third to the last third\./],
    [12, 36, /^Output rose/],
    [
        12,
        8,
        /^Punches seen a minute: 12 in the first third, 0 in the middle third and 8 in the last/,
    ],
])('%i strikes and then %i: a change is named only beyond chance', (first, last, text) => {
    const { finding } = threeMinutes([...evenly(first, 0, 60), ...evenly(last, 120, 180)]);
    expect(finding('punches.pace').text).toMatch(text);
});

test('unclear readings show no change of pace, however large', () => {
    const rows = evenly(40, 0, 60).map((row) => ({ ...row, confidence: 0.45 }));
    expect(threeMinutes(rows).finding('punches.pace').text).toMatch(/^Punches seen a minute: 40/);
});

test('a fighter who leaves the picture is not said to slow down', () => {
    const views = [during(viewKind, 'usable', 0, 150), during(viewKind, 'off_frame', 150, 180)];
    const { text } = threeMinutes(evenly(125, 0, 150), views).finding('punches.pace');
    expect(text).toMatch(/^Punches seen a minute: 50 .* 25 in the last third \(50% seen\)\.$/);
});

test('no fall is named beside printed rates that rise', () => {
    const views = [during(viewKind, 'off_frame', 0, 30), during(viewKind, 'usable', 30, 180)];
    const { finding } = threeMinutes([...evenly(60, 30, 60), ...evenly(62, 120, 180)], views);
    expect(finding('punches.pace').text).toMatch(/^Punches seen a minute: 60 /);
});

test('a favourite needs a clear lead, and its side is named only when it has one', () => {
    const favourite = (rows) =>
        reportOn([...evenly(8, 0, 30, 'hook'), ...rows]).finding('punches.favourite').text;
    expect(favourite(evenly(3, 30, 60))).toBe(
        'The left hook was seen most: 8 of the 11 punches whose type was clear.',
    );
    expect(favourite(evenly(7, 30, 60))).toContain('about equally: 8 and 7');
    expect(favourite([...evenly(8, 30, 45), ...evenly(8, 45, 60, 'uppercut')])).toContain(
        'The left hook, the left jab and the left uppercut were seen about equally: 8, 8 and 8',
    );
    expect(favourite(evenly(7, 30, 60, 'hook', { side: 'right' }))).toContain('The hook was');
});

test('an unknown aim stays out of both sides of the shares', () => {
    const { finding, tab } = reportOn([
        ...evenly(8, 0, 20, 'hook', { aim: 'body' }),
        ...evenly(2, 20, 40),
        ...evenly(9, 40, 60, 'jab', { aim: null }),
    ]);
    expect(finding('punches.targets').text).toBe(
        'Usually goes for the body. Of 10 punches with a clear aim, 8 were aimed at the body and 2 at the head.',
    );
    expect(tab('punches').charts[0].rows.map(({ label, share }) => [label, share])).toEqual([
        ['Head', 0.2],
        ['Body', 0.8],
    ]);
});

test('a combination ends at a pause of over a second, and its chips are at its first strike', () => {
    const oneTwo = (at, pause) => [strike(at), strike(at + pause, 'cross')];
    const { finding } = reportOn([
        ...oneTwo(5, 0.4),
        ...oneTwo(15, 0.4),
        ...oneTwo(25, 1),
        ...oneTwo(35, 1.1),
    ]);
    expect(finding('punches.combinations')).toMatchObject({
        text: expect.stringMatching(/the one-two \(jab, cross\), seen 3 times\..* 3 of 5 attacks/),
        timestamps: [5, 15, 25],
    });
});

test('the table holds every counted strike once, and no other', () => {
    const thrown = fc.array(
        fc.tuple(fc.integer({ min: 0, max: 59 }), fc.constantFrom(...strikeTypeSchema.options)),
        { minLength: 20 },
    );
    fc.assert(
        fc.property(
            thrown,
            fc.constantFrom('boxing', 'kickboxing', 'mma'),
            (strikes, discipline) => {
                const rows = [
                    ...evenly(5, 0, 60),
                    ...strikes.map(([tSec, type]) => strike(tSec, type)),
                ];
                const { punchStats } = reportOn(rows, discipline).report;
                for (const type of strikeTypeSchema.options) {
                    const allowed = DISCIPLINES[discipline].strikes.includes(type);
                    expect(sum(punchStats, (stat) => (stat.type === type ? stat.count : 0))).toBe(
                        rows.filter(({ value }) => allowed && value === type).length,
                    );
                }
            },
        ),
        { seed: 6, numRuns: 25 },
    );
});
