import type { PictureBox } from '~/contract/setup';

/**
 * The engine measures in picture heights, so that a length is the same in every direction:
 * y runs from 0 at the top to 1, and x from 0 at the left to the aspect ratio.
 */
export interface Point {
    x: number;
    y: number;
}

export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export const clamp = (value: number, low = 0, high = 1): number =>
    Math.min(high, Math.max(low, value));

export const distance = (a: Point, b: Point): number =>
    Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const isUpright = ({ left, top, right, bottom }: Box): boolean =>
    right - left <= bottom - top;

export const boxCentre = (box: Box): Point => ({
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
});

export const boxArea = (box: Box): number =>
    Math.max(0, box.right - box.left) * Math.max(0, box.bottom - box.top);

export const sharedArea = (a: Box, b: Box): number =>
    boxArea({
        left: Math.max(a.left, b.left),
        top: Math.max(a.top, b.top),
        right: Math.min(a.right, b.right),
        bottom: Math.min(a.bottom, b.bottom),
    });

/** Intersection over union. */
export const boxOverlap = (a: Box, b: Box): number => {
    const shared = sharedArea(a, b);
    return shared > 0 ? shared / (boxArea(a) + boxArea(b) - shared) : 0;
};

export const boxAround = (points: readonly Point[]): Box => {
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
    return {
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
    };
};

export const growBox = ({ left, top, right, bottom }: Box, margin: number): Box => ({
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
});

export const toPictureBox = (box: Box, aspectRatio: number): PictureBox => [
    clamp(box.left / aspectRatio),
    clamp(box.top),
    clamp(box.right / aspectRatio),
    clamp(box.bottom),
];

export const fromPictureBox = (
    [left, top, right, bottom]: PictureBox,
    aspectRatio: number,
): Box => ({ left: left * aspectRatio, top, right: right * aspectRatio, bottom });
