import type { GuardBand } from '~/contract/charts';

/**
 * Every hands measure uses one scale: the wrist's height above the chin line, in torso lengths.
 * A glove that covers the chin has its wrist under it, so "down" starts one glove below the line.
 */
export const DOWN_BELOW = -0.33;

const HIGH_FROM = 0;
const LOW_BELOW = -0.75;

export const bandOf = (height: number): GuardBand => {
    if (height >= DOWN_BELOW) return height >= HIGH_FROM ? 'high' : 'chin';
    return height >= LOW_BELOW ? 'chest' : 'low';
};
