import { mean } from 'd3-array';

import { boxCentre, clamp, type Box, type Point } from '~/engine/pose/geometry';
import type { Picture } from '~/engine/pose/models';
import { mapJoints, type Detection, type Joint } from '~/engine/pose/skeleton';

import { placeOnPicture, type Region } from './crop';
import { centreAt, heatAt, toGrid, type Grid, type MoveNet } from './movenet-grid';
import { pairsAt, pointedAt } from './movenet-heads';
import { sigmoid } from './sigmoid';

const MOST_PEOPLE = 6;
const LEAST_CENTRE_LOGIT = Math.log(0.1 / 0.9);
const PEAK_RADIUS_CELLS = 2;
const LEAST_COUNTED_JOINT = 0.127;

const findCentres = (grid: Grid): Joint[] => {
    const likely: Joint[] = [];
    for (let y = 0; y < grid.rows; y++) {
        for (let x = 0; x < grid.columns; x++) {
            const logit = centreAt(grid, x, y);
            if (logit >= LEAST_CENTRE_LOGIT) likely.push({ x, y, score: sigmoid(logit) });
        }
    }
    const outshines = (a: Joint, b: Joint) =>
        a.score > b.score &&
        Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= PEAK_RADIUS_CELLS;
    return likely
        .filter((cell) => !likely.some((other) => outshines(other, cell)))
        .sort((a, b) => b.score - a.score)
        .slice(0, MOST_PEOPLE);
};

const readBox = (grid: Grid, cell: Point): Box => {
    const [size, centre] = [
        pairsAt(grid, cell, 'boxSize')(0),
        pointedAt(grid, cell, 'boxOffset')(0),
    ];
    const [halfWidth, halfHeight] = [Math.max(0, size.x) / 2, Math.max(0, size.y) / 2];
    return {
        left: clamp(centre.x - halfWidth, 0, grid.columns),
        top: clamp(centre.y - halfHeight, 0, grid.rows),
        right: clamp(centre.x + halfWidth, 0, grid.columns),
        bottom: clamp(centre.y + halfHeight, 0, grid.rows),
    };
};

/** The hottest cell of the person's box, weighed by its nearness to where their centre points. */
const readJoint = (grid: Grid, guess: Point, box: Box, joint: number): Joint => {
    const spread = 0.3 * Math.min(grid.rows, grid.columns);
    const reach = Math.sqrt(7 * spread);
    const [left, right] = [
        Math.max(box.left, guess.x - reach),
        Math.min(box.right, guess.x + reach),
    ];
    const [top, bottom] = [
        Math.max(box.top, guess.y - reach),
        Math.min(box.bottom, guess.y + reach),
    ];
    let best: Joint = {
        x: clamp(Math.round(guess.x), 0, grid.columns - 1),
        y: clamp(Math.round(guess.y), 0, grid.rows - 1),
        score: 0,
    };
    for (let y = Math.ceil(top); y < bottom; y++) {
        for (let x = Math.ceil(left); x < right; x++) {
            const heat = sigmoid(heatAt(grid, x, y, joint));
            if (heat <= best.score) continue;
            const score = heat * Math.exp(-((y - guess.y) ** 2 + (x - guess.x) ** 2) / spread);
            if (score > best.score) best = { x, y, score };
        }
    }
    return { ...pointedAt(grid, best, 'offset')(joint), score: best.score };
};

const readPerson = (grid: Grid, centre: Joint, region: Region): Detection => {
    const place = (x: number, y: number) => placeOnPicture(region, x / grid.columns, y / grid.rows);
    const box = readBox(grid, centre);
    const guessOf = pointedAt(grid, centre, 'guess');
    const joints = mapJoints((_, index) => {
        const { x, y, score } = readJoint(grid, guessOf(index), box, index);
        return { ...place(x, y), score };
    });
    const counted = Object.values(joints).filter(({ score }) => score > LEAST_COUNTED_JOINT);
    const [from, to] = [place(box.left, box.top), place(box.right, box.bottom)];
    return {
        box: { left: from.x, top: from.y, right: to.x, bottom: to.y },
        score: centre.score * (mean(counted, ({ score }) => score) ?? 0),
        joints,
    };
};

/** Runs MoveNet MultiPose on the smallest region of the network's shape that holds the window. */
export const findPeople = (
    network: MoveNet,
    picture: Picture,
    window: Box,
): Promise<Detection[]> => {
    const shape = network.width / network.height;
    const height = Math.max(window.bottom - window.top, (window.right - window.left) / shape);
    const region = { centre: boxCentre(window), width: height * shape, height, turn: 0 };
    return network.run(picture, region, (outputs) => {
        const grid = toGrid(outputs, network);
        return findCentres(grid)
            .map((centre) => readPerson(grid, centre, region))
            .filter(({ score }) => score > 0)
            .sort((a, b) => b.score - a.score);
    });
};
