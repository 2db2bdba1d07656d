import { least, mean, median } from 'd3-array';

import { clamp, distance } from '../pose/geometry';
import { meanSize, movePlace, ramp } from './body';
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
const MERGED = { weight: 0.6, longestSteps: 50, chance: 0.85 };
/** With one end unseen, as at a cut, a merge counts for this long, or this many times the hold that was seen. */
const OPEN_ENDED = { steps: 10, timesHeld: 3 };
/** The steps beside a merge that show where the two were heading, and how near their necks must get. */
const RUSH = { steps: 4, endsWithin: 1.8 };

/** How the two stand to each other, or `null` unless both were seen. */
const spacingOf = (step: FollowedStep) => {
    const [a, b] = seenFighters(step);
    if (!b) return null;
    return {
        necks: distance(a.neck, b.neck) / meanSize(a, b),
        feet: Math.abs(a.box.bottom - b.box.bottom) / meanSize(a, b),
        sizeRatio: Math.max(a.size / b.size, b.size / a.size),
        score: Math.min(a.score, b.score),
        isCloseUp: [a, b].some(
            ({ centre, size }) => step.content.bottom - centre.y < CHEST_TO_FLOOR * size,
        ),
    };
};

type Spacing = NonNullable<ReturnType<typeof spacingOf>>;

/** How much it looks like a clinch, from -1 to 1. */
const clinchSign = ({ necks, feet, sizeRatio, score, isCloseUp }: Spacing): number => {
    const [unlike, alike] = isCloseUp ? CLOSE_UP_SIZE_RATIO : SIZE_RATIO;
    const sign = Math.min(
        ramp(necks, ...NECKS_APART),
        ramp(feet, ...FEET_APART),
        ramp(sizeRatio, unlike, alike),
    );
    // The box of someone half hidden ends anywhere, so it says little.
    return (2 * sign - 1) * clamp(score / CLEAR_PERSON);
};

/**
 * The same for a merge, from the steps that lead away from it. Fighters who rush in are found as one
 * before their necks are near, but two who close at the same depth cannot be one behind the other.
 */
const mergeSign = (away: readonly Spacing[]): number => {
    const rush = away.slice(0, RUSH.steps);
    const [last, first] = [rush[0], rush.at(RUSH.steps - 1)];
    const isRush = first && first.necks > NECKS_APART[0] && last.necks <= RUSH.endsWithin;
    if (!isRush || last.isCloseUp) return clinchSign(last);
    const usual = (name: 'feet' | 'sizeRatio' | 'score') => median(rush, (each) => each[name]) ?? 0;
    const heading = {
        ...last,
        necks: 2 * last.necks - first.necks,
        feet: usual('feet'),
        sizeRatio: usual('sizeRatio'),
        score: usual('score'),
    };
    return Math.max(clinchSign(last), clinchSign(heading));
};

/** What the sightings from `index` on, in one direction, say of the merge that ends there. */
const endOfMerge = (spacings: readonly (Spacing | null)[], index: number, direction: number) => {
    const away: Spacing[] = [];
    for (let next; (next = spacings[index + away.length * direction]);) away.push(next);
    if (away.length === 0) return [];
    const held = [...away.map(clinchSign), 0].findIndex((sign) => sign <= 0);
    const reach = Math.max(held * OPEN_ENDED.timesHeld, away[0].isCloseUp ? 0 : OPEN_ENDED.steps);
    return [{ index, reach, sign: mergeSign(away) }];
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
    const spacings = take.map(spacingOf);
    const evidence = spacings.map((spacing) => (spacing ? clinchSign(spacing) : -1));
    const nearestWithBoth = [...take];
    for (const [start, end] of stretchesWhere(spacings, (spacing) => !spacing)) {
        const ends = [...endOfMerge(spacings, start - 1, -1), ...endOfMerge(spacings, end, 1)];
        for (let index = start; index < end; index++) {
            const nearest = least(ends, (other) => Math.abs(other.index - index));
            if (!nearest || !(take[index].target ?? take[index].opponent)) continue;
            const reach = ends.length === 2 ? MERGED.longestSteps : nearest.reach;
            if (Math.abs(nearest.index - index) > reach) continue;
            evidence[index] = MERGED.weight * (mean(ends, ({ sign }) => sign) ?? 0);
            nearestWithBoth[index] = take[nearest.index];
        }
    }
    steadiest(evidence, () => CHANGE_COST).forEach((isHeld, index) => {
        if (!isHeld || take[index].contact !== 'apart') return;
        take[index].contact = 'clinch';
        placeMerged(take[index], nearestWithBoth[index]);
    });
};
