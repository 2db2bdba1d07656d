import type { Position } from '../../measures/clinch-ground/position';
import { takedownKind } from '../../measures/clinch-ground/takedowns';
import { meanConfidence } from '../assess-finding';
import { defineFinding } from '../rule';
import { listed, times } from '../words';
import { groundWindows, IN_CONTACT, mostlyHeld } from './windows';

const LANDINGS: [Position, string][] = [
    ['top', 'on top'],
    ['bottom', 'underneath'],
];

export const takedowns = defineFinding({
    ...IN_CONTACT,
    name: 'takedowns',
    title: 'Going to the ground',
    focus: 'fighter',
    applies: ({ rules }) => rules.ground,
    state: (_, evidence) => {
        const seen = evidence.rows(takedownKind);
        if (seen.length === 0) {
            return mostlyHeld(groundWindows(evidence)).length > 0
                ? {
                      reason: 'The fighters were seen on the ground, but not on the way there.',
                      advice: 'Use a video that follows the fighters from standing, with no cut.',
                  }
                : { text: 'No clinch was seen to go to the ground.', examples: [], importance: 0 };
        }
        const landings = LANDINGS.flatMap(([position, where]) => {
            const count = seen.filter(({ value }) => value === position).length;
            return count > 0 ? [`${where} ${times(count)}`] : [];
        });
        const landed =
            landings.length > 0
                ? `Was seen to land ${listed(landings)}.`
                : 'Who landed on top could not be told.';
        return {
            text: `Went from the feet to the ground ${times(seen.length)}. ${landed}`,
            examples: seen,
            confidence: meanConfidence(seen),
            importance: Math.min(0.6, 0.15 * seen.length),
            figures: [{ value: String(seen.length), label: 'Times to the ground' }],
        };
    },
});
