import { EVIDENCE_FLOOR } from '~/contract/limits';

import { commonest } from '../../commonest';
import type { RowOf } from '../../measures/kind';
import { stanceKind } from '../../measures/stance/stance-windows';
import {
    HOLD_SEC,
    UNSEEN_SEC,
    type Preceding,
    type switchKind,
} from '../../measures/stance/switches';
import { between, TOUCHING_SEC } from '../../spans';
import { meanConfidence } from '../assess-finding';
import type { Evidence } from '../evidence';
import { defineFinding } from '../rule';
import { duration, times } from '../words';
import { FEET_IN_VIEW, liveSwitches, stanceSeconds } from './stance-time';

type Switch = RowOf<typeof switchKind>;

const AFTER: Record<Preceding, string> = {
    kick: 'after a kick',
    knee: 'after a knee',
    elbow: 'after an elbow',
    punch: 'after a punch',
    attacked: 'after being attacked',
    retreat: 'after backing up',
    clinch: 'after a clinch',
};

/** The length is exact only when the stance was in view until the next switch. */
const lengthOfStay = (change: Switch, next: Switch | undefined, evidence: Evidence): string => {
    let [endSec, lastSeenSec] = [change.tSec, change.tSec];
    for (const span of between(
        evidence.rows(stanceKind),
        change.tSec - TOUCHING_SEC,
        next?.tSec ?? Infinity,
    )) {
        const left = span.value !== change.value && span.endSec - endSec >= HOLD_SEC;
        if (left || span.tSec - lastSeenSec > UNSEEN_SEC) break;
        lastSeenSec = span.endSec;
        if (span.value === change.value) endSec = span.endSec;
    }
    return next && next.tSec - endSec <= UNSEEN_SEC
        ? duration(next.tSec - change.tSec)
        : `at least ${duration(endSec - change.tSec)}`;
};

const captionOf = ({ value, detail: { after, firstStrike } }: Switch, stay: string): string =>
    `To ${value} for ${stay}${after ? `, ${AFTER[after]}` : ''}.` +
    (firstStrike ? ` First strike: ${firstStrike === 'other' ? 'a punch' : firstStrike}.` : '');

/** What at least half of five or more switches have in common. */
const patterns = (changes: Switch[]): string => {
    if (changes.length < EVIDENCE_FLOOR.events) return '';
    const shared = <Value>(
        valueOf: (change: Switch) => Value | null,
        say: (value: Value) => string,
    ) => {
        const most = commonest(changes, valueOf);
        return most && most.items.length * 2 >= changes.length
            ? ` ${most.items.length} of the ${changes.length} ${say(most.value)}.`
            : '';
    };
    return (
        shared(
            ({ detail }) => detail.after,
            (after) => `came ${AFTER[after]}`,
        ) +
        shared(
            ({ detail }) => (detail.firstStrike === 'other' ? null : detail.firstStrike),
            (strike) => `were followed first by the ${strike}`,
        )
    );
};

export const switches = defineFinding({
    ...FEET_IN_VIEW,
    name: 'switches',
    title: 'Switching',
    state: (_, evidence) => {
        const changes = liveSwitches(evidence);
        const inView = `in the ${duration(stanceSeconds(evidence).all)} in which the stance could be read`;
        const figures = [
            { value: `${changes.length}`, label: changes.length === 1 ? 'switch' : 'switches' },
        ];
        if (changes.length === 0) {
            return { text: `No switch seen ${inView}.`, examples: [], figures, importance: 0 };
        }
        return {
            text: `Switches stance ${times(changes.length)} ${inView}.${patterns(changes)}`,
            examples: changes.map((change, index) => ({
                tSec: change.tSec,
                // Equal, so that the chips tell the switches in order.
                confidence: 1,
                caption: captionOf(change, lengthOfStay(change, changes[index + 1], evidence)),
            })),
            confidence: meanConfidence(changes),
            figures,
            importance: Math.min(0.85, 0.5 + 0.05 * changes.length),
        };
    },
});
