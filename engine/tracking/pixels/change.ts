import type { Box, Point } from '../../pose/geometry';
import type { Glance } from '../scan';
import { bestShift, blockCost, NO_SHIFT, wholeCost } from './shifts';
import { brightnessOf, shrink, type Thumbnail } from './thumbnail';

const SKETCH_CELLS = 32;
const SIGNATURE_CELLS = 16;
const BLOCK_CELLS = 4;
/** How far a block, and in a fast pan the whole picture, may move, as shares of the side. */
const REACH = { block: 1 / 12, pan: 1 / 3 };
/** Pictures that differ by this much have little in common. */
export const OTHER_PICTURE = 0.3;
/** A change this large is worth the longer search for a pan. A true pan leaves only part of it. */
const PAN = { from: 0.25, leaves: 0.7 };
/** Keeps the noise of a blank picture from being stretched into detail. */
const FLAT_CONTRAST = 8;
/** Recompressing a frozen frame moves no cell's brightness by more than this. */
const STILL = { cells: 8, brightness: 2.5 };

/** A square of brightness values with its exposure taken out, so that a jump in light is no change. */
const toSketch = (values: Float32Array | Uint8Array): Thumbnail => {
    const grey = new Float32Array(values);
    const level = brightnessOf(grey);
    const spread = grey.reduce((total, value) => total + (value - level) ** 2, 0) / grey.length;
    const contrast = Math.sqrt(spread) + FLAT_CONTRAST;
    const side = Math.round(Math.sqrt(grey.length));
    return { width: side, height: side, grey: grey.map((value) => (value - level) / contrast) };
};

export const signatureOf = (thumbnail: Thumbnail, content: Box): number[] =>
    Array.from(shrink(thumbnail, content, SIGNATURE_CELLS, SIGNATURE_CELLS).grey, Math.round);

const changeAround = (before: Thumbnail, after: Thumbnail, pan: Point): number => {
    const reach = Math.ceil(before.width * REACH.block);
    let [total, blocks] = [0, 0];
    for (let y = 0; y < before.height; y += BLOCK_CELLS) {
        for (let x = 0; x < before.width; x += BLOCK_CELLS) {
            const { cost } = bestShift(pan, reach, blockCost(before, after, { x, y }, BLOCK_CELLS));
            if (cost === Infinity) continue;
            total += cost;
            blocks++;
        }
    }
    return total / blocks;
};

/** What is left of the difference between two squares of brightness when each block may move. */
export const changeBetween = (
    a: Float32Array | Uint8Array,
    b: Float32Array | Uint8Array,
): number => {
    const [before, after] = [toSketch(a), toSketch(b)];
    const change = changeAround(before, after, NO_SHIFT);
    if (change < PAN.from) return change;
    const pan = bestShift(NO_SHIFT, Math.ceil(before.width * REACH.pan), wholeCost(before, after));
    const panned = changeAround(before, after, pan);
    return panned <= PAN.leaves * change ? panned : change;
};

export const compareGlances = (
    before: Thumbnail,
    after: Thumbnail,
    content: Box,
): Omit<Glance, 'tSec'> => {
    const [a, b] = [before, after].map(
        (from) => shrink(from, content, SKETCH_CELLS, SKETCH_CELLS).grey,
    );
    return { change: changeBetween(a, b), brighter: Math.round(brightnessOf(b) - brightnessOf(a)) };
};

/** Whether nothing stirred inside the boxes. Captions and clocks elsewhere may change. */
export const isStill = (before: Thumbnail, after: Thumbnail, boxes: readonly Box[]): boolean =>
    boxes.every((box) => {
        const [a, b] = [before, after].map((from) => shrink(from, box, STILL.cells, STILL.cells));
        return a.grey.every((value, cell) => Math.abs(value - b.grey[cell]) <= STILL.brightness);
    });
