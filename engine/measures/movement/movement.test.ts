import { readSteps } from './travel';
import { retreatKind } from './retreats';
import { moveKind } from './moves';
import fc from 'fast-check';

import { measurementSchema } from '~/contract/measurement';
import { scenesOf } from '~/test/bouts/scenes';
import { advance, angleOff, circle, retreat } from '~/test/bouts/script';

import { MOVEMENT_MEASURES } from '.';
import { afterStriking } from './after-striking';

const CAMERA = { elevationDegrees: 15, noise: 0.04, framesPerSec: 10 };

const measure = (scenes) =>
    scenes.flatMap((scene) => MOVEMENT_MEASURES.flatMap((each) => each(scene)));
const valuesIn = (scenes, { name }) =>
    measure(scenes)
        .filter(({ kind }) => kind === name)
        .map(({ value }) => value);
const filmed = (target, filming = {}, opponent = []) =>
    scenesOf({ durationSec: 4, target, opponent }, { ...CAMERA, ...filming });

const TRAVELS = {
    forward: advance(1, 0.55),
    back: retreat(1),
    left: circle(1, 'left'),
    right: circle(1, 'right'),
};

describe('moves', () => {
    it.each(Object.entries(TRAVELS))('tells %s from either side of the ring', (direction, move) => {
        for (const yawDegrees of [0, 180]) {
            expect(
                valuesIn(filmed([{ at: 0, footwork: 'planted' }, move], { yawDegrees }), moveKind),
            ).toEqual([direction]);
        }
    });

    it.each(['planted', 'stepping', 'bouncing'])(
        'finds none in a fighter who is %s on the spot',
        (footwork) => {
            expect(valuesIn(filmed([{ at: 0, footwork }]), moveKind)).toEqual([]);
        },
    );

    it('does not give the opponent’s moves to the target', () => {
        expect(valuesIn(filmed([], {}, [retreat(0.5), circle(2, 'left')]), moveKind)).toEqual([]);
    });

    it('finds none in a still fighter, however the camera pans and zooms', () => {
        const amount = (most) =>
            fc.integer({ min: -100, max: 100 }).map((step) => (most * step) / 100);
        fc.assert(
            fc.property(amount(0.5), amount(0.2), fc.nat(), (pan, zoom, seed) => {
                const scenes = filmed([{ at: 0, footwork: 'planted' }], {
                    seed,
                    pan: (tSec) => pan * Math.sin(2 * tSec),
                    zoom: (tSec) => 0.9 + zoom * Math.sin(tSec),
                });
                expect(measure(scenes)).toEqual([]);
            }),
            { seed: 1, numRuns: 12 },
        );
    });

    it('finds a retreat that the camera follows', () => {
        const pan = (tSec) => -0.375 * Math.min(1, Math.max(0, tSec - 1));
        expect(valuesIn(filmed([retreat(1)], { pan }), moveKind)).toEqual(['back']);
    });

    it.each([
        ['the camera’s own motion is unknown', { plainBackground: true }],
        ['the feet are out of the picture', { crop: 'above_knees' }],
        ['one fighter is behind the other', { yawDegrees: 90 }],
    ])('claims nothing when %s', (_, filming) => {
        expect(measure(filmed([retreat(1, 0.6)], filming))).toEqual([]);
    });

    it('swaps left and right in a mirrored video', () => {
        const scenes = filmed([TRAVELS.left]);
        const mirrored = scenes.map((scene) => ({
            ...scene,
            steps: readSteps({ ...scene, mirrored: true }),
        }));
        expect(valuesIn(mirrored, moveKind)).toEqual(['right']);
    });

    it('never gives the opposite direction, from any angle and with frames missing', () => {
        const opposites = { forward: 'back', back: 'forward', left: 'right', right: 'left' };
        const filmings = fc.record({
            seed: fc.nat(),
            yawDegrees: fc.integer({ min: 0, max: 359 }),
            elevationDegrees: fc.integer({ min: 0, max: 35 }),
            framesPerSec: fc.constantFrom(5, 15),
            dropouts: fc.constantFrom(0, 0.15),
            swaps: fc.constantFrom(0, 0.2),
        });
        fc.assert(
            fc.property(
                fc.constantFrom(...Object.keys(TRAVELS)),
                filmings,
                (direction, filming) => {
                    const rows = measure(filmed([TRAVELS[direction]], filming)).map((row) =>
                        measurementSchema.parse(row),
                    );
                    expect(rows.map(({ value }) => value)).not.toContain(opposites[direction]);
                },
            ),
            { seed: 2, numRuns: 30 },
        );
    });
});

describe('retreats', () => {
    it.each([
        ['straight back', [retreat(1, 1)], ['straight']],
        ['curving left', [retreat(1, 1), angleOff(1.5, 'left')], ['left']],
        ['curving right', [retreat(1, 1), angleOff(1.5, 'right')], ['right']],
        ['a single step', [retreat(1, 0.5)], []],
    ])('reads %s', (_, moves, expected) => {
        expect(valuesIn(filmed(moves, { elevationDegrees: 22 }), retreatKind)).toEqual(expected);
    });

    it('keeps a straight line straight when it runs across the ring at an angle', () => {
        expect(
            valuesIn(
                filmed([retreat(1, 1.1)], { yawDegrees: 35, elevationDegrees: 35 }),
                retreatKind,
            ),
        ).toEqual(['straight']);
    });
});

describe('after striking', () => {
    it.each([
        ['stays', []],
        ['back', [retreat(2.2)]],
        ['angle', [angleOff(2.2, 'right')]],
        ['follows', [advance(2.2, 0.65, 0.7)]],
        ['clinch', [{ at: 2.8, grapple: 'clinch', sec: 1.2 }]],
    ])('reads "%s" once after a combination', (expected, moves) => {
        const target = [{ at: 1.5, strike: 'jab' }, { at: 2, strike: 'cross' }, ...moves];
        const scenes = scenesOf(
            { durationSec: 4, gapMetres: 1.3, target },
            { ...CAMERA, framesPerSec: 15 },
        );
        expect(scenes.flatMap(afterStriking)).toMatchObject([
            { value: expected, tSec: expect.closeTo(2, 0) },
        ]);
    });
});
