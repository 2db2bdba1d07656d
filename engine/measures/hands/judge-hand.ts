import { clamp } from '../../pose/geometry';
import type { HandReading } from '../scene';
import { bandOf, isDown } from './height-scale';
import type { WristSighting } from './wrist-sighting';

const P = (globalThis as unknown as { P?: Record<string, number> }).P ?? {};

/** A glove reaches higher than usual from a steep forearm, by this share of the extra rise. */
const FOREARM = { usualRise: 0.15, gloveShare: 0.25, fullLength: 0.35 };
const CLEAR_VISIBILITY = 0.6;
const COARSE_SCORE = { guessing: 0.15, clear: 0.3 };
/** How much it counts against "down" that one model puts the wrist higher. */
const DISSENT = 0.3;
/** In torso lengths, after discounting for doubt: a hand nearer the line is not called. */
const LEAST_MARGIN = 0.01;
const LEAST_CLARITY = 0.15;

/**
 * When they cannot find a raised glove, both models leave the wrist low, by the elbow or on the
 * other hand. So "down" needs a wrist in plain view at the end of a whole forearm.
 */
const clarityOf = (sighting: WristSighting): number => {
    const { height, coarseScore = COARSE_SCORE.clear, visibility = 0, forearmLength } = sighting;
    const { guessing, clear } = COARSE_SCORE;
    const found =
        clamp((coarseScore - guessing) / (clear - guessing)) *
        clamp(1 - 2 * sighting.armsConfusable);
    if (!isDown(height)) return found;
    const whole = clamp(visibility / CLEAR_VISIBILITY) * clamp(forearmLength / FOREARM.fullLength);
    return found * whole ** 2 * clamp(1 - 2 * sighting.behindBody);
};

export const judgeHand = (sighting: WristSighting): HandReading | null => {
    const { height, highest, forearmRise } = sighting;
    const clarity = clarityOf(sighting);
    if (clarity < (P.lc ?? LEAST_CLARITY)) return null;
    const glove = height + FOREARM.gloveShare * (forearmRise - FOREARM.usualRise);
    const margin = clarity * (isDown(height) ? -glove - DISSENT * (highest - height) : glove);
    const call = isDown(height) ? 'down' : 'up';
    return {
        height,
        band: bandOf(height),
        guard: margin < (P.m ?? LEAST_MARGIN) ? null : call,
        confidence: 0.97 - 0.37 * Math.exp(-Math.max(0, margin) / 0.12),
    };
};
