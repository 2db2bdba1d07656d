import { pairs, sum } from 'd3-array';

import { sideSchema, type Side } from '~/contract/charts';

import { otherSide } from '../../pose/skeleton';
import { between, nearestIndex } from '../../spans';
import type { LimbKind } from './limbs';
import type { Look } from './looks';
import type { Signals } from './signals';

/** A moment at which a limb is further out than just before and after. Most are no strike. */
export interface Candidate {
    tSec: number;
    look: Look;
    kind: LimbKind;
    side: Side;
}

const LEAST_OUT = { arm: 0.35, leg: 0.6 };
const PEAK_SEC = 0.09;

/** Stretches of time around a candidate, each of which is summed up in one set of numbers. */
const WINDOWS = pairs([-0.8, -0.37, -0.17, -0.02, 0.02, 0.17, 0.37, 0.8]);
const FACING_SEC = 0.8;

export const outOf = ({ look, kind, side }: Omit<Candidate, 'tSec'>): number =>
    look[kind][side].out;

export const listCandidates = (looks: readonly Look[], kind: LimbKind): Candidate[] =>
    looks.flatMap((look) =>
        sideSchema.options.flatMap((side) => {
            const [{ tSec }, { out }] = [look, look[kind][side]];
            const isPeak =
                out >= LEAST_OUT[kind] &&
                between(looks, tSec - PEAK_SEC, tSec + PEAK_SEC).every(
                    (near) => near[kind][side].out <= out,
                );
            return isPeak ? { tSec, look, kind, side } : [];
        }),
    );

/** What a network is told of a candidate, turned so that the fighter faces right. */
export const describe = ({ tSec, kind, side }: Candidate, looks: readonly Look[]): Float32Array => {
    const facing = sum(between(looks, tSec - FACING_SEC, tSec + FACING_SEC), (look) => look.facing);
    const numbers: number[] = [];
    const addMeans = (rows: number[][], sign: number) => {
        for (let column = 0; column < rows[0].length; column++) {
            let total = 0;
            for (const row of rows) total += row[column];
            numbers.push((sign * total) / rows.length);
        }
    };
    const addSignals = (signals: Signals[]) => {
        addMeans(
            signals.map(({ across }) => across),
            facing < 0 ? -1 : 1,
        );
        addMeans(
            signals.map(({ plain }) => plain),
            1,
        );
    };

    for (const [from, to] of WINDOWS) {
        const inside = between(looks, tSec + from, tSec + to);
        const seen =
            inside.length > 0 ? inside : [looks[nearestIndex(looks, tSec + (from + to) / 2)]];
        const outs = seen.map((look) => look[kind][side].out);
        numbers.push(Math.max(...outs), Math.max(...seen.map((look) => look[kind][side].reach)));
        addSignals(seen.map((look) => look[kind][side]));
        addSignals(seen.map((look) => look[kind][otherSide(side)]));
        addSignals(seen.map((look) => look.trunk));
    }
    return new Float32Array(numbers);
};
