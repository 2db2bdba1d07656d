import { median } from 'd3-array';

import { clamp } from '../../pose/geometry';
import { between } from '../../spans';
import type { Fighter } from '../fight';
import { steadiest } from '../nearby';
import { ARMS, gainFromSwap, LEGS, swapFighterSides, type Pair } from './sides';

const TORSO_NEARBY_SEC = 1;
/** Across a longer gap, limbs can really have changed places. */
const CONTINUOUS_SEC = 0.25;
/**
 * Overruling the models for a second costs as much as joints that jump this many torso lengths.
 * Arms really do change places within a frame or two, in a combination.
 */
const OVERRULE_COST = { arms: 16, legs: 2 };

interface Sighted {
    tSec: number;
    spanSec: number;
    fighter: Fighter;
}

const isSeen = ({ fighter }: Sighted) => fighter.coarse !== null || fighter.fine !== null;

/** Undoes short runs in which the models mistook left for right: limbs do not jump there and back. */
const repairSides = (
    sightings: readonly Sighted[],
    pairs: readonly Pair[],
    cost: number,
): Sighted[] => {
    const seen = sightings.filter(isSeen);
    const swapped = steadiest(
        seen.map(({ spanSec }) => -cost * spanSec),
        (index) => {
            const [before, { tSec, fighter }] = [seen[index - 1], seen[index]];
            const continuity = clamp(2 - (tSec - before.tSec) / CONTINUOUS_SEC);
            const gain = gainFromSwap(before.fighter.joints, fighter.joints, pairs);
            return (-continuity * gain) / fighter.torso;
        },
    );
    const mistaken = new Set(seen.filter((_, index) => swapped[index]));
    return sightings.map((sighted) =>
        mistaken.has(sighted)
            ? { ...sighted, fighter: swapFighterSides(sighted.fighter, pairs) }
            : sighted,
    );
};

/** One fighter through a shot, with left and right kept straight and a steady unit of length. */
export const steadyFighter = (sightings: readonly Sighted[]): Fighter[] => {
    const armsRight = repairSides(sightings, ARMS, OVERRULE_COST.arms);
    return repairSides(armsRight, LEGS, OVERRULE_COST.legs).map(({ tSec, fighter }) => {
        const nearby = between(sightings, tSec - TORSO_NEARBY_SEC, tSec + TORSO_NEARBY_SEC);
        return { ...fighter, torso: median(nearby, (near) => near.fighter.torso) ?? fighter.torso };
    });
};
