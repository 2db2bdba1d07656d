import { clamp } from '../../pose/geometry';
import type { HandReading } from '../scene';
import { bandOf, isDown } from './height-scale';
import type { WristSighting } from './wrist-sighting';

/** A glove reaches higher than usual from a steep forearm, by this share of the extra rise. */
const FOREARM = { usualRise: 0.15, gloveShare: 0.15 };

/** For each model, the score of a guess and of a clear view. */
const SCORES = {
    coarseScore: { guess: 0.16, clear: 0.3 },
    visibility: { guess: 0.25, clear: 0.7 },
};

const VIEWS = [
    { view: 'plain', coarseScore: 0.45, visibility: 0.8, forearmLength: 0.35 },
    { view: 'fair', coarseScore: 0.2, visibility: 0.33, forearmLength: 0.27 },
] as const;

const FAINT_WEIGHT = 0.4;

/** The chance of being right, at the line and far from it; the margin is in torso lengths. */
const CHANCE = { atLine: 0.65, most: 0.97, margin: 0.12 };

/** Any nearer to the line, and a call is right only half of the time. */
const LEAST_MARGIN = 0.01;

/** When they cannot find a raised glove, the models leave the wrist low, so "down" needs both. */
const clarityOf = (sighting: WristSighting): number => {
    const by = (name: keyof typeof SCORES) => {
        const { guess, clear } = SCORES[name];
        return clamp(((sighting[name] ?? 0) - guess) / (clear - guess));
    };
    if (sighting.armsConfusable >= 0.5) return 0;
    if (!isDown(sighting.height)) return by('coarseScore');
    return sighting.behindBody >= 0.5 ? 0 : Math.min(by('coarseScore'), by('visibility'));
};

const viewOf = ({ coarseScore = 0, visibility = 0, forearmLength }: WristSighting) =>
    VIEWS.find(
        (least) =>
            coarseScore >= least.coarseScore &&
            visibility >= least.visibility &&
            forearmLength >= least.forearmLength,
    )?.view ?? 'faint';

export const judgeHand = (sighting: WristSighting): HandReading | null => {
    const { height, forearmRise } = sighting;
    const clarity = clarityOf(sighting);
    if (clarity === 0) return null;
    const glove = height + FOREARM.gloveShare * (forearmRise - FOREARM.usualRise);
    const forearm = viewOf(sighting);
    const weight = Math.sqrt(clarity) * (forearm === 'faint' ? FAINT_WEIGHT : 1);
    const margin = isDown(glove) === isDown(height) ? Math.abs(glove) * weight : 0;
    const call = isDown(height) ? 'down' : 'up';
    return {
        height,
        band: bandOf(height),
        guard: margin > LEAST_MARGIN ? call : null,
        forearm,
        confidence: CHANCE.most - (CHANCE.most - CHANCE.atLine) * Math.exp(-margin / CHANCE.margin),
    };
};
