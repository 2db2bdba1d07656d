import { median } from 'd3-array';

import { boxAround, clamp } from '~/engine/pose/geometry';
import { mapJoints, type FinePose, type Skeleton } from '~/engine/pose/skeleton';
import { blendPose } from '~/engine/tracking/assemble/blend';
import type { Fighter, FightFrame } from '~/engine/tracking/fight';
import type { Who } from '~/test/bouts/motion';

import type { Lesson } from '../lesson';
import { makeWander, type Luck } from '../../lib/luck';
import { imitateModel } from './model';
import { drawSamples, type Sample } from './sample';

interface Conditions {
    /** How hard the picture is to read: 0 for a clear one, and about 1 for a real bout. */
    murk: number;
    feetOut: boolean;
    alone: boolean;
}

const EVERYWHERE = { left: -9, top: -9, right: 9, bottom: 9 };
const NO_DEPTH = mapJoints(() => ({ x: 0, y: 0, z: 0 }));

// Strikes are read from neither feet nor depth, so those are not imitated.
const toFinePose = (joints: Skeleton): FinePose => ({
    score: 1,
    joints,
    world: NO_DEPTH,
    feet: {
        leftHeel: joints.leftAnkle,
        leftToe: joints.leftAnkle,
        rightHeel: joints.rightAnkle,
        rightToe: joints.rightAnkle,
    },
});

/** One of the pair on each sample, as the two models and their blend would have them. */
const seeFighter = (
    samples: Sample[],
    index: number,
    luck: Luck,
    { murk, feetOut, alone }: Conditions,
): Fighter[] => {
    const { between, chance } = luck;
    const [coarse, fine] = (['coarse', 'fine'] as const).map((model) =>
        imitateModel(luck, model, murk, feetOut),
    );
    const closeLookShare = chance(0.2) ? 0 : 1 - between(0, 0.25) * murk;
    // The same trouble, such as a rope or a passing referee, misleads both models at once.
    const troubleAt = makeWander(luck, 0.1, 1.2);
    const fighters = samples.map(({ tSec, pair }) => {
        const seeing = [
            pair[index],
            alone ? null : pair[1 - index],
            Math.exp(0.5 * troubleAt(tSec)),
        ] as const;
        const joints = coarse(...seeing);
        const found = { joints, score: 0.5, box: boxAround(Object.values(joints)) };
        const closely = chance(closeLookShare) ? toFinePose(fine(...seeing)) : null;
        const overlooked = closely && chance(0.12 * murk);
        return blendPose({ coarse: overlooked ? null : found, fine: closely }, found, EVERYWHERE);
    });
    const torso = (median(fighters, (fighter) => fighter.torso) ?? 0) * between(0.95, 1.15);
    return fighters.map((fighter) => ({ ...fighter, torso }));
};

/** The frames of a lesson with each fighter in turn as the target, and with the models' mistakes. */
export const filmRoughly = (lesson: Lesson, luck: Luck): Record<Who, FightFrame[]> => {
    const { between, chance } = luck;
    const murk =
        (lesson.murkiest ?? 1) * (chance(0.22) ? clamp(between(-0.1, 0.5)) : between(0.5, 1.2));
    const conditions = { murk, feetOut: chance(0.08), alone: chance(0.08) };
    const samples = drawSamples(lesson, luck, murk);
    const [targets, opponents] = [0, 1].map((index) =>
        seeFighter(samples, index, luck, conditions),
    );

    const framesOf = (own: Fighter[], rivals: Fighter[]): FightFrame[] => {
        const unseen = makeWander(luck, 0.05, 0.6);
        return samples.map(({ tSec }, at) => ({
            tSec,
            spanSec: (samples[at + 1]?.tSec ?? tSec) - tSec,
            target: own[at],
            opponent: conditions.alone || unseen(tSec) > 2 - murk ? null : rivals[at],
            contact: 'apart',
            identity: 1,
            camera: null,
        }));
    };
    return { target: framesOf(targets, opponents), opponent: framesOf(opponents, targets) };
};
