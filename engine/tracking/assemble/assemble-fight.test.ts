import { pairs } from 'd3-array';
import fc from 'fast-check';

import { KITS, stage, standAt, WHOLE_STAGE } from '~/test/pose/stage';

import { analysedSpans } from '../../phases';
import { JOINT_NAMES, mapJoints } from '../../pose/skeleton';
import { secondsWithin } from '../../spans';
import { assembleFight, followFighters, planRefinement, summariseScan } from '..';
import { blendPose } from './blend';
import { LEGS, swapSides } from './sides';

const SEEDED = { seed: 3, numRuns: 30 };

const finePose = ({ joints }, visibility = 0.95) => ({
    score: 1,
    joints: mapJoints((name) => ({ ...joints[name], score: visibility })),
    world: mapJoints((name) => ({ x: joints[name].x, y: joints[name].y, z: 0 })),
    feet: {
        leftHeel: joints.leftAnkle,
        leftToe: joints.leftAnkle,
        rightHeel: joints.rightAnkle,
        rightToe: joints.rightAnkle,
    },
});

const assemble = ({ away = [], cuts = [], spoil = (seen) => seen, ...changes } = {}) => {
    const isAway = (t) => away.some(({ startSec, endSec }) => t >= startSec && t < endSec);
    const actors = [
        { kit: KITS.red, at: (t) => (isAway(t) ? null : { x: 0.7 }) },
        { kit: KITS.blue, at: () => ({ x: 1.1 }) },
    ];
    const { scans, ...staged } = stage(actors, { cuts });
    const setup = { ...staged.setup, ...changes };
    const following = followFighters(scans.map(summariseScan), setup);
    const plans = scans.map((scan) => planRefinement(scan, following));
    const details = plans.map(({ steps }) => ({
        frames: steps
            .filter(({ target }) => target?.score)
            .flatMap(({ tSec, target }) =>
                [tSec, tSec + 0.1].map((at) => ({
                    tSec: at,
                    target: spoil(
                        { coarse: target, fine: finePose(target), arms: target.joints },
                        at,
                    ),
                    opponent: null,
                })),
            ),
    }));
    const fight = assembleFight(setup.stretch, plans, details, following, setup);
    return { fight, setup, frames: fight.shots.flatMap((shot) => shot.frames) };
};

const time = fc.integer({ min: 0, max: 1200 }).map((ticks) => ticks / 100);
const span = fc
    .uniqueArray(time, { minLength: 2, maxLength: 2 })
    .map((ends) => ({ startSec: Math.min(...ends), endSec: Math.max(...ends) }));
const scene = fc.record({
    stretch: span,
    away: fc.array(span, { maxLength: 2 }),
    cuts: fc.array(fc.integer({ min: 1, max: 11 }), { maxLength: 3 }),
    corrections: fc.array(
        span.map((part) => ({ kind: 'leave_out', ...part })),
        { maxLength: 2 },
    ),
});
const spanOf = ({ tSec, spanSec }) => ({ startSec: tSec, endSec: tSec + spanSec });

it('covers the span exactly once with frames and gaps', () => {
    fc.assert(
        fc.property(scene, (options) => {
            const { fight, frames } = assemble(options);
            const pieces = [...frames.map(spanOf), ...fight.gaps].sort(
                (a, b) => a.startSec - b.startSec,
            );
            const seams = pairs([
                { endSec: fight.startSec },
                ...pieces,
                { startSec: fight.endSec },
            ]);
            expect(seams.filter(([a, b]) => Math.abs(a.endSec - b.startSec) > 1e-5)).toEqual([]);
        }),
        SEEDED,
    );
});

it('takes no frame from an excluded stretch, and lets none reach over a cut', () => {
    fc.assert(
        fc.property(scene, (options) => {
            const { fight, frames, setup } = assemble(options);
            const strays = frames.filter(
                (frame) =>
                    secondsWithin(analysedSpans(setup), spanOf(frame)) < frame.spanSec - 1e-6 ||
                    fight.cuts.some((cut) => cut > frame.tSec && cut < spanOf(frame).endSec - 1e-6),
            );
            expect(strays).toEqual([]);
        }),
        SEEDED,
    );
});

it('lets no NaN or missing joint through', () => {
    const isFinite = (value) =>
        typeof value === 'number'
            ? Number.isFinite(value)
            : value !== undefined &&
              (typeof value !== 'object' || Object.values(value ?? {}).every(isFinite));
    const bad = fc.constantFrom(
        undefined,
        { x: NaN, y: 0, score: 1 },
        { x: 1, y: Infinity, score: 1 },
        { x: 1, y: 0.5, score: NaN },
        { x: null, y: 0.5, score: 1 },
    );
    fc.assert(
        fc.property(
            fc.subarray(['coarse', 'fine'], { minLength: 1 }),
            fc.constantFrom(...JOINT_NAMES),
            bad,
            (models, name, joint) => {
                const spoil = (seen, tSec) => {
                    for (const model of tSec === 1.2 ? models : []) {
                        seen[model] = {
                            ...seen[model],
                            joints: { ...seen[model].joints, [name]: joint },
                        };
                    }
                    return seen;
                };
                const { fight, frames } = assemble({ spoil, stretch: { startSec: 0, endSec: 2 } });
                expect(isFinite(fight)).toBe(true);
                expect(models.map((model) => frames[12].target[model])).toEqual(
                    models.map(() => null),
                );
            },
        ),
        SEEDED,
    );
});

it('repairs legs that swap for a moment, and swaps every side of a mirrored video', () => {
    const spoil = (seen, tSec) => {
        const coarse = { ...seen.coarse, joints: swapSides(seen.coarse.joints, LEGS) };
        return tSec > 5 && tSec < 5.8 ? { ...seen, coarse, fine: finePose(coarse) } : seen;
    };
    const leftLeads = ({ frames }) =>
        new Set(
            frames
                .flatMap(({ target }) => [
                    target.joints,
                    target.coarse,
                    target.fine.joints,
                    target.arms,
                ])
                .map(({ leftAnkle, rightAnkle }) => leftAnkle.x > rightAnkle.x),
        );
    expect(leftLeads(assemble({ spoil }))).toEqual(new Set([true]));
    expect(leftLeads(assemble({ spoil, mirrored: true }))).toEqual(new Set([false]));
});

describe('a blended joint', () => {
    const ankleScore = (coarse, fine) =>
        blendPose({ coarse, fine }, coarse, WHOLE_STAGE).joints.leftAnkle.score;
    const [whole, cropped] = [standAt({ x: 1 }), standAt({ x: 1, floor: 1.2 })];

    it('is surer when both models agree than from one alone', () => {
        expect(ankleScore(whole, finePose(whole))).toBeGreaterThan(ankleScore(whole, null));
    });

    it('is unseen outside the picture, or when the close look finds it covered', () => {
        expect(ankleScore(cropped, finePose(cropped))).toBe(0);
        expect(ankleScore(whole, finePose(whole, 0.05))).toBeLessThan(0.5);
    });

    it('is unseen where a model folded a cut-off leg into the picture', () => {
        const leftAnkle = { x: 1, y: 0.97, score: 0.5 };
        expect(ankleScore({ ...cropped, joints: { ...cropped.joints, leftAnkle } }, null)).toBe(0);
    });

    it('takes nothing from a close look that landed on someone else', () => {
        expect(
            blendPose({ coarse: whole, fine: finePose(standAt({ x: 1.2 })) }, whole, WHOLE_STAGE)
                .fine,
        ).toBeNull();
    });
});
