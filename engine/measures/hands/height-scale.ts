import type { GuardBand } from '~/contract/charts';
import type { DisciplineRules } from '~/contract/disciplines';

/**
 * In torso lengths. A glove that covers the chin has its wrist under it, so a wrist is down from
 * one glove below the chin line. Every hands measure gives heights from that "down" line.
 */
export const GLOVE: Record<DisciplineRules['gloves'], number> = { padded: 0.4, open: 0.28 };

const HIGH_FROM = 0.42;
const LOW_BELOW = -0.35;

export const isDown = (height: number): boolean => height < 0;

export const bandOf = (height: number): GuardBand => {
    if (isDown(height)) return height < LOW_BELOW ? 'low' : 'chest';
    return height >= HIGH_FROM ? 'high' : 'chin';
};
