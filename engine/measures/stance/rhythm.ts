import { greatest, range, sum } from 'd3-array';

import { nearbyMeans } from '../../tracking/nearby';

const HERTZ = range(1.5, 3.55, 0.1);
/** Slower changes of level, such as a duck or a walk away from the camera, are taken out first. */
const LEVEL_REACH_SEC = 0.45;

export interface Rhythm {
    /** The wave's amplitude. */
    size: number;
    /** The share of all rise and fall that the wave explains. Jitter has little. */
    regularity: number;
}

/** The steady wave, at the pace of a bounce, that best fits a rise and fall sampled unevenly. */
export const findRhythm = (path: readonly { tSec: number; y: number }[]): Rhythm => {
    const levels = nearbyMeans(path, LEVEL_REACH_SEC, ({ y }) => y);
    const swings = path.map(({ y }, index) => y - (levels[index] ?? y));
    const dot = (a: number[], b: number[]) => sum(a, (value, index) => value * b[index]);
    const explained =
        greatest(
            HERTZ.map((hertz) => {
                const [sines, cosines] = [Math.sin, Math.cos].map((wave) =>
                    path.map(({ tSec }) => wave(2 * Math.PI * hertz * tSec)),
                );
                const [ss, cc, sc] = [
                    dot(sines, sines),
                    dot(cosines, cosines),
                    dot(sines, cosines),
                ];
                const [ys, yc] = [dot(swings, sines), dot(swings, cosines)];
                const determinant = ss * cc - sc ** 2;
                // At half the frame rate the two waves are one, and the fit has no answer.
                return determinant < 1
                    ? 0
                    : (cc * ys ** 2 - 2 * sc * ys * yc + ss * yc ** 2) / determinant;
            }),
        ) ?? 0;
    return {
        size: Math.sqrt((2 * explained) / path.length),
        regularity: explained && explained / dot(swings, swings),
    };
};
