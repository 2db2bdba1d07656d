import { clamp } from '../../pose/geometry';
import type { HandReading } from '../scene';
import { bandOf, isDown } from './height-scale';
import type { WristSighting } from './wrist-sighting';

/** A glove reaches higher than usual from a steep forearm, by this share of the extra rise. */
const FOREARM = { usualRise: 0.15, gloveShare: 0.3 };

/** For each sign of a wrist truly seen: the value of a guess, and of a clear view. */
const SIGNS = {
    coarseScore: [0.17, 0.3],
    visibility: [0.33, 0.7],
    forearmLength: [0.15, 0.35],
} as const;

/** The chance of being right, at the line and far from it; the margin is in torso lengths. */
const CHANCE = { atLine: 0.65, most: 0.97, margin: 0.12 };

/**
 * When they cannot find a raised glove, both models leave the wrist low, by the elbow or on the
 * other hand. So "down" needs a wrist in plain view at the end of a whole forearm.
 */
const clarityOf = (sighting: WristSighting): number => {
    const sign = (name: keyof typeof SIGNS) => {
        const [guess, clear] = SIGNS[name];
        return clamp(((sighting[name] ?? 0) - guess) / (clear - guess));
    };
    if (sighting.armsConfusable >= 0.5) return 0;
    if (!isDown(sighting.height)) return sign('coarseScore');
    if (sighting.behindBody >= 0.5) return 0;
    return Math.min(sign('coarseScore'), sign('visibility'), sign('forearmLength'));
};

export const judgeHand = (sighting: WristSighting): HandReading | null => {
    const { height, forearmRise } = sighting;
    const clarity = clarityOf(sighting);
    if (clarity === 0) return null;
    const glove = height + FOREARM.gloveShare * (forearmRise - FOREARM.usualRise);
    const margin = isDown(glove) === isDown(height) ? Math.abs(glove) * Math.sqrt(clarity) : 0;
    const call = isDown(height) ? 'down' : 'up';
    return {
        height,
        band: bandOf(height),
        guard: margin > 0 ? call : null,
        confidence: CHANCE.most - (CHANCE.most - CHANCE.atLine) * Math.exp(-margin / CHANCE.margin),
    };
};
