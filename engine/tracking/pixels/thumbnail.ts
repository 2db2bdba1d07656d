import type { Box } from '../../pose/geometry';
import type { Picture } from '../../pose/models';

/** A small grey copy of a picture, with brightness from 0 to 255. */
export interface Thumbnail {
    width: number;
    height: number;
    grey: Float32Array;
}

/** Compression leaves black bars a little above zero. */
const BAR_BRIGHTNESS = 14;
const SMALLEST_CONTENT = 0.25;

export const toThumbnail = ({ width, height, data }: Picture): Thumbnail => {
    const grey = new Float32Array(width * height);
    for (let cell = 0, at = 0; cell < grey.length; cell++, at += 4) {
        grey[cell] = 0.3 * data[at] + 0.59 * data[at + 1] + 0.11 * data[at + 2];
    }
    return { width, height, grey };
};

export const brightnessOf = (grey: Float32Array): number =>
    grey.reduce((total, value) => total + value, 0) / grey.length;

/** Averages a part of the thumbnail, given in picture heights, into a grid. */
export const shrink = (from: Thumbnail, part: Box, width: number, height: number): Thumbnail => {
    const edges = (start: number, end: number, cells: number, limit: number) =>
        Array.from({ length: cells + 1 }, (_, cell) =>
            Math.min(limit, Math.round((start + ((end - start) * cell) / cells) * from.height)),
        );
    const xs = edges(part.left, part.right, width, from.width);
    const ys = edges(part.top, part.bottom, height, from.height);
    const grey = new Float32Array(width * height);
    for (let row = 0; row < height; row++) {
        for (let column = 0; column < width; column++) {
            let total = 0;
            for (let y = ys[row]; y < ys[row + 1]; y++) {
                for (let x = xs[column]; x < xs[column + 1]; x++) {
                    total += from.grey[y * from.width + x];
                }
            }
            const count = (ys[row + 1] - ys[row]) * (xs[column + 1] - xs[column]);
            grey[row * width + column] = total / Math.max(1, count);
        }
    }
    return { width, height, grey };
};

/** The picture without black bars, in picture heights. Bars come in equal pairs; a dark hall does not. */
export const findContent = ({ width, height, grey }: Thumbnail, aspectRatio: number): Box => {
    let [barX, barY] = [width, height];
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            if (grey[y * width + x] <= BAR_BRIGHTNESS) continue;
            barX = Math.min(barX, x, width - 1 - x);
            barY = Math.min(barY, y, height - 1 - y);
        }
    }
    const [side, top] = [barX / width, barY / height].map((share) =>
        1 - 2 * share < SMALLEST_CONTENT ? 0 : share,
    );
    return { left: side * aspectRatio, top, right: (1 - side) * aspectRatio, bottom: 1 - top };
};
