import { range } from 'd3-array';

import { distance } from '../pose/geometry';
import { torsoCentre, torsoLength, type Detection } from '../pose/skeleton';
import type { PlanStep, RefinePlan } from './detail';
import { findArmJumps } from './jumps';
import { expectBetween } from './match';

/** A punch lasts about 230 ms, so it shows on three or four of these frames. */
const DENSE_FRAMES_PER_SEC = 15;

/** Fighters who stand further apart, chest to chest, cannot reach each other even with a step. */
const IN_RANGE_TORSOS = 4;

/** A frame to look at, and where the fighters are expected on it. */
export interface Visit {
    tSec: number;
    /** On a step the first pass has already found the people. */
    isStep: boolean;
    /** On a step: whose arm has jumped by the next one. */
    jumps?: Record<'target' | 'opponent', boolean>;
    target: Detection;
    opponent: Detection | null;
}

const mayStrike = ({ target, opponent, contact }: PlanStep): boolean => {
    if (!target || contact === 'ground') return false;
    if (!opponent) return true;
    const torso = Math.max(torsoLength(target.joints), torsoLength(opponent.joints));
    const gap = distance(torsoCentre(target.joints), torsoCentre(opponent.joints));
    return gap <= IN_RANGE_TORSOS * torso;
};

const visitsBetween = (from: PlanStep, to: PlanStep): Visit[] => {
    const { target, opponent } = from;
    if (!target || to.afterCut || !(mayStrike(from) || mayStrike(to))) return [];
    const parts = Math.round((to.tSec - from.tSec) * DENSE_FRAMES_PER_SEC);
    return range(1, parts).map((part) => ({
        tSec: from.tSec + ((to.tSec - from.tSec) * part) / parts,
        isStep: false,
        target: expectBetween(target, to.target ?? target, part / parts),
        opponent: opponent
            ? expectBetween(opponent, to.opponent ?? opponent, part / parts)
            : to.opponent,
    }));
};

/** Every step with a target, and the frames between steps on which either fighter may strike. */
export const scheduleVisits = ({ steps, endSec }: RefinePlan): Visit[] => {
    const [ofTarget, ofOpponent] = [findArmJumps(steps, 'target'), findArmJumps(steps, 'opponent')];
    return steps.flatMap((step, index) => {
        const { tSec, target, opponent, contact } = step;
        if (!target || contact === 'ground' || tSec >= endSec) return [];
        const next = steps[index + 1] ?? { ...step, tSec: endSec, afterCut: false };
        const jumps = { target: ofTarget[index], opponent: ofOpponent[index] };
        return [{ tSec, isStep: true, jumps, target, opponent }, ...visitsBetween(step, next)];
    });
};
