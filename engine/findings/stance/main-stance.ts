import { sum } from 'd3-array';

import type { Side, Stance } from '~/contract/charts';
import type { View } from '~/contract/report';

import { stanceKind, stanceWindowKind, type Staggered } from '../../measures/stance/stance-windows';
import { switchKind } from '../../measures/stance/switches';
import type { Evidence } from '../evidence';
import { defineFinding } from '../rule';
import { capitalised, duration, percent } from '../words';

const SWITCH_HITTER = { share: 0.2, switches: 3 };
/** With no switch seen, less than this in the other stance is shifts and misreadings. */
const WORTH_TELLING = 0.15;

export const LEAD_SIDE: Record<Staggered, Side> = { orthodox: 'left', southpaw: 'right' };
const OTHER: Record<Staggered, Staggered> = { orthodox: 'southpaw', southpaw: 'orthodox' };

const FEET_BLOCKERS: readonly View[] = ['feet_out', 'bad_angle', 'clinch_ground'];

export const FEET_IN_VIEW = {
    chances: (evidence: Evidence) => evidence.rows(stanceWindowKind),
    needs: 'moments with both feet in view',
    blockedBy: FEET_BLOCKERS,
    focus: 'lead_foot',
} as const;

export const SIDE_ON = { ...FEET_IN_VIEW, needs: 'side-on moments with both feet in view' };

const secondsIn = (evidence: Evidence, stance: Stance) =>
    sum(evidence.rows(stanceKind), ({ value, tSec, endSec }) =>
        value === stance ? endSec - tSec : 0,
    );

/** The stance with most readable time, however little that is. */
export const mainStanceOf = (evidence: Evidence): Staggered | null => {
    const lead = secondsIn(evidence, 'orthodox') - secondsIn(evidence, 'southpaw');
    if (lead === 0) return null;
    return lead > 0 ? 'orthodox' : 'southpaw';
};

export const NO_LEAD_FOOT = { reason: 'The feet were level whenever they were seen.' };

export const mainStance = defineFinding({
    ...FEET_IN_VIEW,
    name: 'main',
    title: 'Stance',
    state: (windows, evidence) => {
        const main = mainStanceOf(evidence);
        if (!main) return NO_LEAD_FOOT;
        const other = OTHER[main];
        const [mainSec, otherSec, squareSec] = [main, other, 'square' as const].map((stance) =>
            secondsIn(evidence, stance),
        );
        const readSec = mainSec + otherSec + squareSec;
        const switches = evidence.rows(switchKind).length;
        const both =
            otherSec / readSec >= SWITCH_HITTER.share && switches >= SWITCH_HITTER.switches;
        const rest = [
            (switches > 0 || otherSec / readSec >= WORTH_TELLING) &&
                `${capitalised(other)} for ${percent(otherSec / readSec)}.`,
            squareSec / readSec >= WORTH_TELLING && `Square for ${percent(squareSec / readSec)}.`,
        ].filter(Boolean);
        const answer = both ? `Fights from both stances: ${main} for` : `${capitalised(main)}:`;
        const share = `${percent(mainSec / readSec)} of the ${duration(readSec)} in which the feet could be read.`;
        return {
            text: [answer, share, ...rest].join(' '),
            examples: windows.filter(({ value }) => value === main),
            figures: [
                { value: both ? 'Switch-hitter' : capitalised(main), label: 'stance' },
                { value: percent(mainSec / readSec), label: `of the time ${main}` },
            ],
            importance: 0.95,
        };
    },
});
