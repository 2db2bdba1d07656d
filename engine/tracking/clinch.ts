import { least, mean } from 'd3-array';

import { clamp, distance } from '../pose/geometry';
import { movePlace, ramp } from './body';
import { seenFighters, type FollowedStep } from './following';
import { CLEAR_PERSON } from './likely-fighters';
import { steadiest, stretchesWhere } from './nearby';

// Where each sign of a clinch begins, and where it is plain. Lengths are in torsos.
const NECKS_APART = [1.3, 0.9] as const;
/** A fighter who is only behind the other stands higher on the picture, or looks smaller. */
const FEET_APART = [0.65, 0.35] as const;
const SIZE_RATIO = [1.55, 1.25] as const;
/** In a close-up, size is the only sign of depth. */
const CLOSE_UP_SIZE_RATIO = [1.2, 1.05] as const;
const CHEST_TO_FLOOR = 1.7;

/** In steps of plain evidence: a clinch must last most of a second. */
const CHANGE_COST = 1.75;
/** Two who hold each other are often found as one. Such a step counts this much, for this long. */
const MERGED = { weight: 0.6, longestSteps: 50, openEnded: 3, chance: 0.85 };

/** How much a step looks like a clinch, from -1 to 1, or `null` unless both fighters were seen. */
const clinchSign = (step: FollowedStep): number | null => {
    const [a, b] = seenFighters(step);
    if (!b) return null;
    const size = (a.size + b.size) / 2;
    const isCloseUp = [a, b].some(
        (body) => step.content.bottom - body.centre.y < CHEST_TO_FLOOR * body.size,
    );
    const [unlike, alike] = isCloseUp ? CLOSE_UP_SIZE_RATIO : SIZE_RATIO;
    const sign = Math.min(
        ramp(distance(a.neck, b.neck) / size, ...NECKS_APART),
        ramp(Math.abs(a.box.bottom - b.box.bottom) / size, ...FEET_APART),
        ramp(Math.max(a.size / b.size, b.size / a.size), unlike, alike),
    );
    // The box of someone half hidden ends anywhere, so it says little.
    return (2 * sign - 1) * clamp(Math.min(a.score, b.score) / CLEAR_PERSON);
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

/** With one end unseen, as at a cut, a merge counts only in proportion to the hold that was seen. */
const openEndedSteps = (signs: readonly (number | null)[], from: number, direction: number) => {
    let held = 0;
    while ((signs[from + held * direction] ?? 0) > 0) held++;
    return held * MERGED.openEnded;
};

export const markClinches = (take: readonly FollowedStep[]): void => {
    const signs = take.map(clinchSign);
    const evidence = signs.map((sign) => sign ?? -1);
    const nearestWithBoth = [...take];
    for (const [start, end] of stretchesWhere(signs, (sign) => sign === null)) {
        const ends = [start - 1, end].filter((index) => index in take);
        const atEnds = mean(ends, (index) => signs[index]) ?? -1;
        const reach =
            ends.length === 2
                ? MERGED.longestSteps
                : openEndedSteps(signs, ends[0], start > 0 ? -1 : 1);
        for (let index = start; index < end; index++) {
            const nearest = least(ends, (other) => Math.abs(other - index));
            const isOneSeen = take[index].target ?? take[index].opponent;
            if (nearest === undefined || Math.abs(nearest - index) > reach || !isOneSeen) continue;
            evidence[index] = MERGED.weight * atEnds;
            nearestWithBoth[index] = take[nearest];
        }
    }
    steadiest(evidence, () => CHANGE_COST).forEach((isHeld, index) => {
        if (!isHeld || take[index].contact !== 'apart') return;
        take[index].contact = 'clinch';
        placeMerged(take[index], nearestWithBoth[index]);
    });
};
