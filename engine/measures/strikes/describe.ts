import { extent, pairs, sum } from 'd3-array';

import { otherSide } from '../../pose/skeleton';
import { between, nearestIndex } from '../../spans';
import type { Candidate } from './candidates';
import type { Look } from './looks';
import { offset, type Signals } from './signals';

/** Stretches of time around a candidate, each of which is summed up in one set of numbers. */
const WINDOWS = pairs([-0.8, -0.37, -0.17, -0.02, 0.02, 0.17, 0.37, 0.8]);
const FACING_SEC = 0.8;
const TURN_SEC = 0.25;

const addMeans = (numbers: number[], signals: Signals[], part: keyof Signals, sign: number) => {
    for (let column = 0; column < signals[0][part].length; column++) {
        let total = 0;
        for (const signal of signals) total += signal[part][column];
        numbers.push((sign * total) / signals.length);
    }
};

/** How far the shoulders turn, as the change in their spread on the picture. */
const turnOf = (looks: Look[]): number => {
    const [least = 0, most = 0] = extent(
        looks,
        ({ fighter: { joints, torso } }) =>
            offset(joints.leftShoulder, joints.rightShoulder, torso).x,
    );
    return most - least;
};

/**
 * What the networks are told of a candidate, mirrored so that the fighter faces right. After a change
 * to these numbers or to the signals behind them, the networks must be fitted again.
 */
export const describeCandidate = (
    { tSec, kind, side, rise }: Candidate,
    looks: readonly Look[],
): Float32Array => {
    const within = (from: number, to: number) => between(looks, tSec + from, tSec + to);
    const forward = sum(within(-FACING_SEC, FACING_SEC), ({ facing }) => facing) < 0 ? -1 : 1;
    const turn = turnOf(within(-TURN_SEC, TURN_SEC));
    const numbers: number[] = [];
    for (const [from, to] of WINDOWS) {
        const seen = within(from, to);
        if (seen.length === 0) seen.push(looks[nearestIndex(looks, tSec + (from + to) / 2)]);
        const own = seen.map((look) => look[kind][side]);
        // Rise and turn say the most, and told in every window they can count for more.
        numbers.push(
            rise,
            turn,
            Math.max(...own.map(({ out }) => out)),
            Math.max(...own.map(({ reach }) => reach)),
        );
        for (const signals of [
            own,
            seen.map((look) => look[kind][otherSide(side)]),
            seen.map(({ trunk }) => trunk),
        ]) {
            addMeans(numbers, signals, 'across', forward);
            addMeans(numbers, signals, 'plain', 1);
        }
    }
    return new Float32Array(numbers);
};
