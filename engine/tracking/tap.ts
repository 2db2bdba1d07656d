import { least } from 'd3-array';

import type { Sighting } from '~/contract/setup';

/** People aim at the chest, which is about this far down a box. */
const CHEST_DEPTH = 0.33;
/** A thumb may miss a box by this share of the picture. */
const SLACK = 0.03;

/** Whom a tap means, given as fractions of the picture. Where boxes overlap, the nearest chest wins. */
export const personAtTap = <Someone extends Pick<Sighting, 'box'>>(
    people: readonly Someone[],
    x: number,
    y: number,
): Someone | null => {
    const within = (slack: number) =>
        people.filter(
            ({ box: [left, top, right, bottom] }) =>
                x >= left - slack && x <= right + slack && y >= top - slack && y <= bottom + slack,
        );
    const fromChest = ({ box: [left, top, right, bottom] }: Someone) =>
        Math.hypot((x - left) / (right - left) - 0.5, (y - top) / (bottom - top) - CHEST_DEPTH);
    return least(within(0), fromChest) ?? least(within(SLACK), fromChest) ?? null;
};
