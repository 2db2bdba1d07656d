import type { Lens } from '~/test/bouts/camera/lens';
import type { Vector } from '~/test/bouts/vector';

/** Red, green and blue, 0 to 255. */
export type Colour = Vector;

export interface Canvas {
    width: number;
    height: number;
    lens: Lens;
    /** RGB rows. */
    pixels: Uint8ClampedArray;
    /** Metres from the camera to the solid that each pixel shows. */
    depths: Float32Array;
}

export const makeCanvas = (width: number, height: number, lens: Lens): Canvas => ({
    width,
    height,
    lens,
    pixels: new Uint8ClampedArray(width * height * 3),
    depths: new Float32Array(width * height).fill(Infinity),
});

/** A place in pixels, its distance, and the pixels in a metre there. */
export const locate = ({ lens, height }: Canvas, place: Vector) => {
    const { x, y, depth, metre } = lens.project(place, 0);
    return { x: x * height, y: y * height, depth, metre: metre * height };
};

export const setPixel = ({ pixels }: Canvas, index: number, colour: Colour, light = 1) => {
    pixels[index * 3] = colour[0] * light;
    pixels[index * 3 + 1] = colour[1] * light;
    pixels[index * 3 + 2] = colour[2] * light;
};

export const relight = ({ pixels }: Canvas, index: number, light: number) => {
    for (let channel = index * 3; channel < index * 3 + 3; channel++) pixels[channel] *= light;
};

export interface Patch {
    x: number;
    y: number;
    radiusX: number;
    radiusY: number;
}

/** The pixels that a patch may touch; `right` and `bottom` are one past the last. */
export const boundsOf = ({ width, height }: Canvas, { x, y, radiusX, radiusY }: Patch) => ({
    left: Math.max(0, Math.floor(x - radiusX)),
    top: Math.max(0, Math.floor(y - radiusY)),
    right: Math.min(width, Math.ceil(x + radiusX)),
    bottom: Math.min(height, Math.ceil(y + radiusY)),
});

/** A soft oval of shadow (`light` under 1) or glow (over 1). */
export const softPatch = (canvas: Canvas, patch: Patch, light: number) => {
    const { left, top, right, bottom } = boundsOf(canvas, patch);
    for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
            const inside =
                1 - ((x - patch.x) / patch.radiusX) ** 2 - ((y - patch.y) / patch.radiusY) ** 2;
            if (inside > 0)
                relight(canvas, y * canvas.width + x, 1 + (light - 1) * inside * inside);
        }
    }
};
