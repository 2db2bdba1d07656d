import type { Point } from '~/engine/pose/geometry';

export interface HeadLayer {
    weights: number[];
    biases: number[];
}

/** Each feature is gathered from 3 × 3 cells, and two dense layers follow. */
export type Head = Record<'gather' | 'hidden' | 'answer', HeadLayer>;

/**
 * The heads of a MoveNet that are read on about twenty cells a person. Over the whole grid they
 * would take an eighth of the network's time. Thunder has none for a box.
 */
export type Heads = Record<'guess' | 'offset' | 'boxSize' | 'boxOffset', Head>;

export interface Features {
    columns: number;
    rows: number;
    features: Float32Array;
    heads: Heads;
}

const gatherAround = (grid: Features, cell: Point, { weights, biases }: HeadLayer): number[] => {
    const sums = [...biases];
    for (let tap = 0; tap < 9; tap++) {
        const [x, y] = [cell.x + (tap % 3) - 1, cell.y + Math.floor(tap / 3) - 1];
        if (x < 0 || y < 0 || x >= grid.columns || y >= grid.rows) continue;
        const first = (y * grid.columns + x) * sums.length;
        for (let at = 0; at < sums.length; at++)
            sums[at] += grid.features[first + at] * weights[tap * sums.length + at];
    }
    return sums;
};

const unitOf = ({ weights, biases }: HeadLayer, unit: number, inputs: number[]): number => {
    let sum = biases[unit];
    for (let at = 0; at < inputs.length; at++)
        sum += inputs[at] * weights[unit * inputs.length + at];
    return sum;
};

/** A head's answers on one cell, by number: it gives one pair for a box, and one for each joint. */
export const pairsAt = (grid: Features, cell: Point, name: keyof Heads) => {
    const { gather, hidden, answer } = grid.heads[name];
    const gathered = gatherAround(grid, cell, gather);
    const units = hidden.biases.map((_, unit) => Math.max(0, unitOf(hidden, unit, gathered)));
    return (pair: number): Point => ({
        y: unitOf(answer, 2 * pair, units),
        x: unitOf(answer, 2 * pair + 1, units),
    });
};

/** The same, for a head whose answers are steps from the cell. */
export const pointedAt = (grid: Features, cell: Point, name: keyof Heads) => {
    const stepOf = pairsAt(grid, cell, name);
    return (pair: number): Point => {
        const { x, y } = stepOf(pair);
        return { x: cell.x + x, y: cell.y + y };
    };
};
