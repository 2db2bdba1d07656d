import { distance, type Point } from '~/engine/pose/geometry';
import type { Picture } from '~/engine/pose/models';
import { mapJoints, type Joint, type Skeleton } from '~/engine/pose/skeleton';

import { WHOLE_SQUARE } from './crop';
import { HEAD, pointedAt, toGrid, valueAt, type Grid } from './movenet-grid';
import type { Network } from './network';
import { sigmoid } from './sigmoid';

/** Added to a distance in cells before the heat is divided by it, as in MoveNet's own decoding. */
const NEARNESS_CELLS = 1.8;

const hottestNear = (grid: Grid, channel: number, expected: Point): Joint => {
    let [best, bestWeight] = [{ x: 0, y: 0, score: 0 }, 0];
    for (let y = 0; y < grid.rows; y++) {
        for (let x = 0; x < grid.columns; x++) {
            const score = sigmoid(valueAt(grid, x, y, channel));
            const weight = score / (distance({ x, y }, expected) + NEARNESS_CELLS);
            if (weight > bestWeight) [best, bestWeight] = [{ x, y, score }, weight];
        }
    }
    return best;
};

/** Runs MoveNet Thunder on the person in the middle of a square picture. */
export const readOnePerson = (network: Network, square: Picture): Promise<Skeleton> =>
    network.run(square, WHOLE_SQUARE, ([values]) => {
        const grid = toGrid(values, network);
        const centre = hottestNear(grid, HEAD.centre, { x: grid.columns / 2, y: grid.rows / 2 });
        return mapJoints((_, joint) => {
            const guess = pointedAt(grid, centre, HEAD.guess + 2 * joint);
            const cell = hottestNear(grid, HEAD.heat + joint, guess);
            const { x, y } = pointedAt(grid, cell, HEAD.offset + 2 * joint);
            return { x: x / grid.columns, y: y / grid.rows, score: cell.score };
        });
    });
