import { clinchEntryKind } from '../../measures/clinch-ground/clinch-entries';
import { meanConfidence } from '../assess-finding';
import { stateChoice, type Choices } from '../choices';
import { defineFinding } from '../rule';
import { times } from '../words';
import { IN_CONTACT } from './windows';

const STARTERS: Choices<'target' | 'opponent'> = {
    target: {
        does: 'closes the distance',
        label: 'Begun by this fighter',
        importance: 0.75,
        idea: 'Frame and turn away as the distance closes.',
    },
    opponent: { does: 'is closed down', label: 'Begun by the other fighter', importance: 0.5 },
};

export const clinchEntries = defineFinding({
    ...IN_CONTACT,
    name: 'clinch_entries',
    title: 'Clinch entries',
    focus: 'fighter',
    state: (_, { rows }) => {
        const entries = rows(clinchEntryKind);
        if (entries.length === 0) return null;
        return {
            text: `A clinch was seen to begin ${times(entries.length)}.`,
            examples: entries,
            confidence: meanConfidence(entries),
            importance: 0,
        };
    },
});

export const clinchStarter = defineFinding({
    name: 'clinch_starter',
    title: 'Who begins the clinch',
    focus: 'fighter',
    needs: 'clinches with the approach in view',
    blockedBy: ['feet_out', 'bad_angle'],
    chances: ({ rows }) =>
        rows(clinchEntryKind).flatMap(({ value, ...entry }) =>
            value === 'unclear' ? [] : [{ value, ...entry }],
        ),
    state: (entries, evidence) =>
        stateChoice(entries, STARTERS, {
            situation: 'When a clinch begins',
            unit: 'clear entries',
            evidence,
        }),
});
