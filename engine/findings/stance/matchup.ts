import { tally } from '../../commonest';
import { isMost } from '../habit';
import { defineFinding } from '../rule';
import { capitalised } from '../words';
import { FEET_IN_VIEW } from './stance-time';

const MEANS = {
    open: 'lead with opposite feet',
    closed: 'lead with the same foot',
};

export const matchup = defineFinding({
    ...FEET_IN_VIEW,
    name: 'matchup',
    title: 'Against this opponent',
    chances: (evidence) =>
        FEET_IN_VIEW.chances(evidence).flatMap(({ tSec, value, confidence, detail }) =>
            !detail.opponent || value === 'square' || detail.opponent === 'square'
                ? []
                : [
                      {
                          tSec,
                          kind: value === detail.opponent ? ('closed' as const) : ('open' as const),
                          confidence: confidence * detail.opponentConfidence,
                      },
                  ],
        ),
    needs: 'moments with both fighters’ lead feet in view',
    state: (windows) => {
        const [{ value, items }] = tally(windows, ({ kind }) => kind);
        const seen = `the two ${MEANS[value]} in ${items.length} of the ${windows.length} moments checked`;
        const settled = isMost(items.length, windows.length);
        return {
            text: settled
                ? `${capitalised(value)} stance: ${seen}. Habits may differ against the other stance.`
                : `Open and closed by turns: ${seen}.`,
            examples: items,
            figures: [{ value: settled ? capitalised(value) : 'Mixed', label: 'stance matchup' }],
            importance: 0,
        };
    },
});
