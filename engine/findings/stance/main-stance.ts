import { stanceSchema, type Stance } from '~/contract/charts';

import type { Staggered } from '../../measures/stance/stance-windows';
import { tooFew } from '../assess-finding';
import type { Evidence } from '../evidence';
import { isMost } from '../habit';
import { defineFinding } from '../rule';
import { capitalised, duration, percent } from '../words';
import { FEET_IN_VIEW, liveSwitches, stanceSeconds, standsSquare } from './stance-time';

const SWITCH_HITTER = { share: 0.2, switches: 3 };
/** With no switch seen, less than this in another stance is shifts and misreadings. */
const WORTH_TELLING = 0.15;

/** Of orthodox and southpaw, the one with more readable time, however little that is. */
export const mainStanceOf = (evidence: Evidence): Staggered | null => {
    const { orthodox, southpaw } = stanceSeconds(evidence);
    if (orthodox + southpaw === 0) return null;
    return orthodox >= southpaw ? 'orthodox' : 'southpaw';
};

const nameStance = (most: Stance, evidence: Evidence): { label: string; opening: string } => {
    const { orthodox, southpaw, all } = stanceSeconds(evidence);
    const plain = { label: capitalised(most), opening: `${capitalised(most)}:` };
    if (most === 'square') return plain;
    const switchHitter =
        Math.min(orthodox, southpaw) / all >= SWITCH_HITTER.share &&
        liveSwitches(evidence).length >= SWITCH_HITTER.switches;
    if (switchHitter) {
        return { label: 'Switch-hitter', opening: `Fights from both stances: ${most} for` };
    }
    // A fighter who changes stance between rounds is never seen to switch.
    return isMost(Math.max(orthodox, southpaw), orthodox + southpaw)
        ? plain
        : { label: 'Both', opening: `Seen in both stances: ${most} for` };
};

export const mainStance = defineFinding({
    ...FEET_IN_VIEW,
    name: 'main',
    title: 'Stance',
    state: (windows, evidence) => {
        const most = standsSquare(evidence) ? 'square' : mainStanceOf(evidence);
        if (!most) return tooFew(FEET_IN_VIEW, evidence);
        const seconds = stanceSeconds(evidence);
        const shareOf = (stance: Stance) => seconds[stance] / seconds.all;
        const switched = liveSwitches(evidence).length > 0;
        const rest = stanceSchema.options
            .filter((stance) => stance !== most)
            .filter(
                (stance) => shareOf(stance) >= WORTH_TELLING || (switched && stance !== 'square'),
            )
            .map((stance) => ` ${capitalised(stance)} for ${percent(shareOf(stance))}.`);
        const { label, opening } = nameStance(most, evidence);
        return {
            text: `${opening} ${percent(shareOf(most))} of the ${duration(seconds.all)} in which the stance could be read.${rest.join('')}`,
            examples: windows.filter(({ value }) => value === most),
            figures: [
                { value: label, label: 'stance' },
                { value: percent(shareOf(most)), label: `of the time ${most}` },
            ],
            importance: 0.95,
        };
    },
});
