import { least } from 'd3-array';

import type { Role } from '~/contract/charts';
import type { DisciplineRules, StrikeType } from '~/contract/disciplines';

import { nearestIndex } from '../../spans';
import type { Scene, Strike } from '../scene';

/** How far from a strike a reading of the stance still tells which limb led. */
const STANCE_REACH_SEC = 3;

export const isLegStrike = ({ family }: Pick<Strike, 'family'>): boolean =>
    family === 'kick' || family === 'knee';

/** Whether the limb was the lead or the rear one as the strike began. */
export const limbOf = (
    { frames, stances }: Pick<Scene, 'frames' | 'stances'>,
    { startSec, side }: Strike,
): Role | null => {
    const from = nearestIndex(frames, startSec - STANCE_REACH_SEC);
    const known = stances
        .slice(from, nearestIndex(frames, startSec + STANCE_REACH_SEC) + 1)
        .map(({ leadSide }, step) => ({
            leadSide,
            apartSec: Math.abs(frames[from + step].tSec - startSec),
        }))
        .filter(({ leadSide, apartSec }) => leadSide && apartSec <= STANCE_REACH_SEC);
    const nearest = least(known, ({ apartSec }) => apartSec);
    if (!nearest) return null;
    return nearest.leadSide === side ? 'lead' : 'rear';
};

/** A straight punch is a jab or a cross only when it is known which hand led. */
export const typeOf = ({ family }: Strike, limb: Role | null): StrikeType => {
    if (family === 'unclear') return 'other';
    if (family !== 'straight') return family;
    if (!limb) return 'other';
    return limb === 'lead' ? 'jab' : 'cross';
};

export const isCounted = (strike: Strike, rules: DisciplineRules): boolean =>
    rules.strikes.includes(typeOf(strike, null));
