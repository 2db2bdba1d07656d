import { hipCentre, shoulderCentre } from '../../pose/skeleton';
import { between } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { outOf } from './candidates';
import type { Judged } from './judge';
import type { Look } from './looks';

interface Surroundings {
    frames: readonly FightFrame[];
    looks: readonly Look[];
    /** Every likely strike of the same fighter, in order. */
    peaks: readonly Judged[];
}

type Veto = (peak: Judged, around: Surroundings) => boolean;

/** A limb is held when it is watched for at least `seenSec` and never comes half way back. */
const HELD = { withinSec: 0.85, seenSec: 0.6 };
const GROUND_SEC = 0.5;
const WITH_KICK_SEC = 0.2;
const STANDING_OUT = 0.5;

/** A long guard, a frame or a grip. */
const isHeldOut: Veto = (peak, { looks }) => {
    const after = between(looks, peak.tSec, peak.tSec + HELD.withinSec);
    const halfWayBack = outOf(peak, peak.look) - peak.rise / 2;
    return (
        after.some(({ tSec }) => tSec - peak.tSec >= HELD.seenSec) &&
        after.every((look) => outOf(peak, look) > halfWayBack)
    );
};

/** Limbs fly about on the way to the ground and on the way up. */
const isScramble: Veto = ({ tSec, look: { fighter } }, { frames }) =>
    shoulderCentre(fighter.joints).y > hipCentre(fighter.joints).y ||
    between(frames, tSec - GROUND_SEC, tSec + GROUND_SEC).some(
        ({ contact }) => contact === 'ground',
    );

/** In a close-up the models fold legs into the picture, so a kick must start from a standing leg. */
const neverStood: Veto = (peak) =>
    peak.kind === 'leg' && outOf(peak, peak.look) - peak.rise > STANDING_OUT;

const swingsWithKick: Veto = ({ tSec, kind }, { peaks }) =>
    kind === 'arm' &&
    between(peaks, tSec - WITH_KICK_SEC, tSec + WITH_KICK_SEC).some(
        (other) => other.kind === 'leg',
    );

/** Whether a movement that the networks take for a strike is plainly something else. */
export const isVetoed: Veto = (peak, around) =>
    [isHeldOut, isScramble, neverStood, swingsWithKick].some((veto) => veto(peak, around));
