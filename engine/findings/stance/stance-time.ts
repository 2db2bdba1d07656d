import { sum } from 'd3-array';

import type { Side, Stance } from '~/contract/charts';

import { stanceKind, stanceWindowKind, type Staggered } from '../../measures/stance/stance-windows';
import { switchKind } from '../../measures/stance/switches';
import { atTrueSpeed, type Evidence } from '../evidence';
import { HIDES_FEET } from '../needs';

export const LEAD_SIDE: Record<Staggered, Side> = { orthodox: 'left', southpaw: 'right' };

export const FEET_IN_VIEW = {
    chances: (evidence: Evidence) => evidence.rows(stanceWindowKind),
    needs: 'moments with both feet in view',
    blockedBy: HIDES_FEET,
    focus: 'lead_foot',
} as const;

export const SIDE_ON = { ...FEET_IN_VIEW, needs: 'side-on moments with both feet in view' };

/** The seconds in each stance, and in all: the time in which the stance could be read. */
export const stanceSeconds = ({ rows }: Evidence): Record<Stance | 'all', number> => {
    const [orthodox, southpaw, square] = (['orthodox', 'southpaw', 'square'] as const).map(
        (stance) =>
            sum(rows(stanceKind), ({ value, tSec, endSec }) =>
                value === stance ? endSec - tSec : 0,
            ),
    );
    return { orthodox, southpaw, square, all: orthodox + southpaw + square };
};

/** The feet are level for longer than either leads, as many grapplers' are. */
export const standsSquare = (evidence: Evidence): boolean => {
    const { orthodox, southpaw, square } = stanceSeconds(evidence);
    return square > Math.max(orthodox, southpaw);
};

/** In slow motion a brief shift lasts as long as a switch. */
export const liveSwitches = (evidence: Evidence) =>
    atTrueSpeed(evidence.rows(switchKind), evidence);
