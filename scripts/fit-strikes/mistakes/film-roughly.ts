import { median, range } from 'd3-array';

import { boxAround, clamp } from '~/engine/pose/geometry';
import { mapJoints, type FinePose, type Skeleton } from '~/engine/pose/skeleton';
import { blendPose } from '~/engine/tracking/assemble/blend';
import type { Fighter, FightFrame } from '~/engine/tracking/fight';
import { makeLens } from '~/test/bouts/camera/lens';
import type { Who } from '~/test/bouts/motion';

import type { Lesson } from '../lesson';
import { makeWander, type Luck } from '../luck';
import { imitateModel } from './model';
import { projectBody, type Truth } from './truth';

const EVERYWHERE = { left: -9, top: -9, right: 9, bottom: 9 };
const STEP_SEC = 0.2;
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

const drawLens = ({ between, chance, normal }: Luck, flat = false) =>
    makeLens({
        yawDegrees:
            (chance(0.5) ? 0 : 180) +
            (flat ? 10 * normal() : chance(0.3) ? between(-90, 90) : 25 * normal()),
        elevationDegrees: between(-4, !flat && chance(0.35) ? 35 : 12),
        distanceMetres: between(3, 9),
    });

/** Each fighter's frames, from any camera, at any rate, and with the models' mistakes. */
export const filmRoughly = (
    { motion, flat, murkiest = 1 }: Lesson,
    luck: Luck,
): Record<Who, FightFrame[]> => {
    const { between, chance } = luck;
    const lens = drawLens(luck, flat);
    const [murk, feetOut, alone] = [
        murkiest * (chance(0.22) ? clamp(between(-0.1, 0.5)) : between(0.5, 1.2)),
        chance(0.12),
        chance(0.08),
    ];
    const frameSec = 1 / luck.oneOf([8, 10, 10, 12, 15, 15, 15, 15, 15, 25]);
    const lostness = makeWander(luck, 0.1, 0.8);
    const times = range(between(0, frameSec), motion.durationSec, frameSec).filter(
        (tSec) => !chance(0.04 * murk) && lostness(tSec) < 2 - 0.6 * murk,
    );
    const bodies = times.map((tSec) => {
        const { target, opponent } = motion.at(tSec);
        return [target, opponent ?? target].map((body) => projectBody(body, lens));
    });

    const [targets, opponents] = [0, 1].map((index): Fighter[] => {
        const [coarse, fine] = (['coarse', 'fine'] as const).map((model) =>
            imitateModel(luck, model, murk, feetOut),
        );
        const looked = luck.weighted({ both: 6, coarseOnly: 2, coarseOnSteps: 2 });
        // The same trouble, such as a rope or a passing referee, misleads both models at once.
        const trouble = makeWander(luck, 0.1, 1.2);
        const fighters = bodies.map((pair, at) => {
            const seeing: [Truth, Truth | null, number] = [
                pair[index],
                alone ? null : pair[1 - index],
                Math.exp(0.5 * trouble(times[at])),
            ];
            const joints = coarse(...seeing);
            const found = { joints, score: 0.5, box: boxAround(Object.values(joints)) };
            const hasFine = looked !== 'coarseOnly' && !chance(0.1 * murk);
            const skipped = looked === 'coarseOnSteps' && times[at] % STEP_SEC >= frameSec;
            const hasCoarse = !hasFine || !(skipped || chance(0.12 * murk));
            return blendPose(
                {
                    coarse: hasCoarse ? found : null,
                    fine: hasFine ? toFinePose(fine(...seeing)) : null,
                },
                found,
                EVERYWHERE,
            );
        });
        const torso = (median(fighters, (fighter) => fighter.torso) ?? 0) * between(0.95, 1.15);
        return fighters.map((fighter) => ({ ...fighter, torso }));
    });

    const framesOf = (own: Fighter[], rivals: Fighter[]) => {
        const unseen = makeWander(luck, 0.05, 0.6);
        return times.map((tSec, at): FightFrame => ({
            tSec,
            spanSec: frameSec,
            target: own[at],
            opponent: alone || unseen(tSec) > 2 - murk ? null : rivals[at],
            contact: 'apart',
            identity: 1,
            camera: null,
        }));
    };
    return { target: framesOf(targets, opponents), opponent: framesOf(opponents, targets) };
};
