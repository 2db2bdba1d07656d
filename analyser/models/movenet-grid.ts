import { JOINT_NAMES } from '~/engine/pose/skeleton';

import type { Features, Heads } from './movenet-heads';
import type { Network } from './network';

const CELL_PX = 4;

export interface MoveNet extends Network {
    heads: Heads;
}

/** What a MoveNet says of each cell of its input. */
export interface Grid extends Features {
    centres: Float32Array;
    heat: Float32Array;
}

export const toGrid = (
    [centres, heat, features]: Float32Array[],
    { width, height, heads }: MoveNet,
): Grid => ({ columns: width / CELL_PX, rows: height / CELL_PX, centres, heat, features, heads });

/** The logit that a person's centre is in this cell. */
export const centreAt = (grid: Grid, x: number, y: number): number =>
    grid.centres[y * grid.columns + x];

/** The logit that such a joint is in this cell. */
export const heatAt = (grid: Grid, x: number, y: number, joint: number): number =>
    grid.heat[(y * grid.columns + x) * JOINT_NAMES.length + joint];
