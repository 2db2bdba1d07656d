import type { DecodedFrame, Picture } from '~/engine/pose/models';

export interface Size {
    width: number;
    height: number;
}

export type ReadPixels = DecodedFrame['read'];

/** Draws a frame upright over the whole of a canvas. */
type Drawing = (context: OffscreenCanvasRenderingContext2D, size: Size) => void;

export const fitLongSide = ({ width, height }: Size, longSidePx: number): Size => {
    const scale = Math.min(1, longSidePx / Math.max(width, height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
};

/** In main memory, since everything that is drawn on it is read back. */
export const createCanvas = ({ width, height }: Size): OffscreenCanvasRenderingContext2D => {
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
    });
    if (!context) throw new Error('This device gave no canvas to draw frames on.');
    return context;
};

/** Keeps one canvas for each size that is asked for. */
export const createCanvasReader = (displayed: Size) => {
    const canvases = new Map<number, OffscreenCanvasRenderingContext2D>();
    return (draw: Drawing): ReadPixels =>
        (longSidePx) => {
            const size = fitLongSide(displayed, longSidePx);
            const context = canvases.get(longSidePx) ?? createCanvas(size);
            canvases.set(longSidePx, context);
            draw(context, size);
            return { ...size, data: context.getImageData(0, 0, size.width, size.height).data };
        };
};

const BLACK_LEVEL = 4;

export const isBlack = ({ data }: Picture): boolean =>
    data.every((level, index) => index % 4 === 3 || level <= BLACK_LEVEL);
