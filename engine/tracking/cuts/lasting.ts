import { changeBetween } from '../pixels/change';
import type { Step } from '../summary';

/** A change has lasted when it is this many times what the same time changes before and after it. */
const LASTING = 1.25;

/** How much the picture differs between two steps; 0 when either is beyond the video. */
export const changeOver = (steps: readonly Step[], from: number, to: number): number =>
    steps[from] && steps[to] ? changeBetween(steps[from].signature, steps[to].signature) : 0;

export const hasLasted = (steps: readonly Step[], from: number, to: number): boolean =>
    changeOver(steps, from, to) >=
    LASTING *
        Math.max(changeOver(steps, 2 * from - to, from), changeOver(steps, to, 2 * to - from));

/** Splits items in time order wherever more than `gapSec` lies between two. */
export const gather = <Item extends { tSec: number }>(items: readonly Item[], gapSec: number) => {
    const bursts: Item[][] = [];
    items.forEach((item, index) => {
        if (index > 0 && item.tSec - items[index - 1].tSec <= gapSec) bursts.at(-1)?.push(item);
        else bursts.push([item]);
    });
    return bursts;
};
