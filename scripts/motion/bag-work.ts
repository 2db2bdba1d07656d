import { basename } from 'node:path';

import { mean, median } from 'd3-array';

import { FEET, LANDMARKS } from '~/analyser/models/look-closely';
import { mapJoints } from '~/engine/pose/skeleton';
import { TORSO_METRES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';
import { add, scale, UP, type Vector } from '~/test/bouts/vector';

import { hipsOf, mapBody, neckOf } from './body';
import { readTable } from './table';
import { makeTake, type Take } from './take';

export const BAG_FRAMES_PER_SEC = 30;
const ASPECT_RATIO = 16 / 9;
/** BlazePose overstates depth by about this much. */
const DEPTH_OVERSTATED = 3;
const ANKLE_METRES = 0.08;

const toBody = (row: string[]): Body => {
    const point = (landmark: number): Vector => {
        const [x, y, z] = row.slice(1 + landmark * 4, 4 + landmark * 4).map(Number);
        return [x * ASPECT_RATIO, -y, (-z * ASPECT_RATIO) / DEPTH_OVERSTATED];
    };
    return {
        ...mapJoints((_, index) => point(LANDMARKS[index])),
        leftHeel: point(FEET.leftHeel),
        rightHeel: point(FEET.rightHeel),
        leftToe: point(FEET.leftToe),
        rightToe: point(FEET.rightToe),
    };
};

/** Reads BlazePose's landmarks of someone at a heavy bag, which hangs to their left or right. */
export const readBagWork = (path: string): Take => {
    const seen = readTable(path).map(toBody);
    const metres = TORSO_METRES / (median(seen, (body) => neckOf(body)[1] - hipsOf(body)[1]) ?? 1);
    const floor = median(seen, (body) => Math.min(body.leftAnkle[1], body.rightAnkle[1])) ?? 0;
    const looking = mean(
        seen,
        ({ nose, leftEar, rightEar }) => 2 * nose[0] - leftEar[0] - rightEar[0],
    );
    const bodies = seen.map((body) =>
        mapBody(body, (place) => add(scale(place, metres), UP, ANKLE_METRES - floor * metres)),
    );
    return makeTake(basename(path, '.csv'), BAG_FRAMES_PER_SEC, bodies, [
        [Math.sign(looking ?? 1), 0, 0],
    ]);
};
