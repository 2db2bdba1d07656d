import { otherSide } from '../../pose/skeleton';
import { defineFinding } from '../rule';
import { capitalised } from '../words';
import { FEET_IN_VIEW, LEAD_SIDE, mainStanceOf, NO_LEAD_FOOT } from './main-stance';

export const leadHand = defineFinding({
    ...FEET_IN_VIEW,
    name: 'lead-hand',
    title: 'Lead hand',
    focus: 'lead_hand',
    state: (windows, evidence) => {
        const main = mainStanceOf(evidence);
        if (!main) return NO_LEAD_FOOT;
        const side = LEAD_SIDE[main];
        const examples = windows.filter(({ value }) => value === main);
        return {
            text: `Leads with the ${side} hand and keeps the ${otherSide(side)} back: ${examples.length} of the ${windows.length} moments checked.`,
            examples,
            figures: [{ value: capitalised(side), label: 'lead hand' }],
            importance: 0,
        };
    },
});
