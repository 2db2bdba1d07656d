import { scenesOf } from '~/test/bouts/scenes';
import { advance, angleOff, retreat } from '~/test/bouts/script';

import { pressureAnswers } from './answers';

const answersTo = (pressure, target, filming = {}) =>
    scenesOf(
        { durationSec: 4.5, target, ...pressure },
        { elevationDegrees: 15, noise: 0.03, framesPerSec: 15, ...filming },
    )
        .flatMap(pressureAnswers)
        .map(({ value }) => value);

const ADVANCE = { gapMetres: 1.9, opponent: [advance(1.2, 0.75)] };
const ATTACK = {
    gapMetres: 1.2,
    opponent: [
        { at: 1.5, strike: 'jab' },
        { at: 2, strike: 'cross' },
    ],
};

describe.each([
    ['an advance', ADVANCE],
    ['an attack', ATTACK],
])('the first answer to %s', (_, pressure) => {
    it.each([
        ['stays', []],
        ['back', [retreat(1.6)]],
        ['angle', [angleOff(1.7, 'left')]],
        ['counter', [{ at: 2.2, strike: 'cross' }, retreat(2.4)]],
        ['clinch', [{ at: 2.5, grapple: 'clinch', sec: 2 }]],
    ])('may be "%s"', (expected, moves) => {
        expect(answersTo(pressure, moves)).toEqual([expected]);
    });
});

it('counts an advance that ends in an attack once', () => {
    const opponent = [advance(1, 0.75), { at: 2, strike: 'jab' }, { at: 2.5, strike: 'cross' }];
    expect(answersTo({ ...ADVANCE, opponent }, [])).toEqual(['stays']);
});

it('does not take the arms that reach for a clinch for a counter', () => {
    const target = [
        { at: 2.3, strike: 'hook' },
        { at: 2.5, grapple: 'clinch', sec: 2 },
    ];
    expect(answersTo(ADVANCE, target)).toEqual(['clinch']);
});

it('sees no pressure when it is the target who closes the distance', () => {
    expect(answersTo({ gapMetres: 1.9 }, [advance(1, 0.75)])).toEqual([]);
});

it('sees no pressure in an advance that stays far out of range', () => {
    expect(answersTo({ ...ADVANCE, gapMetres: 3.2 }, [])).toEqual([]);
});

it('does not take a pan for an advance', () => {
    expect(answersTo({}, [], { pan: (tSec) => 0.4 * Math.sin(tSec) })).toEqual([]);
});

it('does not say "stays" when a cut hides the answer', () => {
    expect(
        answersTo({ ...ADVANCE, opponent: [advance(1.2, 0.75, 0.6)] }, [], { cuts: [1.95] }),
    ).toEqual([]);
});
