import { film } from '~/test/bouts/film';
import { openReport, reportOn } from '~/test/bouts/report-on';
import { scout } from '~/test/bouts/scout';
import { advance, repeat, retreat } from '~/test/bouts/script';

import { measureFight } from '../../measures';
import { guardTimeKind } from '../../measures/hands/guard-down';
import { guardHeightKind } from '../../measures/hands/guard-height';
import { retreatGuardKind } from '../../measures/hands/retreat-guard';
import { buildReport } from '..';

const bout = (target, options = {}, durationSec = 36) =>
    scout({ durationSec, target }, { framesPerSec: 15, ...options });

const ten = (make) => repeat({ from: 3, every: 3, count: 10 }, make);

const jabsWithSixDrops = ten((at, index) => ({
    at,
    strike: 'jab',
    otherHand: index < 6 ? 'dropped' : undefined,
}));

test('a tight guard is assessed, as a measured zero', () => {
    const { finding } = bout([]);
    expect(finding('hands.lead-down')).toMatchObject({
        text: 'Keeps the left (lead) hand up. No drops seen in 36 s.',
        reliability: 'high',
    });
    expect(finding('hands.both-down')).toBeUndefined();
});

test('guard-down time is counted, and the longest spell is the first chip', () => {
    const { figures, timestamps, text } = bout([
        { at: 5, lead: 'low' },
        { at: 8, lead: 'chin' },
        { at: 20, lead: 'low' },
        { at: 26, lead: 'chin' },
    ]).finding('hands.lead-down');
    expect(text).toMatch(
        /^Has the left \(lead\) hand down now and then: 9 s of the 36 s in view, with 2 clear spells/,
    );
    expect(figures[2]).toEqual({ value: '6 s', label: 'longest spell' });
    expect(timestamps.map((tSec) => (tSec > 20 && tSec < 26 ? 'long' : 'short'))).toEqual([
        'long',
        'short',
    ]);
});

test('a hand always carried low is a style, and is not said to drop', () => {
    const { finding } = bout([{ at: 0, rear: 'low' }, ...ten((at) => ({ at, strike: 'jab' }))]);
    expect(finding('hands.rear-down').text).toContain('a style, not a lapse');
    expect(finding('hands.other-hand-jab').text).toBe(
        'Has the right (rear) hand down when jabbing: 10 of the 10 jabs where it was visible. It was already low 10 times.',
    );
});

test('a hand dropped on 6 of 10 jabs is reported so, with those jabs as chips', () => {
    const { text, timestamps, idea } = bout(jabsWithSixDrops).finding('hands.other-hand-jab');
    expect(text).toBe(
        'Drops the right (rear) hand when jabbing: 6 of the 10 jabs where it was visible.',
    );
    expect(timestamps.map(Math.round).sort((a, b) => a - b)).toEqual([3, 6, 9, 12, 15, 18]);
    expect(idea).toBe('Meet the jab with a left hook.');
});

test('a southpaw’s rear hand is the left', () => {
    const { finding } = bout([{ at: 0, stance: 'southpaw' }, ...jabsWithSixDrops], {
        yawDegrees: 180,
    });
    expect(finding('hands.other-hand-jab').text).toMatch(/^Drops the left \(rear\) hand/);
});

test('hidden is never down', () => {
    const { report, moments } = bout([{ at: 0, rear: 'low' }, ...jabsWithSixDrops], {
        hidden: [{ joints: ['rightWrist'] }],
    });
    expect(moments.filter(({ rear }) => rear !== null)).toEqual([]);
    const assessed = report.findings.filter(
        ({ aspect, reliability }) => aspect === 'hands' && reliability !== 'not_assessed',
    );
    expect(assessed.map(({ id }) => id)).toContain('hands.lead-down');
    expect(assessed.filter(({ text }) => /rear|both/.test(text))).toEqual([]);
});

test('a hand behind the opponent is unknown, whatever the models say of it', () => {
    const leadsFrom = (yawDegrees) =>
        new Set(
            bout([{ at: 0, lead: 'low' }], { yawDegrees, framesPerSec: 5 }).moments.map(
                ({ lead }) => lead,
            ),
        );
    expect(leadsFrom(45)).toEqual(new Set(['down']));
    expect(leadsFrom(90)).toEqual(new Set([null]));
});

test('the head of someone behind the fighter does not make a tight guard a low one', () => {
    const fight = film({ durationSec: 12, target: [] }, { framesPerSec: 15 });
    for (const { target } of fight.shots[0].frames.filter(({ tSec }) => tSec % 5 > 4.5)) {
        for (const name of ['nose', 'leftShoulder', 'rightShoulder'])
            target.joints[name].y -= 0.8 * target.torso;
    }
    const { moments } = measureFight(fight, 'boxing');
    expect(new Set(moments.map(({ lead }) => lead))).toEqual(new Set(['up', null]));
});

