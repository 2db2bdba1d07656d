import { least, sum } from 'd3-array';

import { OTHER_PICTURE } from '../pixels/change';
import type { Step } from '../summary';
import { changeOver, gather, hasLasted } from './lasting';

/** Half the length of a dissolve, in steps: they last from 0.4 to 2 s. */
const HALF_LENGTHS = [1, 2, 3, 5];
export const LONGEST_HALF_SEC = 1;
/** Two pictures laid over each other keep about half of their detail, and less than either has. */
const DETAIL_LEFT = { ofMean: 0.72, ofPlainer: 0.9 };
/** An unrelated picture lies at 0.75 from the mean of two others, by the measure below. */
const MOST_OFF_MEAN = 0.3;

const detailOf = ({ signature }: Step): number => {
    const side = Math.round(Math.sqrt(signature.length));
    let total = 0;
    for (let cell = side; cell < signature.length; cell++) {
        total += (signature[cell] - signature[cell - side]) ** 2;
        if (cell % side > 0) total += (signature[cell] - signature[cell - 1]) ** 2;
    }
    return total;
};

const offMeanOf = (from: Uint8Array, middle: Uint8Array, to: Uint8Array): number =>
    sum(middle, (value, cell) => (value - (from[cell] + to[cell]) / 2) ** 2) /
    sum(from, (value, cell) => (value - to[cell]) ** 2);

/** The middles of dissolves, where the picture is the mean of an earlier and a later one. */
export const findDissolves = (steps: readonly Step[]): number[] => {
    const details = steps.map(detailOf);
    const middles = steps.flatMap(({ tSec, signature }, index) =>
        HALF_LENGTHS.flatMap((half) => {
            const [from, to] = [index - half, index + half];
            const isFaint =
                details[index] <= (DETAIL_LEFT.ofMean * (details[from] + details[to])) / 2 &&
                details[index] < DETAIL_LEFT.ofPlainer * Math.min(details[from], details[to]);
            if (!isFaint) return [];
            const offMean = offMeanOf(steps[from].signature, signature, steps[to].signature);
            const dissolves =
                offMean <= MOST_OFF_MEAN &&
                changeOver(steps, from, to) >= OTHER_PICTURE &&
                hasLasted(steps, from, to);
            return dissolves ? [{ tSec, offMean }] : [];
        }),
    );
    return gather(middles, LONGEST_HALF_SEC).flatMap(
        (same) => least(same, ({ offMean }) => offMean)?.tSec ?? [],
    );
};
