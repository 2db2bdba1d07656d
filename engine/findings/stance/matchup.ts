import { commonest } from '../../commonest';
import { defineFinding } from '../rule';
import { capitalised } from '../words';
import { FEET_IN_VIEW } from './main-stance';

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
    needs: 'moments with both fighters’ feet in view',
    state: (windows) => {
        const usual = commonest(windows, ({ kind }) => kind);
        return (
            usual && {
                text: `${capitalised(usual.value)} stance: the two ${MEANS[usual.value]} in ${usual.items.length} of the ${windows.length} moments checked. Habits may differ against the other stance.`,
                examples: usual.items,
                figures: [{ value: capitalised(usual.value), label: 'stance matchup' }],
                importance: 0,
            }
        );
    },
});
