import { clamp } from '../../pose/geometry';
import type { HandReading } from '../scene';
import { bandOf, isDown } from './height-scale';
import type { WristSighting } from './wrist-sighting';

/** A glove reaches higher than usual from a steep forearm, by this share of the extra rise. */
const FOREARM = { usualRise: 0.15, gloveShare: 0.3 };

/** For each sign of a wrist truly seen: the value of a guess, of a clear view and of a plain one. */
const SIGNS = {
    coarseScore: { guess: 0.18, clear: 0.3, plain: 0.45 },
    visibility: { guess: 0.33, clear: 0.7, plain: 0.8 },
    forearmLength: { guess: 0.21, clear: 0.35, plain: 0.35 },
};
const SIGN_NAMES = Object.keys(SIGNS) as (keyof typeof SIGNS)[];

/** The chance of being right, at the line and far from it; the margin is in torso lengths. */
const CHANCE = { atLine: 0.65, most: 0.97, margin: 0.12 };

/**
 * When they cannot find a raised glove, both models leave the wrist low, by the elbow or on the
 * other hand. So "down" needs a wrist in plain view at the end of a whole forearm.
 */
const clarityOf = (sighting: WristSighting): number => {
    const sign = (name: keyof typeof SIGNS) => {
        const { guess, clear } = SIGNS[name];
        return clamp(((sighting[name] ?? 0) - guess) / (clear - guess));
    };
    if (sighting.armsConfusable >= 0.5) return 0;
    if (!isDown(sighting.height)) return sign('coarseScore');
    if (sighting.behindBody >= 0.5) return 0;
    return Math.min(...SIGN_NAMES.map(sign));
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
        plain: SIGN_NAMES.every((name) => (sighting[name] ?? 0) >= SIGNS[name].plain),
        confidence: CHANCE.most - (CHANCE.most - CHANCE.atLine) * Math.exp(-margin / CHANCE.margin),
    };
};
