import fc from 'fast-check';

import { disciplineSchema } from '~/contract/disciplines';
import { measurementSchema } from '~/contract/measurement';
import { reportSchema } from '~/contract/report';
import { scout } from '~/test/bouts/scout';
import { repeat } from '~/test/bouts/script';

import { nearestIndex } from '../spans';
import { buildReport } from '.';
import { chooseKeyFrameTimes } from './key-frames';

const STANDING = ['stance', 'hands', 'punches', 'movement', 'pressure'];
const THROWN = ['jab', 'kick', 'cross', 'knee', 'jab', 'elbow'];

const EVERYTHING = {
    durationSec: 32,
    target: repeat({ from: 2, every: 1.6, count: 18 }, (at, index) => ({
        at,
        strike: THROWN[index % THROWN.length],
    })),
};

test.each([
    ['boxing', STANDING, []],
    ['kickboxing', STANDING, ['kick', 'knee']],
    ['k1', STANDING, ['kick', 'knee']],
    ['muay_thai', [...STANDING, 'clinch_ground'], ['elbow', 'kick', 'knee']],
    ['mma', [...STANDING, 'clinch_ground'], ['elbow', 'kick', 'knee']],
    ['bjj', ['clinch_ground', ...STANDING], null],
    ['grappling', ['clinch_ground', ...STANDING], null],
])('%s has its own tabs and counts its own strikes', (discipline, tabs, besidesPunches) => {
    const { report } = scout(EVERYTHING, { discipline, framesPerSec: 15 });
    const counts = {};
    for (const { type, count } of report.punchStats) {
        if (count > 0) counts[type] = (counts[type] ?? 0) + count;
    }
    expect(report.tabs.map(({ aspect }) => aspect)).toEqual(tabs);
    expect(report.tabs.find(({ aspect }) => aspect === 'punches').state).toBe(
        besidesPunches ? 'assessed' : 'not_applicable',
    );
    expect(counts).toEqual(
        besidesPunches
            ? { jab: 6, cross: 3, ...Object.fromEntries(besidesPunches.map((type) => [type, 3])) }
            : {},
    );
});

test('of a fighter who does nothing unusual, only the stance may lead the report', () => {
    const { report } = scout({ durationSec: 32, target: [] }, { framesPerSec: 10 });
    const leading = report.findings.filter(({ importance }) => importance > 0);
    expect(leading.map(({ id }) => id)).toEqual(['stance.main']);
});

const at = fc.integer({ min: 10, max: 350 }).map((tenths) => tenths / 10);
const move = fc.oneof(
    fc.record({
        at,
        strike: fc.constantFrom(...THROWN, 'hook'),
        otherHand: fc.constantFrom('dropped', undefined),
    }),
    fc.record({
        at,
        lead: fc.constantFrom('high', 'low'),
        stance: fc.constantFrom('orthodox', 'southpaw'),
    }),
    fc.record({
        at,
        go: fc.constantFrom('back', 'left', 'right'),
        metres: fc.constant(0.5),
        sec: fc.constant(0.8),
    }),
);
const filming = fc.record({
    discipline: fc.constantFrom(...disciplineSchema.options),
    framesPerSec: fc.constantFrom(5, 10),
    yawDegrees: fc.integer({ min: 0, max: 359 }),
    noise: fc.constantFrom(0.02, 0.06, 0.3),
    dropouts: fc.constantFrom(0, 0.1, 0.5),
    cuts: fc.subarray([6, 13, 21]),
    hidden: fc
        .subarray(['nose', 'leftWrist', 'rightWrist', 'leftAnkle', 'rightHip'], { maxLength: 2 })
        .map((joints) => [{ joints }]),
});

const expectSound = (report) => {
    expect(reportSchema.parse(report)).toEqual(report);
    expect(JSON.stringify(report)).not.toMatch(/NaN|Infinity|undefined/);
    expect(new Set(report.findings.map(({ id }) => id)).size).toBe(report.findings.length);
};

test('whatever is filmed, a claim points at tracked moments and the rest shows no number', () => {
    fc.assert(
        fc.property(
            fc.array(move, { minLength: 15, maxLength: 25 }),
            filming,
            (target, options) => {
                const { report, measurements, moments } = scout(
                    { durationSec: 38, target },
                    options,
                );
                expect(() => measurementSchema.array().parse(measurements)).not.toThrow();
                expectSound(report);
                expect(Object.values(report.viewSec).reduce((a, b) => a + b)).toBeCloseTo(38, 1);
                expect(chooseKeyFrameTimes(report).length).toBeLessThanOrEqual(12);

                const tracked = moments.filter(({ box }) => box);
                for (const { reliability, text, timestamps, figures } of report.findings) {
                    if (reliability === 'not_assessed') {
                        expect([text, timestamps, figures]).toEqual(['Not assessed.', [], []]);
                        continue;
                    }
                    expect(timestamps).not.toEqual([]);
                    for (const tSec of timestamps) {
                        expect(
                            Math.abs(tracked[nearestIndex(tracked, tSec)].tSec - tSec),
                        ).toBeLessThanOrEqual(0.2);
                    }
                }
            },
        ),
        { seed: 7, numRuns: 20 },
    );
});

test('Measurements with rows missing or altered still give a well-formed report', () => {
    const { measurements } = scout(EVERYTHING, { discipline: 'mma', framesPerSec: 10 });
    const bout = { discipline: 'mma', stretch: { startSec: 0, endSec: 32 }, rounds: null };
    const kinds = [...new Set(measurements.map(({ kind }) => kind))];
    const change = fc.constantFrom(
        { value: 0 },
        { value: 1e308 },
        { value: 'unheard_of' },
        { detail: {} },
        { confidence: 0 },
        { kind: 'gone' },
    );
    fc.assert(
        fc.property(fc.subarray(kinds, { maxLength: 3 }), change, (altered, changed) =>
            expectSound(
                buildReport(
                    measurements.map((row) =>
                        altered.includes(row.kind) ? { ...row, ...changed } : row,
                    ),
                    bout,
                ),
            ),
        ),
        { seed: 7, numRuns: 100 },
    );
});
