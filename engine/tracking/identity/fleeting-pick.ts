import { areBeside } from '../body';
import { ROLES } from '../following';
import { CLEAR_PERSON } from '../likely-fighters';
import { certainLinks } from '../links';
import type { Figure } from '../summary';
import type { Cast } from './cast';
import type { Pointed } from './pointed';
import { trailOf, type Trail } from './trails';
import { believedAs, weighTake } from './weigh-take';

/** An opponent who vanished beside the pick this few steps away is likely in the picked box. */
const MERGED_STEPS = 7;
/** Movement alone is trusted for this many steps. */
const BLIND_STEPS = 3;
/** Steps farther away than this say nothing of who was picked. */
const NEARBY_STEPS = 50;

const holdsBoth = ({ take, index, figure }: Pointed, cast: Cast): boolean => {
    const beliefs = weighTake(take, cast, figure);
    const [targets, opponents] = ROLES.map((role) => believedAs(role, beliefs));
    const pickStep = [...beliefs.keys()].indexOf(take[index]);
    const areMerging = (target: Figure | undefined, step: number) =>
        Math.abs(step - pickStep) <= MERGED_STEPS &&
        target &&
        opponents[step] &&
        areBeside(target, opponents[step]);
    return !opponents[pickStep] && targets.some(areMerging);
};

/** The trail that a sighting's movement certainly leads to, whatever happens to its look. */
const walkFrom = (
    { take, index, figure }: Pointed,
    direction: number,
    trails: readonly Trail[],
) => {
    let last: Figure | undefined = figure;
    const clearAt = (away: number) =>
        take[index + direction * away]?.figures.filter(
            (other) => other === last || other.score >= CLEAR_PERSON,
        ) ?? [];
    for (let away = 0; last && away < BLIND_STEPS && !trailOf(trails, last); away++) {
        const [here, next] = [clearAt(away), clearAt(away + 1)];
        last = next[certainLinks(here, next, null).indexOf(here.indexOf(last))];
    }
    return trailOf(trails, last);
};

const isOpponent = ({ take, index, figure }: Pointed, cast: Cast, anchor: Trail): boolean => {
    const belief = weighTake(take, cast, anchor.figures[0]).get(take[index]);
    const person = take[index].figures.indexOf(figure);
    return belief !== undefined && belief.opponent[person] > belief.target[person];
};

/**
 * The look of a pick that is on no lasting trail cannot be trusted. So looks are learnt again from
 * a trail that it leads to, which must lead back to it. `null` where it may be either fighter.
 */
export const relearnCast = (
    { take, index, figure }: Pointed,
    fromPick: Cast,
    lasting: readonly Trail[],
    learnFrom: (trail: Trail) => Cast,
): Cast | null => {
    const start = Math.max(0, index - NEARBY_STEPS);
    const pick = { figure, take: take.slice(start, index + NEARBY_STEPS), index: index - start };
    if (holdsBoth(pick, fromPick)) return null;
    const { longest, telling } = fromPick;
    const anchor =
        telling === 1 && lasting.includes(longest)
            ? longest
            : (walkFrom(pick, -1, lasting) ?? walkFrom(pick, 1, lasting));
    if (!anchor) return fromPick;
    const cast = learnFrom(anchor);
    return isOpponent(pick, cast, anchor) ? null : cast;
};
