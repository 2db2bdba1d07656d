import type { Picture } from '~/engine/pose/models';

/** Each frame shows its number in binary across the top, over red at the left and blue at the right. */
export const PATTERN = { width: 128, height: 72, bits: 8 };

const colourAt = (frame: number, x: number, y: number): number[] => {
    if (y >= 0.5) return x < 0.5 ? [255, 0, 0] : [0, 0, 255];
    return (frame >> Math.floor(x * PATTERN.bits)) & 1 ? [255, 255, 255] : [0, 0, 0];
};

/** As RGB rows. */
export const drawPattern = (frame: number): Uint8Array => {
    const { width, height } = PATTERN;
    const pixels = new Uint8Array(width * height * 3);
    for (let at = 0; at < width * height; at++) {
        pixels.set(colourAt(frame, (at % width) / width, Math.floor(at / width) / height), at * 3);
    }
    return pixels;
};

/** The frame's number, or `null` when the picture is turned, mirrored or blank. */
export const readPattern = ({ width, height, data }: Picture): number | null => {
    const isLit = (x: number, y: number, channel: number) =>
        data[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + channel] > 128;
    const hue = (x: number) => [0, 1, 2].map((channel) => Number(isLit(x, 0.7, channel))).join('');
    if (hue(0.25) !== '100' || hue(0.75) !== '001') return null;
    let frame = 0;
    for (let bit = 0; bit < PATTERN.bits; bit++) {
        if (isLit((bit + 0.5) / PATTERN.bits, 0.3, 1)) frame += 1 << bit;
    }
    return frame;
};
