import { max } from 'd3-array';

import type { Hands } from '../../measures/hands/by-role';
import type { guardDownKind } from '../../measures/hands/guard-down';
import type { RowOf } from '../../measures/kind';
import { HIDES_HANDS } from '../needs';
import { defineFinding, type Observation } from '../rule';
import { counted, duration, percent } from '../words';
import { downTimeDoubt, downTimeOf, OFTEN_SHARE } from './down-time';
import { handName, punchOver } from './naming';

type Spell = RowOf<typeof guardDownKind>;

/** A hand that is down for this share of the time lives there. */
const STYLE_SHARE = 0.65;
/** An opening worth planning for is down often, and for this long in range. */
const OPENING_SEC = 10;

const TITLES = {
    lead: 'Time with the guard down',
    rear: 'Rear hand down',
    both: 'Both hands down',
};
const WEIGHT = { lead: 0.75, rear: 0.8, both: 0.7 };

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
            const doubt = downTimeDoubt(evidence, hands);
            if (doubt) return doubt;
            const { spells, seenSec, downSec, inRangeSec, share } = downTimeOf(evidence, hands);
            const named = spells.length > 0 ? spells : rows;
            const hand = hands === 'both' ? 'both hands' : `the ${handName(hands, named)}`;
            if (spells.length === 0) {
                if (hands === 'both') return null;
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
            const opening = share >= OFTEN_SHARE && inRangeSec >= OPENING_SEC;
            return {
                text:
                    share >= STYLE_SHARE
                        ? `Carries ${hand} below the chin: ${amount}. This looks like a style, not a lapse.${inRange}`
                        : `Has ${hand} down ${share < OFTEN_SHARE ? 'now and then' : 'often'}: ${amount}, with ${counted(spells.length, 'clear spell')}.${inRange}`,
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
