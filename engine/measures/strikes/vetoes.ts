import { hipCentre, shoulderCentre } from '../../pose/skeleton';
import { between } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { outOf } from './candidates';
import type { Judged } from './judge';
import type { Look } from './looks';

type Veto = (peak: Judged, looks: readonly Look[], frames: readonly FightFrame[]) => boolean;

/** A limb is held when it is watched for at least `seenSec` and is never half way back. */
const HELD = { withinSec: 0.85, seenSec: 0.6 };
const GROUND_SEC = 0.5;
const STANDING_OUT = 0.5;
const LEG_UP = { withinSec: 0.15, leastSec: 0.09 };
/** From hips to foot along the picture, in torso lengths. */
const KICK_REACH = { least: 0.8, unmistakable: 1.6 };

const halfWayOut = (peak: Judged): number => outOf(peak, peak.look) - peak.rise / 2;

/** A long guard, a frame or a grip. */
const isHeldOut: Veto = (peak, looks) =>
    [
        between(looks, peak.tSec - HELD.withinSec, peak.tSec),
        between(looks, peak.tSec, peak.tSec + HELD.withinSec),
    ].some(
        (watched) =>
            watched.some(({ tSec }) => Math.abs(tSec - peak.tSec) >= HELD.seenSec) &&
            watched.every((look) => outOf(peak, look) > halfWayOut(peak)),
    );

/** Limbs fly about on the way to the ground and on the way up. */
const isScramble: Veto = ({ tSec, look: { fighter } }, _, frames) =>
    shoulderCentre(fighter.joints).y > hipCentre(fighter.joints).y ||
    between(frames, tSec - GROUND_SEC, tSec + GROUND_SEC).some(
        ({ contact }) => contact === 'ground',
    );

/** In a close-up the models fold legs into the picture, so a kick must start from a standing leg. */
const neverStood: Veto = (peak) => outOf(peak, peak.look) - peak.rise > STANDING_OUT;

/** A misplaced leg jumps for a frame or two and goes nowhere. A real one takes its time. */
const isFlicker: Veto = (peak, looks) => {
    const raised = between(looks, peak.tSec - LEG_UP.withinSec, peak.tSec + LEG_UP.withinSec)
        .flatMap(({ tSec, leg }) =>
            [leg.left, leg.right].map(({ out, reach }) => ({ tSec, out, reach })),
        )
        .filter(({ out }) => out > halfWayOut(peak));
    const reach = Math.max(...raised.map((leg) => leg.reach));
    if (reach >= KICK_REACH.unmistakable) return false;
    if (peak.family.kick > peak.family.knee && reach < KICK_REACH.least) return true;
    return raised.every(({ tSec }) => tSec - raised[0].tSec < LEG_UP.leastSec);
};

const VETOES = { arm: [isScramble, isHeldOut], leg: [isScramble, neverStood, isFlicker] };

/** Whether a movement that the networks take for a strike is plainly something else. */
export const isVetoed: Veto = (peak, looks, frames) =>
    VETOES[peak.kind].some((veto) => veto(peak, looks, frames));
