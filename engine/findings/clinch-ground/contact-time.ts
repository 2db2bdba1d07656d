import type { ChartOf } from '~/contract/charts';

import { meanConfidence } from '../assess-finding';
import type { Evidence } from '../evidence';
import { defineFinding, type Statement } from '../rule';
import { seenSecOf } from '../time-account';
import { capitalised, duration, percent } from '../words';
import {
    clinchWindows,
    groundWindows,
    IN_CONTACT,
    mostlyHeld,
    shareOfFight,
    type ContactWindow,
} from './windows';

/** A smaller share of the fight is no part of a game plan. */
const WORTH_PLANNING_FOR = 0.15;

const stateTime = (
    where: string,
    windows: ContactWindow[],
    evidence: Evidence,
): Statement | null => {
    const examples = mostlyHeld(windows);
    if (examples.length === 0) return null;
    const seconds = seenSecOf(windows);
    const share = shareOfFight(seconds, evidence);
    return {
        text: `Was seen ${where} for ${duration(seconds)} of the ${duration(evidence.trackedSec)} on camera (${percent(share)}).`,
        examples,
        confidence: meanConfidence(examples),
        importance: share < WORTH_PLANNING_FOR ? 0 : 0.3 + 0.4 * share,
        figures: [
            { value: duration(seconds), label: capitalised(where) },
            { value: percent(share), label: 'Of the time seen' },
        ],
    };
};

export const clinchTime = defineFinding({
    ...IN_CONTACT,
    name: 'clinch_time',
    title: 'Time in the clinch',
    focus: 'fighter',
    state: (_, evidence) => stateTime('in a clinch', clinchWindows(evidence), evidence),
});

export const groundTime = defineFinding({
    ...IN_CONTACT,
    name: 'ground_time',
    title: 'Time on the ground',
    focus: 'fighter',
    state: (_, evidence) => stateTime('on the ground', groundWindows(evidence), evidence),
});

export const contactChart = (evidence: Evidence): ChartOf<'shares'> => {
    const [clinchSec, groundSec] = [clinchWindows(evidence), groundWindows(evidence)].map(
        seenSecOf,
    );
    const row = (label: string, seconds: number) => ({
        label,
        share: shareOfFight(seconds, evidence),
        figure: duration(seconds),
    });
    const apartSec = Math.max(0, Math.round(evidence.trackedSec - clinchSec - groundSec));
    return {
        kind: 'shares',
        title: 'Where the fight was',
        restsOn: [(groundSec > clinchSec ? groundTime : clinchTime).name],
        rows: [
            row('Standing apart', apartSec),
            row('Clinch', clinchSec),
            ...(evidence.rules.ground ? [row('Ground', groundSec)] : []),
        ],
    };
};