test('the arm that swings with a kick is no fault, but the other one is', () => {
    const kicks = (otherHand) =>
        bout(
            ten((at) => ({ at, strike: 'kick', otherHand })),
            { discipline: 'kickboxing' },
        );
    const sound = kicks(undefined);
    expect(sound.finding('hands.other-hand-kick').text).toMatch(/^Keeps the left \(lead\) hand up/);
    expect(sound.finding('hands.rear-down').text).toContain('No drops seen');
    expect(kicks('dropped').finding('hands.other-hand-kick').text).toMatch(/^Drops the left/);
});

test.each([
    [{ lead: 'high', rear: 'high' }, 'High', 'High guard'],
    [{ lead: 'chin' }, 'Chin', 'Conventional'],
    [{ lead: 'long' }, 'Chin', 'Long guard'],
    [{ lead: 'low' }, 'Low', 'Low lead'],
    [{ lead: 'chest', rear: 'chest' }, 'Chest', 'Hands low'],
])('%o reads as %s and %s', (posture, height, style) => {
    const { finding } = bout([{ at: 0, ...posture }], { framesPerSec: 5 });
    expect(finding('hands.lead-height').figures[0].value).toBe(height);
    expect(finding('hands.style').figures[0].value).toBe(style);
});

test.each([
    ['low', /^Brings the left \(lead\) hand back low: 10 of the 10/, /./],
    ['slow', /without a dip/, /^Brings the left \(lead\) hand back slowly: 10 of the 10/],
    [undefined, /without a dip after 10 of the 10/, /promptly after 10 of the 10/],
])('a jab that comes back %s', (comesBack, height, speed) => {
    const { finding } = bout(ten((at) => ({ at, strike: 'jab', comesBack })));
    expect(finding('hands.low-return').text).toMatch(height);
    expect(finding('hands.slow-return').text).toMatch(speed);
});

test('a hand that falls only on the way back is a habit of retreating', () => {
    const { finding } = bout(
        repeat({ from: 2, every: 5, count: 6 }, (at) => [
            retreat(at, 0.7),
            { at, lead: 'low' },
            { at: at + 1.1, lead: 'chin' },
            advance(at + 2.5, 0.7),
        ]),
    );
    expect(finding('hands.retreating').text).toMatch(
        /^Has the left \(lead\) hand down when backing away: 6 of the 6/,
    );
});

test('drift is claimed only when the change exceeds the scatter', () => {
    const drift = (target) => bout(target, { framesPerSec: 5 }, 90).finding('hands.drift').text;
    expect(drift([{ at: 58, lead: 'chest' }])).toMatch(/^The left \(lead\) hand is lower later on/);
    expect(drift([{ at: 80, lead: 'low' }])).toMatch(/^No clear change/);
});

test('a rear hand that only seems low is not assessed, while the lead hand is', () => {
    const fight = film(
        { durationSec: 36, target: [{ at: 0, lead: 'low', rear: 'low' }] },
        { framesPerSec: 5 },
    );
    for (const { target } of fight.shots[0].frames) {
        target.coarse.leftWrist.score = target.coarse.rightWrist.score = 0.3;
    }
    const stretch = { startSec: 0, endSec: 36 };
    const { finding } = openReport(
        buildReport(measureFight(fight, 'boxing').measurements, {
            discipline: 'boxing',
            stretch,
            rounds: null,
        }),
    );
    expect(finding('hands.rear-down').reliabilityReason).toMatch(/^The rear hand often seemed low/);
    expect(finding('hands.both-down').reliability).toBe('not_assessed');
    expect(finding('hands.lead-down').text).toMatch(
        /^Carries the left \(lead\) hand below the chin/,
    );
});

test('two drops in five jabs are neither a habit nor a hand kept up', () => {
    const { finding } = bout(jabsWithSixDrops.slice(4, 9));
    expect(finding('hands.other-hand-jab').text).toBe(
        'No clear habit when jabbing: the right (rear) hand was down on 2 of the 5 jabs where it was visible.',
    );
});

const LEAD = {
    role: 'lead',
    hands: 'lead',
    side: 'left',
    seenSec: 2,
    inRange: null,
    downInRangeSec: 0,
};
const leadRows = (kind, value, detail = {}) =>
    ten((tSec) => kind.write({ tSec, value, confidence: 0.9, detail: { ...LEAD, ...detail } }));

test('a hand that is often down, but never clearly, is neither kept up nor down in retreat', () => {
    const { finding } = reportOn([
        ...leadRows(guardHeightKind, 0),
        ...leadRows(guardTimeKind, 1),
        ...leadRows(retreatGuardKind, 'down'),
    ]);
    expect(finding('hands.lead-down').reliabilityReason).toMatch(/^The hand often seemed low/);
    expect(finding('hands.retreating').reliability).toBe('not_assessed');
});

test('a hand that was only glimpsed has no habit of retreating', () => {
    const { finding } = reportOn([
        ...leadRows(guardHeightKind, 0.2),
        ...leadRows(retreatGuardKind, 'down', { role: 'rear', side: 'right' }),
    ]);
    expect(finding('hands.retreating').reliability).toBe('not_assessed');
});
