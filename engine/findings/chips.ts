import type { Span } from '~/contract/time';

import { spanAt } from '../spans';
import type { Observation } from './rule';

const MOST_CHIPS = 200;

/** The clearest examples first, only where the target was tracked, and no two that read the same. */
export const chooseChips = (examples: readonly Observation[], tracked: Span[]): number[] => {
    const bySecond = new Map<number, number>();
    const clearestFirst = [...examples].sort(
        (a, b) => b.confidence - a.confidence || a.tSec - b.tSec,
    );
    for (const { tSec } of clearestFirst) {
        if (bySecond.size === MOST_CHIPS) break;
        const second = Math.floor(tSec);
        if (!bySecond.has(second) && spanAt(tracked, tSec)) bySecond.set(second, tSec);
    }
    return [...bySecond.values()];
};
