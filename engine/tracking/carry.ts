import { distance } from '../pose/geometry';
import { pointBetween } from './body';
import type { FollowedStep, Role, Whereabouts } from './following';
import { stretchesWhere } from './nearby';

/** The finding model drops a fighter for about this long during a high kick or a crossing. */
const LONGEST_DROP_SEC = 1.1;
/** In torso lengths. Someone who turns up farther away did not go there in a straight line. */
const FARTHEST_DROP = 2;

const placeBetween = (a: Whereabouts, b: Whereabouts, share: number): Whereabouts => {
    const mix = (from: number, to: number) => from + (to - from) * share;
    return {
        person: null,
        chance: Math.min(a.chance, b.chance),
        centre: pointBetween(a.centre, b.centre, share),
        size: mix(a.size, b.size),
        box: {
            left: mix(a.box.left, b.box.left),
            top: mix(a.box.top, b.box.top),
            right: mix(a.box.right, b.box.right),
            bottom: mix(a.box.bottom, b.box.bottom),
        },
    };
};

/** Fills a fighter's short drop-outs within one take, so that the second pass can look there. */
export const carryOverDropOuts = (take: readonly FollowedStep[], role: Role): void => {
    for (const [start, end] of stretchesWhere(take, (step) => !step[role])) {
        const [from, to] = [take[start - 1]?.[role], take[end]?.[role]];
        if (!from || !to) continue;
        const [fromSec, toSec] = [take[start - 1].tSec, take[end].tSec];
        if (toSec - fromSec > LONGEST_DROP_SEC) continue;
        if (distance(from.centre, to.centre) > FARTHEST_DROP * from.size) continue;
        for (const step of take.slice(start, end)) {
            step[role] = placeBetween(from, to, (step.tSec - fromSec) / (toSec - fromSec));
        }
    }
};
