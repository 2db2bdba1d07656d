import { greatest, min, sum } from 'd3-array';

import type { FighterPick } from '~/contract/setup';

import { boxOverlap } from '../../pose/geometry';
import { BYSTANDER_POISE } from '../likely-fighters';
import type { Figure } from '../summary';
import { learnCast, type Cast } from './cast';
import { relearnCast } from './fleeting-pick';
import { meanLook, nearestDistance, type Look } from './looks';
import type { Pointed } from './pointed';
import { isLasting, trailOf, type Trail } from './trails';

const SHARED_BOX = { overlap: 0.2, steps: 3 };

interface Seeded {
    cast: Cast;
    picked: Figure | undefined;
}

/**
 * A fighter and the referee beside them can share one box, so when the pick turns out to be a
 * bystander, a fighter in that box is taken instead.
 */
const findMeant = (
    pick: FighterPick,
    pointed: Pointed | null,
    trails: readonly Trail[],
    learnFrom: (trail: Trail) => Cast,
): Seeded => {
    const growFrom = (picked: Figure | undefined, look: Look): Seeded => {
        const { first = 0, figures = [], looks = [] } = trailOf(trails, picked) ?? {};
        return { picked, cast: learnFrom({ first, figures, looks: [look, ...looks] }) };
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

/** Learns everyone's looks from the pick. There is no cast where the pick may be either fighter. */
export const growFromPick = (
    pick: FighterPick,
    pointed: Pointed | null,
    trails: readonly Trail[],
    refused: Trail[],
): { cast: Cast | null; picked: Figure | undefined } => {
    const learnFrom = (trail: Trail) => learnCast(trails, trail, refused);
    const { cast, picked } = findMeant(pick, pointed, trails, learnFrom);
    const lasting = trails.filter(isLasting);
    const isFleeting = pointed && pointed.figure === picked && !trailOf(lasting, picked);
    return { picked, cast: isFleeting ? relearnCast(pointed, cast, lasting, learnFrom) : cast };
};
