import { distance, type Point } from '~/engine/pose/geometry';
import type { Picture } from '~/engine/pose/models';
import { mapJoints, type Joint, type Skeleton } from '~/engine/pose/skeleton';

import { WHOLE_SQUARE } from './crop';
import { centreAt, heatAt, toGrid, type Grid, type MoveNet } from './movenet-grid';
import { pointedAt } from './movenet-heads';
import { sigmoid } from './sigmoid';

/** Added to a distance in cells before the heat is divided by it, as in MoveNet's own decoding. */
const NEARNESS_CELLS = 1.8;

const hottestNear = (
    grid: Grid,
    logitAt: (x: number, y: number) => number,
    expected: Point,
): Joint => {
    let [best, bestWeight] = [{ x: 0, y: 0, score: 0 }, 0];
    for (let y = 0; y < grid.rows; y++) {
        for (let x = 0; x < grid.columns; x++) {
            const score = sigmoid(logitAt(x, y));
            if (score <= bestWeight * NEARNESS_CELLS) continue;
            const weight = score / (distance({ x, y }, expected) + NEARNESS_CELLS);
            if (weight > bestWeight) [best, bestWeight] = [{ x, y, score }, weight];
        }
    }
    return best;
};

/** Runs MoveNet Thunder on the person in the middle of a square picture. */
export const readOnePerson = (network: MoveNet, square: Picture): Promise<Skeleton> =>
    network.run(square, WHOLE_SQUARE, (outputs) => {
        const grid = toGrid(outputs, network);
        const middle = { x: grid.columns / 2, y: grid.rows / 2 };
        const centre = hottestNear(grid, (x, y) => centreAt(grid, x, y), middle);
        const guessOf = pointedAt(grid, centre, 'guess');
        return mapJoints((_, joint) => {
            const cell = hottestNear(grid, (x, y) => heatAt(grid, x, y, joint), guessOf(joint));
            const { x, y } = pointedAt(grid, cell, 'offset')(joint);
            return { x: x / grid.columns, y: y / grid.rows, score: cell.score };
        });
    });
