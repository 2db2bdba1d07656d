import { greatest, min, sum } from 'd3-array';

import type { FighterPick } from '~/contract/setup';

import { boxOverlap } from '../../pose/geometry';
import type { Figure } from '../summary';
import { learnCast, type Cast } from './cast';
import { meanLook, nearestDistance, type Look } from './looks';
import type { Pointed } from './pointed';
import { trailOf, type Trail } from './trails';

/** Referees stand like fighters about a tenth of the time, and fighters over a third. */
export const BYSTANDER_POISE = 0.2;
const SHARED_BOX = { overlap: 0.2, steps: 3 };

interface Seeded {
    cast: Cast;
    picked: Figure | undefined;
}

/**
 * Learns everyone's looks from the pick. A fighter and the referee beside them can share one box,
 * so when the pick turns out to be a bystander, a fighter in that box is taken instead.
 */
export const growFromPick = (
    pick: FighterPick,
    pointed: Pointed | null,
    trails: readonly Trail[],
    refused: Trail[],
): Seeded => {
    const growFrom = (picked: Figure | undefined, look: Look): Seeded => {
        const { first = 0, figures = [], looks = [] } = trailOf(trails, picked) ?? {};
        return {
            picked,
            cast: learnCast(trails, { first, figures, looks: [look, ...looks] }, refused),
        };
    };
    const tapped = growFrom(pointed?.figure, Uint8Array.from(pick.look));
    if (!pointed || tapped.cast.poised >= BYSTANDER_POISE) return tapped;

    const { take, index, figure } = pointed;
    const inTheBox = take
        .slice(Math.max(0, index - SHARED_BOX.steps), index + SHARED_BOX.steps + 1)
        .flatMap(({ figures }) => figures)
        .filter(({ box }) => boxOverlap(box, figure.box) >= SHARED_BOX.overlap);
    // On the shared frame itself every look is a mixture, so only a trail that leads out of it counts.
    const other = greatest(inTheBox, (candidate) => {
        const { figures = [], looks = [] } = trailOf(trails, candidate) ?? {};
        const unlike = min(looks, (look) => nearestDistance(look, tapped.cast.target)) ?? 0;
        return unlike * sum(figures, ({ poised }) => poised);
    });
    if (!other) return tapped;
    const meant = growFrom(other, other.look);
    const { target, opponent, others, poised } = meant.cast;
    const usual = meanLook(tapped.cast.target);
    const wasNeitherFighter =
        nearestDistance(usual, others) < nearestDistance(usual, [...target, ...opponent]);
    return poised >= BYSTANDER_POISE && wasNeitherFighter ? meant : tapped;
};
