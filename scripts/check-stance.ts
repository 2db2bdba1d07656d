import { join } from 'node:path';

import { range } from 'd3-array';

import { measureFight } from '~/engine/measures';
import { switchKind } from '~/engine/measures/stance/switches';
import { nearestIndex } from '~/engine/spans';
import { makeShot } from '~/engine/tracking/assemble/shot';
import { filmMotion } from '~/test/bouts/film';
import type { Motion } from '~/test/bouts/motion';

import { stage } from './motion/stage';
import { readTake } from './motion/take';

// Films captured movement from all round, and holds the stance that is read against the 3D truth.

const BOXING = [
    '13_17',
    '13_18',
    '14_02',
    '14_03',
    '17_10',
    '144_13',
    '144_14',
    '144_20',
    '144_21',
];
const MISTAKES = { noise: 0.05, swaps: 0.1, dropouts: 0.03, framesPerSec: 10 };
const ELEVATIONS = { level: 3, raised: 30 };
const YAWS = range(0, 360, 30);
/** With the feet nearer level than this, in metres, there is no stance to be right about. */
const LEAST_LEAD = 0.12;

/** A stance is what the feet keep to for 2 s. */
const trueStance = (motion: Motion, tSec: number) => {
    const leads = range(-1, 1.01, 0.25).map((offSec) => {
        const { leftAnkle, rightAnkle } = motion.at(tSec + offSec).target;
        return leftAnkle[0] - rightAnkle[0];
    });
    if (leads.every((lead) => lead > LEAST_LEAD)) return 'orthodox';
    return leads.every((lead) => lead < -LEAST_LEAD) ? 'southpaw' : null;
};

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run check:stance -- FOLDER (which holds accad/ and cmu/)');

const staged = (file: string, staging = {}) =>
    stage(readTake(join(folder, `${file}.bvh`)), staging);
const boxing = BOXING.map((name) => {
    const motion = staged(`cmu/${name}`);
    const truths = range(0, motion.durationSec, 0.5).map((tSec) => ({
        tSec,
        truth: trueStance(motion, tSec),
    }));
    return { motion, truths: truths.filter(({ truth }) => truth) };
});
const oneSwitch = staged('accad/Male2_D15_SwitchStance', { holdSec: 2 });
const thereAndBack = staged('accad/Male2_D16_SwitchStanceMore', { holdSec: 2 });

const rows = Object.entries(ELEVATIONS).flatMap(([camera, elevationDegrees]) =>
    [0, 30, 60, 90].map((offSide) => {
        const yaws = YAWS.filter((yaw) => Math.min(yaw % 180, 180 - (yaw % 180)) === offSide);
        const watch = (motion: Motion) =>
            yaws.map((yawDegrees) => {
                const fight = filmMotion(motion, {
                    ...MISTAKES,
                    yawDegrees,
                    elevationDegrees,
                    seed: yawDegrees,
                });
                // Tracking repairs what swaps it can, as it does on video.
                const shots = fight.shots.map((shot) => makeShot(shot, shot.frames, false));
                return measureFight({ ...fight, shots }, 'boxing');
            });
        const switchesIn = (motion: Motion) =>
            watch(motion)
                .map(
                    ({ measurements }) =>
                        measurements.filter(({ kind }) => kind === switchKind.name).length,
                )
                .join(' ');
        const cases = boxing.flatMap(({ motion, truths }) =>
            watch(motion).flatMap(({ moments }) =>
                truths.map(({ tSec, truth }) => ({
                    truth,
                    stance: moments[nearestIndex(moments, tSec)].stance,
                })),
            ),
        );
        const share = (holds: (one: (typeof cases)[number]) => boolean) =>
            `${((100 * cases.filter(holds).length) / cases.length).toFixed(1)}%`;
        return {
            camera,
            'off side on': `${offSide}°`,
            right: share(({ truth, stance }) => stance === truth),
            unknown: share(({ stance }) => !stance || stance === 'square'),
            'other stance': share(
                ({ truth, stance }) => !!stance && stance !== 'square' && stance !== truth,
            ),
            'switches in D15': switchesIn(oneSwitch),
            'switches in D16': switchesIn(thereAndBack),
        };
    }),
);
console.table(rows);
