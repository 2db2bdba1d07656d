import fc from 'fast-check';

import { scout } from '~/test/bouts/scout';
import { advance, circle, repeat, retreat } from '~/test/bouts/script';

import { switchKind } from '../../measures/stance/switches';

const bout = (target, options = {}, durationSec = 32) =>
    scout({ durationSec, target }, { framesPerSec: 10, ...options });

const southpawFor = (seconds, at = 6) => [
    { at, stance: 'southpaw' },
    { at: at + seconds, stance: 'orthodox' },
];

const switchesIn = (target, options) => bout(target, options, 14).rows(switchKind);

test('a southpaw leads with the right, and is open against an orthodox fighter', () => {
    const { report, finding } = bout([{ at: 0, stance: 'southpaw' }]);
    expect(report.findings[0].text).toBe(
        'Southpaw: 100% of the 32 s in which the stance could be read.',
    );
    expect(finding('stance.lead-hand').figures[0].value).toBe('Right');
    expect(finding('stance.matchup').figures[0].value).toBe('Open');
    expect(finding('stance.switches').text).toMatch(/^No switch seen/);
});

test('a change is a switch when it holds for 2 s', () => {
    expect(switchesIn(southpawFor(2.1)).map(({ value }) => value)).toEqual([
        'southpaw',
        'orthodox',
    ]);
    expect(switchesIn(southpawFor(1.8))).toEqual([]);
});

test.each([
    [
        'a switch kick',
        [...southpawFor(1.2), { at: 6.6, strike: 'kick' }],
        { discipline: 'muay_thai' },
    ],
    [
        'circling right round',
        repeat({ from: 1, every: 1.5, count: 8 }, (at) => circle(at, 'left')),
        {},
    ],
    ['mistaken legs', [], { swaps: 0.25, noise: 0.05 }],
    ['a cut', [{ at: 7, stance: 'southpaw' }], { cuts: [7] }],
])('%s is no switch', (_, target, options) => {
    expect(switchesIn(target, options)).toEqual([]);
});

test('each switch tells how long it lasted, what came before and what was thrown', () => {
    const { timestamps, captions } = bout(
        [retreat(8.6), ...southpawFor(8, 10), advance(11), { at: 14, strike: 'cross' }],
        { framesPerSec: 15 },
    ).finding('stance.switches');
    expect(timestamps.map(Math.round)).toEqual([10, 18]);
    expect(captions).toEqual([
        'To southpaw for 8 s, after backing up. First strike: cross.',
        'To orthodox for at least 14 s.',
    ]);
});

test('a switch-hitter spends a fifth of the time in the other stance, over three switches', () => {
    const answer = (target) => bout(target).finding('stance.main').figures[0].value;
    expect(answer([...southpawFor(5), ...southpawFor(5, 20)])).toBe('Switch-hitter');
    expect(answer(southpawFor(10))).toBe('Orthodox');
});

test.each([
    [
        { weight: 'front', footwork: 'bouncing', length: 'long', shoulders: 'bladed' },
        ['Front foot', 'Bouncing', 'Long', 'Bladed'],
    ],
    [
        { weight: 'back', footwork: 'planted', shoulders: 'square_on' },
        ['Back foot', 'Planted', 'Medium', 'Square-on'],
    ],
    [{}, ['Centred', 'Stepping', 'Medium', 'Angled']],
])('%o is told apart', (posture, labels) => {
    const { finding } = bout([{ at: 0, ...posture }], { pan: (tSec) => 0.1 * Math.sin(tSec) });
    const names = ['weight-rest', 'footwork', 'length', 'blading'];
    expect(names.map((name) => finding(`stance.${name}`).figures[0]?.value)).toEqual(labels);
});

test('jittery joints are no bounce', () => {
    expect(bout([], { noise: 0.1 }).finding('stance.footwork').figures[0].value).toBe('Stepping');
});

test('squaring up and crossing the feet are pointed at', () => {
    const { finding } = bout([
        { at: 8, stance: 'square' },
        { at: 10, stance: 'orthodox' },
        { at: 20, feet: 'crossed' },
    ]);
    expect(finding('stance.squares-up').timestamps.map(Math.round)).toEqual([9]);
    expect(finding('stance.crosses-feet').timestamps.map(Math.round)).toEqual([20]);
    expect(finding('stance.switches').text).toMatch(/^No switch/);
});

test('a change between phases is told only when it exceeds the scatter', () => {
    const change = (target) => bout(target, { framesPerSec: 5 }, 90).finding('stance.change').text;
    expect(change([{ at: 55, weight: 'back' }])).toMatch(/^Sits over the back foot more later on/);
    expect(change([{ at: 78, weight: 'back' }])).toMatch(/^No clear change/);
});

test('with no feet in view Stance is not assessed, and Hands still is', () => {
    const { tab, finding } = bout([], { crop: 'above_knees' });
    expect(tab('stance').reason).toContain('Feet were out of view 100% of the time.');
    expect(finding('hands.lead-down').text).toContain('left (lead) hand');
});

test('from any angle the stance is the true one or unknown', () => {
    const filming = fc.record({
        yawDegrees: fc.integer({ min: 0, max: 359 }),
        elevationDegrees: fc.constantFrom(2, 10, 30),
        seed: fc.nat(1000),
    });
    fc.assert(
        fc.property(fc.constantFrom('orthodox', 'southpaw'), filming, (stance, camera) => {
            const { moments } = bout(
                [{ at: 0, stance }],
                { ...camera, noise: 0.05, swaps: 0.1 },
                6,
            );
            expect(moments.filter((moment) => moment.stance && moment.stance !== stance)).toEqual(
                [],
            );
        }),
        { seed: 4, numRuns: 60 },
    );
});
