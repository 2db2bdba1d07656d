import { greatest, leastIndex, min, range } from 'd3-array';

import { BIN_SCALE, PART_BINS } from '../pixels/look';

export type Look = ArrayLike<number>;

/** Head, chest, shorts, sleeves, gloves, shins, shoes: larger parts are read more surely. */
const PART_WEIGHTS = [1, 1.5, 1.5, 0.8, 0.5, 0.7, 0.4];
/** The distance of two looks that have no part in common. */
export const UNKNOWN_DISTANCE = 0.16;
const UNKNOWN_WEIGHT = 0.5;
const SORTING_ROUNDS = 3;

/** 0 for equal looks and 1 for looks with no colour in common, over the parts that both show. */
export const lookDistance = (a: Look, b: Look): number => {
    let [total, weights] = [UNKNOWN_DISTANCE * UNKNOWN_WEIGHT, UNKNOWN_WEIGHT];
    for (let part = 0; part < PART_WEIGHTS.length; part++) {
        let apart = 0;
        let inA = 0;
        let inB = 0;
        for (let bin = part * PART_BINS, end = bin + PART_BINS; bin < end; bin++) {
            apart += (a[bin] - b[bin]) ** 2;
            inA += a[bin];
            inB += b[bin];
        }
        if (!(inA > 0 && inB > 0)) continue;
        total += (PART_WEIGHTS[part] * apart) / (4 * BIN_SCALE ** 2);
        weights += PART_WEIGHTS[part];
    }
    return total / weights;
};

export const nearestDistance = (look: Look, known: readonly Look[]): number =>
    min(known, (other) => lookDistance(look, other)) ?? Infinity;

const meanLook = (looks: readonly Look[]): Look => {
    const mean = new Uint8Array(PART_WEIGHTS.length * PART_BINS);
    for (let start = 0; start < mean.length; start += PART_BINS) {
        const bins = range(start, start + PART_BINS);
        const showing = looks.filter((look) => bins.some((bin) => look[bin] > 0));
        for (const bin of bins) {
            const total = showing.reduce((sum, look) => sum + look[bin], 0);
            mean[bin] = Math.round(total / Math.max(1, showing.length));
        }
    }
    return mean;
};

/** A few looks that stand for many: a fighter from the front and the back, or by each camera. */
export const typicalLooks = (looks: readonly Look[], most: number): Look[] => {
    if (looks.length === 0) return [];
    let typical = [meanLook(looks)];
    while (typical.length < Math.min(most, looks.length / 8)) {
        const known = typical;
        typical = [...known, greatest(looks, (look) => nearestDistance(look, known)) ?? known[0]];
    }
    for (let round = 0; round < SORTING_ROUNDS; round++) {
        const kinds = typical.map((): Look[] => []);
        for (const look of looks) {
            kinds[leastIndex(typical.map((kind) => lookDistance(look, kind))) ?? 0].push(look);
        }
        typical = kinds.filter((kind) => kind.length >= looks.length / most / 4).map(meanLook);
    }
    return typical;
};
