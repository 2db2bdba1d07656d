import fc from 'fast-check';

import { answersFor } from '~/test/bouts/answers';
import { film, filmMotion } from '~/test/bouts/film';
import { perform } from '~/test/bouts/perform';
import { advance, repeat, retreat } from '~/test/bouts/script';

import { findStrikes } from './find-strikes';

const strikesIn = (script, filming = {}, who = 'target') =>
    findStrikes(film(script, { framesPerSec: 15, ...filming }).shots[0], who);

/** The moves in turn, 1.4 s apart. */
const inTurn = (...moves) => ({
    durationSec: 1 + 1.4 * moves.length,
    target: repeat({ from: 1, every: 1.4, count: moves.length }, (at, index) => ({
        at,
        ...moves[index],
    })),
});

const truthOf = (script) =>
    answersFor(script).strikes.map(({ at, side, strike }) => ({
        tSec: expect.closeTo(at, 0.6),
        side,
        family: ['jab', 'cross'].includes(strike) ? 'straight' : strike,
    }));

const EACH_KIND = inTurn(
    ...['jab', 'cross', 'hook', 'uppercut', 'overhand', 'elbow', 'kick', 'knee'].map((strike) => ({
        strike,
    })),
);
const PLAIN = inTurn({ strike: 'jab' }, { strike: 'cross' }, { strike: 'kick' });

test.each([
    ['orthodox', 0],
    ['orthodox', 180],
    ['southpaw', 0],
])('each kind of strike is found and named: %s, seen from %i°', (stance, yawDegrees) => {
    const script = { ...EACH_KIND, target: [{ at: 0, stance }, ...EACH_KIND.target] };
    expect(strikesIn(script, { yawDegrees })).toMatchObject(truthOf(script));
});

test.each([
    { framesPerSec: 10 },
    { framesPerSec: 30 },
    { yawDegrees: 35, elevationDegrees: 25 },
    { noise: 0.05, swaps: 0.05, dropouts: 0.05 },
])('plain strikes are read the same with %j', (filming) => {
    expect(strikesIn(PLAIN, filming)).toMatchObject(truthOf(PLAIN));
});

test('strikes are found with no opponent in view', () => {
    const { durationSec, at } = perform(PLAIN);
    const alone = filmMotion({ durationSec, at: (tSec) => ({ ...at(tSec), opponent: null }) });
    expect(findStrikes(alone.shots[0], 'target')).toMatchObject(truthOf(PLAIN));
    expect(findStrikes(alone.shots[0], 'opponent')).toEqual([]);
});

test('the opponent’s strikes are not the target’s', () => {
    const script = { ...PLAIN, target: [], opponent: PLAIN.target };
    expect(strikesIn(script, {}, 'opponent')).toMatchObject(truthOf(PLAIN));
    expect(strikesIn(script)).toEqual([]);
});

test('a double jab and a cross are three strikes', () => {
    const script = {
        durationSec: 3,
        target: [
            { at: 1, strike: 'jab' },
            { at: 1.4, strike: 'jab' },
            { at: 1.75, strike: 'cross' },
        ],
    };
    expect(strikesIn(script)).toMatchObject(truthOf(script));
});

test('the aim is told from the height of the strike', () => {
    const moves = [
        { strike: 'cross', aim: 'head' },
        { strike: 'cross', aim: 'body' },
        { strike: 'kick', aim: 'legs' },
        { strike: 'kick', aim: 'body' },
    ];
    expect(strikesIn(inTurn(...moves)).map(({ aim }) => aim)).toEqual(moves.map(({ aim }) => aim));
});

test('start and return are timed, and a return that is cut off is unknown', () => {
    const script = inTurn(
        { strike: 'jab' },
        { strike: 'jab', comesBack: 'slow' },
        { strike: 'jab' },
    );
    const [quick, slow, cutOff] = strikesIn({ ...script, durationSec: 3.9 }, { framesPerSec: 30 });
    expect(quick.tSec - quick.startSec).toBeCloseTo(0.14, 1);
    expect(quick.returnSec - quick.tSec).toBeLessThan(0.25);
    expect(slow.returnSec - slow.tSec).toBeGreaterThan(0.45);
    expect(cutOff.returnSec).toBeNull();
});

test.each([
    [
        'a long guard',
        [
            { at: 1, lead: 'long' },
            { at: 3, lead: 'chin' },
        ],
    ],
    [
        'hands that fall and rise',
        [
            { at: 1, lead: 'low', rear: 'low' },
            { at: 2, lead: 'high', rear: 'high' },
        ],
    ],
    [
        'footwork',
        [
            { at: 0, footwork: 'bouncing' },
            retreat(0.5, 0.8, 0.6),
            advance(2, 0.8, 0.6),
            { at: 3, feet: 'crossed' },
        ],
    ],
    [
        'a switch of stance',
        [
            { at: 1, stance: 'southpaw' },
            { at: 2, stance: 'orthodox' },
        ],
    ],
    ['a clinch', [{ at: 1, grapple: 'clinch', sec: 2 }]],
    [
        'a takedown',
        [
            { at: 1, grapple: 'takedown', sec: 2 },
            { at: 2, strike: 'cross' },
        ],
    ],
    ['pulling guard', [{ at: 1, grapple: 'pull_down', sec: 2 }]],
])('%s is no strike', (_, target) => {
    expect(strikesIn({ durationSec: 4.5, target }, { noise: 0.03 })).toEqual([]);
});

test('legs that are out of the picture throw nothing', () => {
    const hidden = [{ joints: ['leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle'] }];
    expect(strikesIn(inTurn({ strike: 'kick' }, { strike: 'jab' }), { hidden })).toMatchObject([
        { family: 'straight' },
    ]);
});

test('however it is filmed, strikes are in order, on a frame, and between their start and return', () => {
    const filming = fc.record({
        framesPerSec: fc.integer({ min: 5, max: 20 }),
        yawDegrees: fc.integer({ min: 0, max: 359 }),
        noise: fc.constantFrom(0.02, 0.08, 0.4),
        dropouts: fc.constantFrom(0, 0.3),
        seed: fc.nat(),
    });
    let checked = 0;
    fc.assert(
        fc.property(filming, (how) => {
            const [shot] = film(PLAIN, how).shots;
            findStrikes(shot, 'target').forEach((strike, index, all) => {
                checked++;
                expect(shot.frames.map(({ tSec }) => tSec)).toContain(strike.tSec);
                expect(strike.tSec).toBeGreaterThanOrEqual(
                    Math.max(strike.startSec, all[index - 1]?.tSec ?? 0),
                );
                expect(strike.returnSec ?? Infinity).toBeGreaterThan(strike.tSec);
                expect(strike.confidence * strike.familyConfidence).toBeGreaterThan(0);
                expect(Math.max(strike.confidence, strike.familyConfidence)).toBeLessThan(1);
            });
        }),
        { seed: 5, numRuns: 20 },
    );
    expect(checked).toBeGreaterThan(20);
});
