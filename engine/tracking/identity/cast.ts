import { greatest, mean, min, sort, sum } from 'd3-array';

import { clamp } from '../../pose/geometry';
import { pairFit } from '../likely-fighters';
import type { Figure } from '../summary';
import {
    lookDistance,
    meanLook,
    nearestDistance,
    PART_WEIGHTS,
    partDistance,
    typicalLooks,
    type Look,
} from './looks';
import { isLasting, type Trail } from './trails';

const ROUNDS = 5;
const MOST_LOOKS = { seed: 2, fighter: 5, others: 8, examples: 300 };
/** A trail teaches a fighter's look when it is this near it, and this many times farther from any other. */
const CLEAR_MATCH = { distance: 0.085, lead: 1.4 };
/** Between these distances of their mean looks, two fighters go from alike to plainly different. */
const TELLING = { none: 0.02, full: 0.05 };

/** Someone with their hands down can be the opponent, but only if they stay within reach. */
const HANDS_DOWN_MERIT = 0.15;
const ENGAGED = 0.12;

/** How the people in a video look. */
export interface Cast {
    target: Look[];
    opponent: Look[];
    /** The referee, the corners and the crowd. */
    others: Look[];
    /** The parts that differ most between the two fighters weigh most. */
    weights: readonly number[];
    /** How far looks can tell the two apart, 0 to 1. */
    telling: number;
    /** How much of the time the target stands like a fighter. */
    poised: number;
    /** The longest trail that the target's looks were learnt from. */
    longest: Trail;
}

const spread = <Item>(items: readonly Item[]): Item[] => {
    const stride = Math.ceil(items.length / MOST_LOOKS.examples);
    return items.filter((_, index) => index % stride === 0);
};

const looksOf = (trails: readonly Trail[]) => spread(trails.flatMap(({ looks }) => looks));

/** Between people in like kit a trail can change hands, so only what is like its first look is sure. */
const seedLooks = ({ looks }: Trail) =>
    sort(looks, (look) => lookDistance(look, looks[0])).slice(0, MOST_LOOKS.seed);

const byStep = (trails: readonly Trail[]): Map<number, Figure> =>
    new Map(
        trails.flatMap(({ first, figures }) => figures.map((figure, at) => [first + at, figure])),
    );

const stepsShared = ({ first, figures }: Trail, steps: Map<number, Figure>) =>
    figures.filter((_, at) => steps.has(first + at)).length;

/** Nobody is in two places at once, so of trails that overlap only the earlier in the list is kept. */
const oneAtATime = (trails: readonly Trail[]): Trail[] => {
    const taken = new Map<number, Figure>();
    return trails.filter((trail) => {
        if (stepsShared(trail, taken) > 0) return false;
        trail.figures.forEach((figure, at) => taken.set(trail.first + at, figure));
        return true;
    });
};

/** The trails that plainly match, the best first. One good second vouches for the whole trail. */
const matching = (trails: readonly Trail[], own: Look[], rest: Look[], cast: Cast): Trail[] =>
    trails
        .flatMap((trail) => {
            const from = (known: Look[]) =>
                min(trail.looks, (look) => nearestDistance(look, known, cast.weights)) ?? 1;
            const apart = from(own);
            const clear = apart <= CLEAR_MATCH.distance && apart * CLEAR_MATCH.lead <= from(rest);
            return clear ? [{ trail, apart }] : [];
        })
        .sort((a, b) => a.apart - b.apart)
        .map(({ trail }) => trail);

/** A trail of whoever spends the most time squared up to the target. */
const likeliestOpponent = (trails: readonly Trail[], target: Map<number, Figure>) => {
    const rivals = spread(trails.filter((trail) => stepsShared(trail, target) > 0)).map(
        (trail) => ({
            trail,
            look: meanLook(trail.looks),
            merit: sum(trail.figures, (figure, at) => {
                const facing = target.get(trail.first + at);
                return facing ? pairFit(facing, figure) * (HANDS_DOWN_MERIT + figure.poised) : 0;
            }),
        }),
    );
    const support = (look: Look) =>
        sum(rivals, (rival) =>
            lookDistance(look, rival.look) <= CLEAR_MATCH.distance ? rival.merit : 0,
        );
    const engaged = rivals.filter(
        ({ trail, merit }) => merit >= ENGAGED * stepsShared(trail, target),
    );
    return greatest(engaged, ({ look, merit }) => support(look) + merit)?.trail;
};

const compare = (target: Look[], opponent: Look[]): Pick<Cast, 'weights' | 'telling'> => {
    if (opponent.length === 0) return { weights: PART_WEIGHTS, telling: 1 };
    const [a, b] = [meanLook(target), meanLook(opponent)];
    const differences = PART_WEIGHTS.map((_, part) => partDistance(a, b, part));
    const usual = mean(differences) || 1;
    const weights = PART_WEIGHTS.map(
        (weight, part) =>
            (weight * (1 + (differences[part] >= 0 ? differences[part] : usual) / usual)) / 2,
    );
    const apart = lookDistance(a, b, weights);
    return { weights, telling: clamp((apart - TELLING.none) / (TELLING.full - TELLING.none)) };
};

/** Grows the looks of both fighters and of everyone else outward from the pick, on plain matches only. */
export const learnCast = (allTrails: readonly Trail[], picked: Trail, refused: Trail[]): Cast => {
    const trails = allTrails.filter(isLasting);
    const allowed = trails.filter((trail) => !refused.includes(trail));
    const typical = (looks: Look[]) => typicalLooks(looks, MOST_LOOKS.fighter);
    // Someone refused who looks just like the pick says nothing about any other moment.
    const strangers = typical(looksOf(refused)).filter(
        (look) => nearestDistance(look, picked.looks) > TELLING.full,
    );
    let cast: Cast = {
        target: [],
        opponent: [],
        others: [],
        poised: 1,
        longest: picked,
        ...compare([], []),
    };
    let opponents: Trail[] = [];
    for (let round = 0; round < ROUNDS; round++) {
        const notTarget = [...cast.opponent, ...cast.others, ...strangers];
        const targets = oneAtATime([picked, ...matching(allowed, cast.target, notTarget, cast)]);
        const target = round === 0 ? seedLooks(picked) : typical(looksOf(targets));
        const targetSteps = byStep(targets);
        const rest = trails.filter(({ first, figures }) => targetSteps.get(first) !== figures[0]);

        // The first guess may have been the referee: what was learnt stands only if it is confirmed.
        const rival = likeliestOpponent(rest, targetSteps);
        const alike =
            !rival || opponents.includes(rival)
                ? matching(rest, cast.opponent, [...target, ...cast.others], cast)
                : matching(rest, typical(rival.looks), target, cast);
        opponents = oneAtATime(rival ? [rival, ...alike] : alike);
        const opponentSteps = byStep(opponents);

        const others = rest.filter(
            (trail) =>
                opponentSteps.get(trail.first) !== trail.figures[0] &&
                [targetSteps, opponentSteps].every((steps) => stepsShared(trail, steps) > 1),
        );
        const opponent = typical(looksOf(opponents));
        cast = {
            target,
            opponent,
            others: [
                ...typicalLooks(looksOf(others), MOST_LOOKS.others),
                ...strangers.filter((look) => nearestDistance(look, opponent) > TELLING.full),
            ],
            poised: mean(targetSteps.values(), (figure) => figure.poised) ?? 1,
            longest: greatest(targets, ({ figures }) => figures.length) ?? picked,
            ...compare(looksOf(targets), looksOf(opponents)),
        };
    }
    return cast;
};
