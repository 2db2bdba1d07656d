import { groups, max, range } from 'd3-array';

import { distance } from '~/engine/pose/geometry';
import { makeLens } from '~/test/bouts/camera/lens';

import type { Lesson } from '../lesson';
import { makeWander, type Luck } from '../../lib/luck';
import { projectBody, type Truth } from './truth';

/** The target and the opponent on one frame. */
export interface Sample {
    tSec: number;
    pair: Truth[];
}

const FRAME_RATES = [10, 12, 15, 15, 15, 15, 15, 15, 30];
/** Where little moves, the analyser looks only this often. */
const STEP_SEC = 0.2;
const TIPS = ['leftWrist', 'rightWrist', 'leftAnkle', 'rightAnkle'] as const;

const drawLens = ({ between, chance, normal }: Luck, flat = false) => {
    const offSideOn = flat ? 10 * normal() : chance(0.3) ? between(-90, 90) : 25 * normal();
    return makeLens({
        yawDegrees: (chance(0.5) ? 0 : 180) + offSideOn,
        elevationDegrees: between(-4, !flat && chance(0.35) ? 35 : 12),
        distanceMetres: between(3, 9),
    });
};

/** The furthest that a hand or foot goes within a step, in torso lengths. */
const travelIn = (step: Sample[]): number =>
    max(
        step.flatMap(({ pair }) =>
            pair.flatMap(({ joints, torso }, index) =>
                TIPS.map((tip) => distance(joints[tip], step[0].pair[index].joints[tip]) / torso),
            ),
        ),
    ) ?? 0;

/** The frames that the analyser might look at, from any camera: uneven, and with gaps in tracking. */
export const drawSamples = ({ motion, flat }: Lesson, luck: Luck, murk: number): Sample[] => {
    const [lens, frameSec] = [drawLens(luck, flat), 1 / luck.oneOf(FRAME_RATES)];
    const [lostness, thinned] = [makeWander(luck, 0.1, 0.8), luck.chance(0.7)];
    const samples = range(luck.between(0, frameSec), motion.durationSec, frameSec)
        .filter((tSec) => !luck.chance(0.04 * murk) && lostness(tSec) < 2 - 0.6 * murk)
        .map((tSec) => {
            const { target, opponent } = motion.at(tSec);
            return {
                tSec,
                pair: [target, opponent ?? target].map((body) => projectBody(body, lens)),
            };
        });
    return groups(samples, ({ tSec }) => Math.floor(tSec / STEP_SEC)).flatMap(([, step]) =>
        thinned && travelIn(step) < luck.between(0.1, 0.6) ? step.slice(0, 1) : step,
    );
};
