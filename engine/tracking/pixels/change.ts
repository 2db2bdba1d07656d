import { deviation, mean } from 'd3-array';

import type { Box } from '../../pose/geometry';
import { blockDifference, shrink, type Thumbnail } from './thumbnail';

const SKETCH_CELLS = 32;
const BLOCK_CELLS = 4;
const SEARCH_CELLS = 3;
const SIGNATURE_CELLS = 8;
/** Keeps the noise of a blank picture from being stretched into detail. */
const FLAT_CONTRAST = 8;
/** Recompressing a frozen frame moves no cell by more than this. */
const STILL_BRIGHTNESS = 2.5;

/** The picture with its exposure taken out, so that a jump in brightness is no change. */
export const sketchOf = (thumbnail: Thumbnail, content: Box): Thumbnail => {
    const sketch = shrink(thumbnail, content, SKETCH_CELLS, SKETCH_CELLS);
    const level = mean(sketch.grey) ?? 0;
    const contrast = (deviation(sketch.grey) ?? 0) + FLAT_CONTRAST;
    return { ...sketch, grey: sketch.grey.map((value) => (value - level) / contrast) };
};

/** What is left of the difference between two sketches when each block may move a little. */
export const changeBetween = (before: Thumbnail, after: Thumbnail): number => {
    let total = 0;
    for (let y = 0; y < SKETCH_CELLS; y += BLOCK_CELLS) {
        for (let x = 0; x < SKETCH_CELLS; x += BLOCK_CELLS) {
            const block = { x, y, size: BLOCK_CELLS };
            let least = Infinity;
            for (let dy = -SEARCH_CELLS; dy <= SEARCH_CELLS; dy++) {
                for (let dx = -SEARCH_CELLS; dx <= SEARCH_CELLS; dx++) {
                    least = Math.min(least, blockDifference(before, after, block, dx, dy));
                }
            }
            total += least;
        }
    }
    return total / (SKETCH_CELLS / BLOCK_CELLS) ** 2;
};

export const signatureOf = (thumbnail: Thumbnail, content: Box): number[] =>
    Array.from(shrink(thumbnail, content, SIGNATURE_CELLS, SIGNATURE_CELLS).grey, Math.round);

/** Whether nothing stirred inside the boxes. Captions and clocks elsewhere may change. */
export const isStill = (before: Thumbnail, after: Thumbnail, boxes: readonly Box[]): boolean =>
    boxes.every((box) => {
        const [a, b] = [before, after].map((from) =>
            shrink(from, box, SIGNATURE_CELLS, SIGNATURE_CELLS),
        );
        return a.grey.every((value, cell) => Math.abs(value - b.grey[cell]) <= STILL_BRIGHTNESS);
    });
