import type { Picture } from '~/engine/pose/models';

import type { Size } from './pixels';

/** An 8-bit 4:2:0 frame as the decoder made it: not yet turned, scaled or in RGB. */
export interface YuvFrame extends Size {
    bytes: Uint8Array;
    /** Y, U and V, or Y and then U and V interleaved. */
    planes: readonly { offset: number; stride: number }[];
    /** Clockwise degrees. The flip, left to right, comes after it. */
    rotation: 0 | 90 | 180 | 270;
    flip: boolean;
    matrix: string | null;
    fullRange: boolean;
}

/** One direction of the source frame, and the bytes between neighbours along it. */
interface Axis {
    length: number;
    lumaStep: number;
    chromaStep: number;
}

/** For each pixel along one side of the result: two luma samples and one chroma sample. */
const tapsAlong = (count: number, { length, lumaStep, chromaStep }: Axis, reversed: boolean) => {
    const taps = new Int32Array(count * 3);
    const cell = length / count;
    for (let pixel = 0; pixel < count; pixel++) {
        const from = (reversed ? count - 1 - pixel : pixel) * cell;
        taps[pixel * 3] = Math.floor(from + cell * 0.25) * lumaStep;
        taps[pixel * 3 + 1] = Math.floor(from + cell * 0.75) * lumaStep;
        taps[pixel * 3 + 2] = Math.floor((from + cell * 0.5) / 2) * chromaStep;
    }
    return taps;
};

const uprightTaps = ({ width, height, planes, rotation, flip }: YuvFrame, size: Size) => {
    const across = { length: width, lumaStep: 1, chromaStep: planes.length === 2 ? 2 : 1 };
    const down = { length: height, lumaStep: planes[0].stride, chromaStep: planes[1].stride };
    const [xAxis, yAxis] = rotation % 180 === 0 ? [across, down] : [down, across];
    return {
        columns: tapsAlong(size.width, xAxis, (rotation === 90 || rotation === 180) !== flip),
        rows: tapsAlong(size.height, yAxis, rotation >= 180),
    };
};

/** The shares of red and blue in luma. */
const BT_601 = { red: 0.299, blue: 0.114 };
const BT_709 = { red: 0.2126, blue: 0.0722 };
const FRACTION_BITS = 16;
const HALF = 1 << (FRACTION_BITS - 1);
const OPAQUE = 0xff << 24;

const gainsOf = ({ matrix, fullRange }: YuvFrame) => {
    const { red, blue } = matrix === 'smpte170m' || matrix === 'bt470bg' ? BT_601 : BT_709;
    const fixed = (gain: number, span: number) =>
        Math.round(gain * (fullRange ? 1 : 255 / span) * 2 ** FRACTION_BITS) | 0;
    const green = 1 - red - blue;
    return {
        // Both are for the sum of four luma samples.
        black: fullRange ? 0 : 16 * 4,
        luma: fixed(1 / 4, 219),
        redV: fixed(2 * (1 - red), 224),
        greenU: fixed((2 * blue * (1 - blue)) / green, 224),
        greenV: fixed((2 * red * (1 - red)) / green, 224),
        blueU: fixed(2 * (1 - blue), 224),
    };
};

const toByte = (level: number) => (level < 0 ? 0 : level > 255 ? 255 : level);

/** Turns, scales and converts in one pass, so the cost follows the result's size, not the frame's. */
export const yuvToPicture = (frame: YuvFrame, size: Size): Picture => {
    const { bytes, planes } = frame;
    const { columns, rows } = uprightTaps(frame, size);
    const { black, luma, redV, greenU, greenV, blueU } = gainsOf(frame);
    const uToV = planes.length === 2 ? 1 : planes[2].offset - planes[1].offset;
    const pixels = new Int32Array(size.width * size.height);

    for (let row = 0, at = 0; row < rows.length; row += 3) {
        const upper = planes[0].offset + rows[row];
        const lower = planes[0].offset + rows[row + 1];
        const chromaRow = planes[1].offset + rows[row + 2];
        for (let column = 0; column < columns.length; column += 3) {
            const left = columns[column];
            const right = columns[column + 1];
            const chroma = chromaRow + columns[column + 2];
            const sum =
                bytes[upper + left] +
                bytes[upper + right] +
                bytes[lower + left] +
                bytes[lower + right];
            const y = Math.imul(sum - black, luma) + HALF;
            const u = bytes[chroma] - 128;
            const v = bytes[chroma + uToV] - 128;
            const red = toByte((y + Math.imul(v, redV)) >> FRACTION_BITS);
            const green = toByte(
                (y - Math.imul(u, greenU) - Math.imul(v, greenV)) >> FRACTION_BITS,
            );
            const blue = toByte((y + Math.imul(u, blueU)) >> FRACTION_BITS);
            pixels[at++] = OPAQUE | (blue << 16) | (green << 8) | red;
        }
    }
    return { ...size, data: new Uint8ClampedArray(pixels.buffer) };
};
