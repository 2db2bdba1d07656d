import { tally } from '../../commonest';
import { otherSide } from '../../pose/skeleton';
import { isMost } from '../habit';
import { defineFinding } from '../rule';
import { capitalised } from '../words';
import { FEET_IN_VIEW, LEAD_SIDE } from './stance-time';

export const leadHand = defineFinding({
    ...FEET_IN_VIEW,
    name: 'lead-hand',
    title: 'Lead hand',
    focus: 'lead_hand',
    chances: (evidence) =>
        FEET_IN_VIEW.chances(evidence).flatMap(({ tSec, value, confidence }) =>
            value === 'square' ? [] : [{ tSec, confidence, side: LEAD_SIDE[value] }],
        ),
    needs: 'moments with one foot forward',
    state: (windows) => {
        const [{ value: side, items }] = tally(windows, (window) => window.side);
        const outOf = `${items.length} of the ${windows.length} moments checked`;
        const settled = isMost(items.length, windows.length);
        return {
            text: settled
                ? `Leads with the ${side} hand and keeps the ${otherSide(side)} back: ${outOf}.`
                : `Leads with either hand: the ${side} in ${outOf}.`,
            examples: items,
            figures: [{ value: settled ? capitalised(side) : 'Either', label: 'lead hand' }],
            importance: 0,
        };
    },
});
