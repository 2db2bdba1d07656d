import type { RowOf } from '../../measures/kind';
import { footFaultKind } from '../../measures/stance/foot-faults';
import { meanConfidence } from '../assess-finding';
import type { Evidence } from '../evidence';
import { defineFinding } from '../rule';
import { counted, times } from '../words';
import { SIDE_ON, standsSquare } from './stance-time';

const rowsOf = (evidence: Evidence, wanted: RowOf<typeof footFaultKind>['value']) =>
    evidence.rows(footFaultKind).filter(({ value }) => value === wanted);

const IN_RANGE = {
    ...SIDE_ON,
    chances: (evidence: Evidence) => rowsOf(evidence, 'sound'),
    needs: 'side-on moments in range with both feet in view',
};

export const squaringUp = defineFinding({
    ...IN_RANGE,
    name: 'squares-up',
    title: 'Squaring up',
    // It is no lapse in a fighter who stands that way.
    applies: (evidence) => !standsSquare(evidence),
    state: (chances, evidence) => {
        const examples = rowsOf(evidence, 'square');
        const checked = `in the ${chances.length} moments checked in range`;
        if (examples.length === 0) {
            return { text: `Not seen to square up ${checked}.`, examples, importance: 0 };
        }
        return {
            text: `Squares up, with the feet level, ${times(examples.length)} ${checked}.`,
            examples,
            confidence: meanConfidence(examples),
            importance: Math.min(0.6, 0.12 * examples.length),
        };
    },
});

/** A crossing is missed too easily for "never" to mean anything, so none found says nothing. */
export const crossingFeet = defineFinding({
    ...IN_RANGE,
    name: 'crosses-feet',
    title: 'Crossing the feet',
    applies: (evidence) => rowsOf(evidence, 'crossed').length > 0,
    state: (chances, evidence) => {
        const examples = rowsOf(evidence, 'crossed');
        return {
            text: `The feet seem to cross in range: ${counted(examples.length, 'moment')} to check, out of ${chances.length}.`,
            examples,
            confidence: meanConfidence(examples),
            importance: 0.2,
        };
    },
});
