import type { Point } from '~/engine/pose/geometry';

import type { InputSize } from './assets';

/** Where each head starts in a cell of MoveNet's output. Pairs are y, then x. Thunder has no box. */
export const HEAD = { centre: 0, heat: 1, guess: 18, offset: 52, boxSize: 86, boxOffset: 88 };
const CELL_PX = 4;

export interface Grid {
    columns: number;
    rows: number;
    channels: number;
    values: Float32Array;
}

export const toGrid = (values: Float32Array, { width, height }: InputSize): Grid => {
    const [columns, rows] = [width / CELL_PX, height / CELL_PX];
    return { columns, rows, channels: values.length / columns / rows, values };
};

export const valueAt = (grid: Grid, x: number, y: number, channel: number): number =>
    grid.values[(y * grid.columns + x) * grid.channels + channel];

export const pairAt = (grid: Grid, { x, y }: Point, channel: number): Point => ({
    x: valueAt(grid, x, y, channel + 1),
    y: valueAt(grid, x, y, channel),
});

export const pointedAt = (grid: Grid, cell: Point, channel: number): Point => {
    const offset = pairAt(grid, cell, channel);
    return { x: cell.x + offset.x, y: cell.y + offset.y };
};
