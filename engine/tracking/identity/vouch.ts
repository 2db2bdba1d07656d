import { mean, quantile } from 'd3-array';

import { ROLES } from '../following';
import { BYSTANDER_POISE, looksLikeAFight, pairFit } from '../likely-fighters';
import { stretchesWhere } from '../nearby';
import type { Cast } from './cast';
import { nearestDistance } from './looks';
import { believedAs, type Beliefs } from './weigh-take';

/** The best fifth of a run's sightings must be this near the fighter's look. */
const RECOGNISED = { share: 0.2, distance: 0.075 };
const BESIDE_FIT = 0.4;
const OTHERS_FIGHT_SHARE = 0.15;

/**
 * Someone who only stays in view gathers odds with time, as a spectator does in a crowd shot. So a
 * run of sightings stands only if it looks like the fighter, or is beside the other, who does.
 */
export const dropUnvouched = (take: Beliefs, cast: Cast): void => {
    const beliefs = [...take.values()];
    const figures = { target: believedAs('target', take), opponent: believedAs('opponent', take) };
    const runs = ROLES.flatMap((role) =>
        stretchesWhere(figures[role], Boolean).map(([start, end]) => {
            const seen = figures[role].slice(start, end).filter((figure) => figure !== undefined);
            const distances = seen.map(({ look }) =>
                nearestDistance(look, cast[role], cast.weights),
            );
            const isRecognised =
                (quantile(distances, RECOGNISED.share) ?? 1) <= RECOGNISED.distance;
            return { role, start, seen, isRecognised };
        }),
    );
    const recognised = new Set(
        runs.flatMap(({ seen, isRecognised }) => (isRecognised ? seen : [])),
    );
    for (const { role, start, seen } of runs.filter(({ isRecognised }) => !isRecognised)) {
        const beside = mean(seen, (figure, at) => {
            const rival = figures[role === 'target' ? 'opponent' : 'target'][start + at];
            return rival && recognised.has(rival) ? pairFit(figure, rival) : 0;
        });
        if ((beside ?? 0) < BESIDE_FIT) seen.forEach((_, at) => beliefs[start + at][role].fill(0));
    }
};

/** Whether the target only looks on while two others fight: the tap was on the referee. */
export const isOnlooker = (beliefs: Beliefs, cast: Cast): boolean => {
    if (cast.poised >= BYSTANDER_POISE) return false;
    const othersFight = mean(beliefs, ([{ figures }, { target }]) => {
        const rest = figures.filter((_, person) => target[person] <= 0.5);
        return rest.length < figures.length ? Number(looksLikeAFight(rest)) : undefined;
    });
    return (othersFight ?? 0) >= OTHERS_FIGHT_SHARE;
};
