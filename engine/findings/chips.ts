import type { Span } from '~/contract/time';

import { spanAt } from '../spans';
import type { Example } from './rule';

const MOST_CHIPS = 200;

/** The clearest examples first, only where the target was tracked, and no two that read the same. */
export const chooseChips = (examples: readonly Example[], tracked: Span[]): Example[] => {
    const bySecond = new Map<number, Example>();
    const clearestFirst = [...examples].sort(
        (a, b) => b.confidence - a.confidence || a.tSec - b.tSec,
    );
    for (const example of clearestFirst) {
        if (bySecond.size === MOST_CHIPS) break;
        const second = Math.floor(example.tSec);
        if (!bySecond.has(second) && spanAt(tracked, example.tSec)) bySecond.set(second, example);
    }
    return [...bySecond.values()];
};
