import type { Point } from '../../pose/geometry';
import type { Thumbnail } from './thumbnail';

/** The cost of a shift. It may stop adding once it is past `enough`. */
type Cost = (dx: number, dy: number, enough?: number) => number;

export const NO_SHIFT: Point = { x: 0, y: 0 };

export const bestShift = (around: Point, reach: number, cost: Cost): Point & { cost: number } => {
    let best = { x: around.x, y: around.y, cost: cost(around.x, around.y) };
    for (let y = around.y - reach; y <= around.y + reach; y++) {
        for (let x = around.x - reach; x <= around.x + reach; x++) {
            const here = cost(x, y, best.cost);
            if (here < best.cost) best = { x, y, cost: here };
        }
    }
    return best;
};

const meanDifference = (
    a: Thumbnail,
    b: Thumbnail,
    first: number,
    columns: number,
    rows: number,
    offset: number,
    enough = Infinity,
) => {
    const limit = enough * columns * rows;
    let total = 0;
    for (let row = 0; row < rows && total <= limit; row++) {
        for (let at = first + row * a.width, end = at + columns; at < end; at++) {
            total += Math.abs(a.grey[at] - b.grey[at + offset]);
        }
    }
    return total / (columns * rows);
};

/** How a square of one thumbnail differs from the other at each shift. */
export const blockCost =
    (a: Thumbnail, b: Thumbnail, { x, y }: Point, size: number): Cost =>
    (dx, dy, enough) =>
        x + dx < 0 || y + dy < 0 || x + dx + size > a.width || y + dy + size > a.height
            ? Infinity
            : meanDifference(a, b, y * a.width + x, size, size, dy * a.width + dx, enough);

/** How two thumbnails differ at each shift, where they overlap. */
export const wholeCost =
    (a: Thumbnail, b: Thumbnail): Cost =>
    (dx, dy, enough) =>
        meanDifference(
            a,
            b,
            Math.max(0, -dy) * a.width + Math.max(0, -dx),
            a.width - Math.abs(dx),
            a.height - Math.abs(dy),
            dy * a.width + dx,
            enough,
        );
