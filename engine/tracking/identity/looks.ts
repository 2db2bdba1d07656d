import { greatest, minIndex } from 'd3-array';

import { BIN_SCALE, PART_BINS } from '../pixels/look';

export type Look = Uint8Array;

/** Head, chest, shorts, sleeves, gloves, shins, shoes: larger parts are read more surely. */
export const PART_WEIGHTS: readonly number[] = [1, 1.5, 1.5, 0.8, 0.5, 0.7, 0.5];

/** Nine in ten sightings of a person are nearer than this to their usual look, and of others farther. */
export const STRANGER_DISTANCE = 0.13;
/** Looks that share few parts are drawn toward that distance, as if by a part of this weight. */
const DOUBT_WEIGHT = 0.4;
const SORTING_ROUNDS = 3;
/** Among many looks, a kind that is rarer than this is more often someone else than a view. */
const RAREST_KIND = { looks: 2, share: 0.05 };

/** 0 for equal colours, 1 for none in common, and NaN when either look lacks the part. */
export const partDistance = (a: Look, b: Look, part: number): number => {
    let apart = 0;
    let inA = 0;
    let inB = 0;
    for (let bin = part * PART_BINS, end = bin + PART_BINS; bin < end; bin++) {
        apart += (a[bin] - b[bin]) * (a[bin] - b[bin]);
        inA |= a[bin];
        inB |= b[bin];
    }
    return inA && inB ? apart / (4 * BIN_SCALE * BIN_SCALE) : NaN;
};

export const lookDistance = (a: Look, b: Look, weights = PART_WEIGHTS): number => {
    let total = STRANGER_DISTANCE * DOUBT_WEIGHT;
    let weight = DOUBT_WEIGHT;
    for (let part = 0; part < weights.length; part++) {
        const apart = partDistance(a, b, part);
        if (Number.isNaN(apart)) continue;
        total += weights[part] * apart;
        weight += weights[part];
    }
    return total / weight;
};

/** The distance to the nearest known look, or 1 with none. */
export const nearestDistance = (look: Look, known: readonly Look[], weights = PART_WEIGHTS) =>
    known.reduce((nearest, other) => Math.min(nearest, lookDistance(look, other, weights)), 1);

export const meanLook = (looks: readonly Look[]): Look => {
    const totals = new Float32Array(PART_WEIGHTS.length * PART_BINS);
    const showing = PART_WEIGHTS.map(
        (_, part) => looks.filter((look) => partDistance(look, look, part) === 0).length,
    );
    for (const look of looks) {
        for (let bin = 0; bin < look.length; bin++) totals[bin] += look[bin];
    }
    return new Uint8Array(
        totals.map((total, bin) => Math.round(total / (showing[Math.floor(bin / PART_BINS)] || 1))),
    );
};

/** A few looks that stand for many: a fighter from the front and the back, or in each light. */
export const typicalLooks = (looks: readonly Look[], most: number): Look[] => {
    if (looks.length <= most) return [...looks];
    let typical = [meanLook(looks)];
    while (typical.length < most) {
        const known = typical;
        typical = [...known, greatest(looks, (look) => nearestDistance(look, known)) ?? known[0]];
    }
    const fewest =
        looks.length > 2 * most ? Math.max(RAREST_KIND.looks, RAREST_KIND.share * looks.length) : 1;
    for (let round = 0; round < SORTING_ROUNDS; round++) {
        const kinds = typical.map((): Look[] => []);
        for (const look of looks) {
            kinds[minIndex(typical, (kind) => lookDistance(look, kind))].push(look);
        }
        typical = kinds.filter((kind) => kind.length >= fewest).map(meanLook);
    }
    return typical;
};
