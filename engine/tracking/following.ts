import type { Place } from './body';
import type { Contact, Gap } from './fight';
import type { Figure, Step } from './summary';

export type Role = 'target' | 'opponent';

/** Where one of the fighters is on a step. */
export interface Whereabouts extends Place {
    /** Their index among the step's people, or `null` when carried over a drop-out. */
    person: number | null;
    /** The chance that it is this fighter. */
    chance: number;
}

export interface FollowedStep extends Step, Record<Role, Whereabouts | null> {
    /** A cut, or time that was not scanned, lies between the step before and this one. */
    afterCut: boolean;
    contact: Contact;
    /** Why there is no target. It says nothing when there is one. */
    cause: Gap['cause'];
}

/** What is kept of a step once who is who is settled. A long video has tens of thousands. */
export interface SettledStep extends Omit<FollowedStep, 'figures' | 'signature'> {
    /** The finding model's score of each person in view. */
    scores: number[];
}

/** Who is who through the whole video. */
export interface Following {
    aspectRatio: number;
    steps: SettledStep[];
    cuts: number[];
    /** The target's track id in the chunk of the pick. */
    targetTrackId: number;
}

/** Under this chance of being the right person, a fighter is left out. */
export const SURE_IDENTITY = 0.8;

export const ROLES: readonly Role[] = ['target', 'opponent'];

/** The fighters whom the finding model itself saw on a step. */
export const seenFighters = ({ figures, target, opponent }: FollowedStep): Figure[] =>
    figures.filter((_, person) => person === target?.person || person === opponent?.person);
