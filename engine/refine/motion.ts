import { mean, pairs } from 'd3-array';

import { clamp, type Point } from '../pose/geometry';
import type { Picture } from '../pose/models';
import { shoulderCentre, torsoLength, type Detection } from '../pose/skeleton';

/** A patch runs from over the head to the thighs, and is set forward to where strikes go. */
const CELLS_PER_TORSO = 10;
const COLUMNS = 24;
const ROWS = 26;
const ROWS_ABOVE_SHOULDERS = 9;
const FORWARD_TORSOS = 0.7;
const TAPS = 3;
const STRIDE = COLUMNS * 3;

/** A block is about a glove and forearm. Footwork moves one by at most `SLOW_CELLS` a frame. */
const BLOCK_CELLS = 6;
const BLOCK_STEP = 2;
const SLOW_CELLS = 2;
const BLOCKS_OF_A_LIMB = 3;
const CONTRAST_CELLS = 4;

/** RGB rows of cells. */
type Patch = Int32Array;

const readPatch = ({ data, width, height }: Picture, corner: Point, cell: number): Patch => {
    const patch = new Int32Array(ROWS * STRIDE);
    const pixelAt = (from: number, tap: number, side: number) =>
        clamp(Math.floor((from + ((tap + 0.5) / TAPS) * cell) * height), 0, side - 1);
    for (let y = 0; y < ROWS * TAPS; y++) {
        const row = pixelAt(corner.y, y, height) * width;
        for (let x = 0; x < COLUMNS * TAPS; x++) {
            const from = (row + pixelAt(corner.x, x, width)) * 4;
            const to = Math.floor(y / TAPS) * STRIDE + Math.floor(x / TAPS) * 3;
            for (let colour = 0; colour < 3; colour++) patch[to + colour] += data[from + colour];
        }
    }
    return patch;
};

/** How much the patch differs from itself a limb's width away. */
const contrastOf = (patch: Patch): number => {
    let [total, count] = [0, 0];
    for (let row = 0; row < ROWS - CONTRAST_CELLS; row++) {
        for (let at = row * STRIDE; at < (row + 1) * STRIDE - CONTRAST_CELLS * 3; at++) {
            total += Math.abs(patch[at] - patch[at + CONTRAST_CELLS * 3]);
            total += Math.abs(patch[at] - patch[at + CONTRAST_CELLS * STRIDE]);
            count += 2;
        }
    }
    return total / count;
};

/** How much a block differs from its best match nearby on the next frame. */
const mismatchOf = (before: Patch, after: Patch, corner: number): number => {
    let least = Infinity;
    for (let down = -SLOW_CELLS; down <= SLOW_CELLS; down++) {
        for (let across = -SLOW_CELLS; across <= SLOW_CELLS; across++) {
            const shift = down * STRIDE + across * 3;
            let total = 0;
            for (let row = 0; row < BLOCK_CELLS && total < least; row++) {
                const first = corner + row * STRIDE;
                for (let at = first; at < first + BLOCK_CELLS * 3; at++)
                    total += Math.abs(before[at] - after[at + shift]);
            }
            least = Math.min(least, total);
        }
    }
    return least / (3 * BLOCK_CELLS ** 2);
};

const worstMismatch = (before: Patch, after: Patch): number => {
    const mismatches: number[] = [];
    const room = BLOCK_CELLS + SLOW_CELLS;
    for (let row = SLOW_CELLS; row + room <= ROWS; row += BLOCK_STEP) {
        for (let column = SLOW_CELLS; column + room <= COLUMNS; column += BLOCK_STEP)
            mismatches.push(mismatchOf(before, after, row * STRIDE + column * 3));
    }
    return mean(mismatches.sort((a, b) => b - a).slice(0, BLOCKS_OF_A_LIMB)) ?? 0;
};

/**
 * How much of the picture around a fighter moves too fast to be followed from frame to frame, in
 * units of its own contrast.
 */
export const fastMotionNear = (
    pictures: Picture[],
    fighter: Detection,
    rival: Detection | null,
): number => {
    const [neck, torso] = [shoulderCentre(fighter.joints), torsoLength(fighter.joints)];
    const towards = rival ? clamp(shoulderCentre(rival.joints).x - neck.x, -torso, torso) : 0;
    const cell = torso / CELLS_PER_TORSO;
    const corner = {
        x: neck.x + towards * FORWARD_TORSOS - (COLUMNS / 2) * cell,
        y: neck.y - ROWS_ABOVE_SHOULDERS * cell,
    };
    const patches = pictures.map((picture) => readPatch(picture, corner, cell));
    return (
        Math.max(0, ...pairs(patches, worstMismatch)) / Math.max(1, mean(patches, contrastOf) ?? 0)
    );
};
