import { majority } from '../../commonest';
import { guardStyleKind, type GuardStyle } from '../../measures/hands/guard-style';
import { isUsual } from '../habit';
import { HIDES_HANDS } from '../needs';
import { defineFinding } from '../rule';
import { rearDoubt } from './rear-doubt';

const STYLES: Record<GuardStyle, { name: string; habit: string; idea?: string }> = {
    high: {
        name: 'High guard',
        habit: 'Holds both hands up by the head',
        idea: 'Work the body under the elbows.',
    },
    conventional: { name: 'Conventional', habit: 'Keeps both hands up around the chin' },
    long: {
        name: 'Long guard',
        habit: 'Holds the lead arm out long with the rear hand up',
        idea: 'Go to the body under the lead arm.',
    },
    low_lead: { name: 'Low lead', habit: 'Holds the lead hand low and the rear hand up' },
    low_rear: { name: 'Low rear', habit: 'Holds the lead hand up and the rear hand low' },
    hands_down: { name: 'Hands low', habit: 'Fights with both hands below the chin' },
};

export const guardStyle = defineFinding({
    name: 'style',
    title: 'Guard style',
    focus: 'both_hands',
    chances: (evidence) => evidence.rows(guardStyleKind),
    needs: 'moments with both hands in view',
    blockedBy: HIDES_HANDS,
    state: (rows, evidence) => {
        const doubt = rearDoubt(evidence);
        if (doubt) return doubt;
        const usual = majority(rows, ({ value }) => value);
        if (!usual) return null;
        const { value: style, items: examples } = usual;
        const { name, habit, idea } = STYLES[style];
        return {
            text: `${habit}: ${examples.length} of the ${rows.length} times that both were in clear view.`,
            examples,
            figures: [{ value: name, label: 'commonest guard' }],
            idea: isUsual(examples.length, rows.length) ? idea : undefined,
            // The other styles are ordinary, or told by the time that a hand is down.
            importance: idea ? 0.45 : 0,
        };
    },
});
