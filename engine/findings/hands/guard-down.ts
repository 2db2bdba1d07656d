import { max } from 'd3-array';

import type { Hands } from '../../measures/hands/by-role';
import { guardDownKind } from '../../measures/hands/guard-down';
import type { RowOf } from '../../measures/kind';
import { HIDES_HANDS } from '../needs';
import type { Withheld } from '../obstacles';
import { defineFinding, type Observation } from '../rule';
import { counted, duration, percent } from '../words';
import { downTimeOf } from './down-time';
import { handName, punchOver } from './naming';
import { isSure, rearDoubt } from './rear-doubt';

type Spell = RowOf<typeof guardDownKind>;

/** A hand that is down for this share of the time lives there. */
const STYLE_SHARE = 0.65;
/** An opening worth planning for is down this much, and for this long in range. */
const OPENING = { share: 0.3, inRangeSec: 10 };

/** A dip that is briefer adds to the time, but is too short to show as a drop. */
const LEAST_SPELL_SEC = 0.4;

const TITLES = {
    lead: 'Time with the guard down',
    rear: 'Rear hand down',
    both: 'Both hands down',
};
const WEIGHT = { lead: 0.75, rear: 0.8, both: 0.7 };

const UNCLEAR_DROPS: Withheld = {
    reason: 'The hand often seemed low, but never clearly for long enough to show.',
    advice: 'Use a sharper or closer video.',
};

const secondsOf = ({ tSec, endSec }: Spell) => endSec - tSec;

/** Long, clear spells in range come first. */
const toExample = (spell: Spell): Observation => ({
    tSec: spell.detail.clearestSec,
    confidence: spell.confidence ** 2 * Math.log1p(secondsOf(spell) + spell.detail.inRangeSec),
});

export const guardDown = (hands: Hands) =>
    defineFinding({
        name: `${hands}-down`,
        title: TITLES[hands],
        focus: hands === 'both' ? 'both_hands' : `${hands}_hand`,
        chances: (evidence) => downTimeOf(evidence, hands).rows,
        needs: `moments with ${hands === 'both' ? 'both hands' : `the ${hands} hand`} in view`,
        blockedBy: HIDES_HANDS,
        state: (rows, evidence) => {
            const doubt = hands !== 'lead' && rearDoubt(evidence);
            if (doubt) return doubt;
            const spells = evidence
                .rows(guardDownKind)
                .filter(
                    (spell) =>
                        spell.value === hands &&
                        isSure(spell) &&
                        secondsOf(spell) >= LEAST_SPELL_SEC,
                );
            const named = spells.length > 0 ? spells : rows;
            const hand = hands === 'both' ? 'both hands' : `the ${handName(hands, named)}`;
            const { seenSec, downSec, inRangeSec, share } = downTimeOf(evidence, hands);
            if (spells.length === 0) {
                if (hands === 'both') return null;
                if (share >= OPENING.share) return UNCLEAR_DROPS;
                const neverDown = downSec === 0;
                return {
                    text: neverDown
                        ? `Keeps ${hand} up. No drops seen in ${duration(seenSec)}.`
                        : `Keeps ${hand} up: ${duration(seenSec - downSec)} of the ${duration(seenSec)} in view, with no clear, lasting drop.`,
                    examples: rows.filter(({ value }) => value === 0),
                    figures: neverDown ? [{ value: duration(0), label: 'down' }] : [],
                    importance: 0,
                };
            }
            const amount = `${duration(downSec)} of the ${duration(seenSec)} in view`;
            const inRange =
                inRangeSec >= 1
                    ? ` At least ${duration(Math.floor(inRangeSec))} of that was in range.`
                    : '';
            const opening = share >= OPENING.share && inRangeSec >= OPENING.inRangeSec;
            return {
                text:
                    share >= STYLE_SHARE
                        ? `Carries ${hand} below the chin: ${amount}. This looks like a style, not a lapse.${inRange}`
                        : `Has ${hand} down ${share < OPENING.share ? 'now and then' : 'often'}: ${amount}, with ${counted(spells.length, 'clear spell')}.${inRange}`,
                examples: spells.map(toExample),
                figures: [
                    { value: duration(downSec), label: 'down' },
                    { value: percent(share), label: 'of the time in view' },
                    { value: duration(max(spells, secondsOf) ?? 0), label: 'longest spell' },
                ],
                idea:
                    opening && hands !== 'both'
                        ? `Look for the ${punchOver(spells)} over it.`
                        : undefined,
                importance: WEIGHT[hands] * Math.min(share, STYLE_SHARE) + (opening ? 0.2 : 0),
            };
        },
    });
