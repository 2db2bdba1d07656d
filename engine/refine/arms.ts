import { mean, median } from 'd3-array';

import { sideSchema } from '~/contract/charts';

import { clamp, distance } from '../pose/geometry';
import type { Picture, PoseModels } from '../pose/models';
import { mapJoints, shoulderCentre, torsoLength, type Skeleton } from '../pose/skeleton';
import { between } from '../spans';
import type { DetailFrame } from './detail';
import type { Visit } from './schedule';

/** The upper body with an arm stretched out either way, in torso lengths. */
const SQUARE = { side: 2.8, belowShoulders: 0.35 };
const SAME_SHOULDERS_TORSOS = 0.45;
const STEADY_TORSO_SEC = 0.5;

/** In real bouts this gives 0.7 peaks a second, and one within 0.1 s of nine punches in ten. */
const LEAST_REACH = 0.4;
const PEAK_SEC = 0.1;

/** A square of a picture, small enough to keep until the end of the chunk. */
export interface CutOut {
    frame: DetailFrame;
    picture: Picture;
    /** Where it lay, in picture heights. */
    left: number;
    top: number;
    side: number;
}

const posesOf = ({ target }: DetailFrame): Skeleton[] =>
    [target.fine, target.coarse].flatMap((pose) => pose?.joints ?? []);

export const cutOutArms = (
    frame: DetailFrame,
    { data, width, height }: Picture,
    visits: Visit[],
): CutOut => {
    const [pose] = posesOf(frame);
    const near = between(visits, frame.tSec - STEADY_TORSO_SEC, frame.tSec + STEADY_TORSO_SEC);
    const torso = clamp(median(near, ({ target }) => torsoLength(target.joints)) ?? 0);
    const neck = shoulderCentre(pose);
    const side = Math.max(1, Math.round(SQUARE.side * torso * height));
    const left = Math.round(neck.x * height - side / 2);
    const top = Math.round((neck.y + SQUARE.belowShoulders * torso) * height - side / 2);

    const picture = { width: side, height: side, data: new Uint8ClampedArray(4 * side ** 2) };
    const [from, to] = [Math.max(0, left), Math.min(width, left + side)];
    for (let row = Math.max(0, top); from < to && row < Math.min(height, top + side); row++) {
        const pixels = data.subarray(4 * (row * width + from), 4 * (row * width + to));
        picture.data.set(pixels, 4 * ((row - top) * side + from - left));
    }
    return { frame, picture, left: left / height, top: top / height, side: side / height };
};

/** How far an elbow is raised and its wrist out: about 0 in a guard, over 1 for a straight arm. */
const reachOf = (pose: Skeleton): number =>
    Math.max(
        ...sideSchema.options.map((side) => {
            const hang = pose[`${side}Elbow`].y - pose[`${side}Shoulder`].y;
            const out = Math.abs(pose[`${side}Wrist`].x - shoulderCentre(pose).x);
            return 0.3 + (0.6 * out - hang) / torsoLength(pose);
        }),
    );

const reachOn = (frame: DetailFrame): number => mean(posesOf(frame), reachOf) ?? 0;

export const hasArmOut = (frame: DetailFrame): boolean => reachOn(frame) >= LEAST_REACH;

/** Whether the target's arm is further out than just before and after, as at the end of a punch. */
export const isArmPeak = (frame: DetailFrame, frames: DetailFrame[]): boolean =>
    between(frames, frame.tSec - PEAK_SEC, frame.tSec + PEAK_SEC).every(
        (near) => reachOn(near) <= reachOn(frame),
    );

/** `null` when the model took someone else's shoulders. */
export const lookAtArms = async (cutOut: CutOut, models: PoseModels): Promise<Skeleton | null> => {
    const { frame, picture, left, top, side } = cutOut;
    const found = await models.readArms(picture);
    const arms = mapJoints((name) => {
        const { x, y, score } = found[name];
        return { x: left + x * side, y: top + y * side, score };
    });
    const gap = distance(shoulderCentre(arms), shoulderCentre(posesOf(frame)[0]));
    return gap <= (SAME_SHOULDERS_TORSOS * side) / SQUARE.side ? arms : null;
};
