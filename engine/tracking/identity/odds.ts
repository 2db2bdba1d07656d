import { clamp, sharedArea } from '../../pose/geometry';
import type { Role } from '../following';
import { CLEAR_PERSON, pairFit, SURE_PERSON } from '../likely-fighters';
import type { Figure } from '../summary';
import type { Cast } from './cast';
import { nearestDistance, STRANGER_DISTANCE } from './looks';

/** How strongly one sighting counts. Successive sightings repeat each other's errors, so these are low. */
const WEIGHT = { asFighter: 2.5, whichFighter: 3, score: 0.5, scoreAlone: 1.5 };
const PAIR_ODDS = { apart: 0.5, squaredUp: 1.5 };

/** A faint detection beside a clear one is someone half hidden. One on its own is seldom anyone. */
const realness = ({ box, score }: Figure, everyone: readonly Figure[]) => {
    const isCovered = everyone.some(
        (other) => other.score >= CLEAR_PERSON && sharedArea(box, other.box) > 0,
    );
    return clamp(score / SURE_PERSON) ** (isCovered ? WEIGHT.score : WEIGHT.scoreAlone);
};

/** How much likelier someone is each fighter than a bystander, by look and posture. */
export const oddsOf = (
    figure: Figure,
    everyone: readonly Figure[],
    cast: Cast,
): Record<Role, number> => {
    const [target, opponent, others] = [cast.target, cast.opponent, cast.others].map((known) =>
        nearestDistance(figure.look, known, cast.weights),
    );
    const nearest = Math.min(target, opponent);
    const asFighter =
        (Math.min(others, STRANGER_DISTANCE) / nearest) ** WEIGHT.asFighter *
        (1 + figure.poised) *
        realness(figure, everyone);
    const as = (own: number) => asFighter * (nearest / own) ** (WEIGHT.whichFighter * cast.telling);
    return { target: as(target), opponent: as(opponent) };
};

/** How much likelier two people are the pair for standing as they do. */
export const pairOdds = (a: Figure, b: Figure): number =>
    PAIR_ODDS.apart + PAIR_ODDS.squaredUp * pairFit(a, b);
