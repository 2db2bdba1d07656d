import { mean } from 'd3-array';

import { distance } from '../pose/geometry';
import { AT_EDGE, movePlace, ramp } from './body';
import { seenFighters, type FollowedStep } from './following';
import { steadiest, stretchesWhere } from './nearby';

// Where each sign of a clinch begins, and where it is plain. Lengths are in torsos.
const NECKS_APART = [1.3, 0.9] as const;
/** A fighter who is only behind the other stands higher on the picture, or looks smaller. */
const FEET_APART = [0.65, 0.35] as const;
const SIZE_RATIO = [1.55, 1.25] as const;
/** In a close-up, size is the only sign of depth. */
const CLOSE_UP_SIZE_RATIO = [1.2, 1.05] as const;

/** In steps of plain evidence: a clinch must last most of a second. */
const CHANGE_COST = 1.75;
/** Two who hold each other are often found as one. Such a step counts this much, for this long. */
const MERGED = { weight: 0.6, longestSec: 15, chance: 0.85 };

/** How much a step looks like a clinch, from -1 to 1, or `null` unless both fighters were seen. */
const clinchSign = (step: FollowedStep): number | null => {
    const [a, b] = seenFighters(step);
    if (!b) return null;
    const size = (a.size + b.size) / 2;
    const isCloseUp = Math.max(a.box.bottom, b.box.bottom) >= step.content.bottom - AT_EDGE;
    const [unlike, alike] = isCloseUp ? CLOSE_UP_SIZE_RATIO : SIZE_RATIO;
    const sign = Math.min(
        ramp(distance(a.neck, b.neck) / size, ...NECKS_APART),
        ramp(Math.abs(a.box.bottom - b.box.bottom) / size, ...FEET_APART),
        ramp(Math.max(a.size / b.size, b.size / a.size), unlike, alike),
    );
    return 2 * sign - 1;
};

/** Puts a fighter who has merged with the other on the side where they were last seen. */
const placeMerged = (step: FollowedStep, { target, opponent }: FollowedStep): void => {
    const seen = step.target ?? step.opponent;
    if (!target || !opponent || !seen) return;
    const beside = (side: number) => ({
        ...movePlace(seen, (side * (target.centre.x - opponent.centre.x)) / 2),
        person: null,
        chance: MERGED.chance,
    });
    step.target ??= beside(1);
    step.opponent ??= beside(-1);
};

export const markClinches = (take: readonly FollowedStep[]): void => {
    const signs = take.map(clinchSign);
    const evidence = signs.map((sign) => sign ?? -1);
    const nearestWithBoth = [...take];
    for (const [start, end] of stretchesWhere(signs, (sign) => sign === null)) {
        const atEnds = mean([signs[start - 1], signs[end]], (sign) => sign);
        if (atEnds === undefined || take[end - 1].tSec - take[start].tSec > MERGED.longestSec)
            continue;
        for (let index = start; index < end; index++) {
            if (take[index].target || take[index].opponent)
                evidence[index] = MERGED.weight * atEnds;
            const isEarly = start > 0 && (end === take.length || index - start < end - index);
            nearestWithBoth[index] = take[isEarly ? start - 1 : end];
        }
    }
    steadiest(evidence, () => CHANGE_COST).forEach((isHeld, index) => {
        if (!isHeld || take[index].contact !== 'apart') return;
        take[index].contact = 'clinch';
        placeMerged(take[index], nearestWithBoth[index]);
    });
};
