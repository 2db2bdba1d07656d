import { clinchKind, groundKind } from '../../measures/clinch-ground/contact-time';
import type { Row } from '../../measures/kind';
import { LOOK_SEC } from '../../measures/runs';
import { clamp } from '../../pose/geometry';
import type { Evidence } from '../evidence';

export type ContactWindow = Row<string, { seenSec: number }>;

// The discipline's rules are applied again here, as the server takes no device's word for them.
export const clinchWindows = ({ rows, rules }: Evidence) => (rules.clinch ? rows(clinchKind) : []);
export const groundWindows = ({ rows, rules }: Evidence) => (rules.ground ? rows(groundKind) : []);

/** A window is a chance to observe, or an example, when most of it was spent in contact. */
export const mostlyHeld = <Window extends ContactWindow>(windows: Window[]): Window[] =>
    windows.filter(({ detail }) => detail.seenSec >= LOOK_SEC / 2);

export const shareOfFight = (seconds: number, { trackedSec }: Evidence): number =>
    clamp(seconds / trackedSec);

/** What every claim about time in contact rests on. */
export const IN_CONTACT = {
    needs: 'moments in close contact',
    blockedBy: [],
    chances: (evidence: Evidence) =>
        mostlyHeld<ContactWindow>([...clinchWindows(evidence), ...groundWindows(evidence)]),
};
