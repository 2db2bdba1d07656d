import type { Point } from '~/engine/pose/geometry';
import type { Picture } from '~/engine/pose/models';

import type { InputSize } from './assets';

/** A rectangle of the picture, in picture heights, turned clockwise about its centre. */
export interface Region {
    centre: Point;
    width: number;
    height: number;
    turn: number;
}

export const WHOLE_SQUARE: Region = { centre: { x: 0.5, y: 0.5 }, width: 1, height: 1, turn: 0 };

/** A model's input: RGB rows, with values from `black` to 1. */
export interface ModelInput extends InputSize {
    black: number;
    values: Float32Array<ArrayBuffer>;
}

export const createInput = (size: InputSize, black: number): ModelInput => ({
    ...size,
    black,
    values: new Float32Array(size.width * size.height * 3),
});

export const rotate = ({ x, y }: Point, turn: number): Point => ({
    x: x * Math.cos(turn) - y * Math.sin(turn),
    y: x * Math.sin(turn) + y * Math.cos(turn),
});

/** The point of the picture at these fractions of the region. */
export const placeOnPicture = (region: Region, across: number, down: number): Point => {
    const offset = { x: (across - 0.5) * region.width, y: (down - 0.5) * region.height };
    const { x, y } = rotate(offset, region.turn);
    return { x: region.centre.x + x, y: region.centre.y + y };
};

const RED_AND_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;

/** Blends two RGBA pixels, `share` 256ths of the way. Red and blue share one multiplication. */
const blend = (from: number, to: number, share: number): number => {
    const rest = 256 - share;
    const redAndBlue = Math.imul(from & RED_AND_BLUE, rest) + Math.imul(to & RED_AND_BLUE, share);
    const green = Math.imul(from & GREEN, rest) + Math.imul(to & GREEN, share);
    return (((redAndBlue + 0x800080) >>> 8) & RED_AND_BLUE) | (((green + 0x8000) >>> 8) & GREEN);
};

/** Fills the input with the region, sampled bilinearly. Beyond the picture it is black. */
export const crop = (picture: Picture, region: Region, input: ModelInput): void => {
    const { width, height, data } = picture;
    const { values, black } = input;
    const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
    const gain = (1 - black) / 255;
    const step = rotate({ x: (region.width / input.width) * height, y: 0 }, region.turn);
    let out = 0;
    for (let row = 0; row < input.height; row++) {
        const first = placeOnPicture(region, 0.5 / input.width, (row + 0.5) / input.height);
        let [x, y] = [first.x * height - 0.5, first.y * height - 0.5];
        for (let column = 0; column < input.width; column++, x += step.x, y += step.y) {
            let pixel = 0;
            if (x >= 0 && y >= 0 && x < width - 1 && y < height - 1) {
                const fineX = (x * 256) | 0;
                const fineY = (y * 256) | 0;
                const at = (fineY >> 8) * width + (fineX >> 8);
                const upper = blend(pixels[at], pixels[at + 1], fineX & 255);
                const lower = blend(pixels[at + width], pixels[at + width + 1], fineX & 255);
                pixel = blend(upper, lower, fineY & 255);
            }
            values[out++] = (pixel & 255) * gain + black;
            values[out++] = ((pixel >> 8) & 255) * gain + black;
            values[out++] = (pixel >> 16) * gain + black;
        }
    }
};
