import type { Position } from '../../measures/clinch-ground/position';
import { meanConfidence } from '../assess-finding';
import { defineFinding } from '../rule';
import { seenSecOf } from '../time-account';
import { duration, percent } from '../words';
import { groundWindows, mostlyHeld } from './windows';

/** Tangled bodies are easier to find on the ground than to tell apart there. */
const POSITION_CLARITY = 0.8;
const ONE_SIDED = 0.65;

export const groundPosition = defineFinding({
    name: 'ground_position',
    title: 'Top or bottom',
    focus: 'fighter',
    needs: 'moments on the ground in which both bodies could be read, one above the other',
    blockedBy: [],
    applies: (evidence) => mostlyHeld(groundWindows(evidence)).length > 0,
    chances: (evidence) =>
        mostlyHeld(groundWindows(evidence)).filter(({ value }) => value !== 'unclear'),
    state: (clear, evidence) => {
        const inPosition = (position: Position) => clear.filter(({ value }) => value === position);
        const [top, bottom] = [inPosition('top'), inPosition('bottom')];
        const [most, where] =
            seenSecOf(top) >= seenSecOf(bottom) ? [top, 'On top'] : [bottom, 'Underneath'];
        const share = seenSecOf(most) / seenSecOf(clear);
        const unclearSec = Math.round(seenSecOf(groundWindows(evidence)) - seenSecOf(clear));
        const unclear =
            unclearSec > 0 ? ` For another ${duration(unclearSec)} it could not be told.` : '';
        return {
            text: `${where} for ${duration(seenSecOf(most))} of the ${duration(seenSecOf(clear))} on the ground in which the position was clear.${unclear}`,
            examples: most,
            confidence: POSITION_CLARITY * meanConfidence(clear),
            importance: share >= ONE_SIDED ? 0.65 * share : 0,
            figures: [{ value: percent(share), label: `${where}, when clear` }],
        };
    },
});
