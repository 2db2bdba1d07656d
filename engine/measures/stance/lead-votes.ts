import type { Span } from '~/contract/time';

import type { FinePose } from '../../pose/skeleton';
import { spanAt } from '../../spans';
import type { Fighter, FightFrame } from '../../tracking/fight';
import type { Who } from '../scene';
import { forwardOf, leftAhead, seesBoth } from './forward';

/** A lead of this many torso lengths makes three quarters of a full vote. */
const CLEAR_LEAD = { Ankle: 0.45, Knee: 0.35, Shoulder: 0.3 };
/** Each part votes only when those before it are out of view. */
const VOTERS = [
    ['Ankle', 1],
    ['Knee', 0.7],
    ['Shoulder', 0.4],
] as const;

/** What one frame says of the lead side. */
export interface LeadVote {
    /** From 1 for the left side forward to -1 for the right. */
    left: number;
    /** 0 where nothing could be read. */
    weight: number;
    /** The feet front to back, in torso lengths, where both were seen. */
    feetApart: number | null;
    /** The ankles are well apart in some direction, so they were not both put on one leg. */
    twoLegs: boolean;
}

const NO_VOTE: LeadVote = { left: 0, weight: 0, feetApart: null, twoLegs: false };

const TWO_LEGS_METRES = 0.35;

const metresBetweenFeet = ({ world: { leftAnkle, rightAnkle } }: FinePose) =>
    Math.hypot(leftAnkle.x - rightAnkle.x, leftAnkle.z - rightAnkle.z);

const voteOf = (self: Fighter | null, other: Fighter | null): LeadVote => {
    const forward = self && forwardOf(self, other);
    const voter = self && VOTERS.find(([part]) => seesBoth(self, part));
    if (!forward || !voter) return NO_VOTE;
    const [part, weight] = voter;
    const { ahead, trust } = leftAhead(self, part, forward);
    return {
        left: Math.tanh(ahead / CLEAR_LEAD[part]),
        weight: weight * trust,
        feetApart: part === 'Ankle' ? Math.abs(ahead) : null,
        twoLegs: !!self.fine && metresBetweenFeet(self.fine) >= TWO_LEGS_METRES,
    };
};

export const castVotes = (
    frames: readonly FightFrame[],
    who: Who,
    kicking: readonly Span[],
): LeadVote[] =>
    frames.map(({ tSec, contact, target, opponent }) => {
        if (contact !== 'apart' || spanAt(kicking, tSec)) return NO_VOTE;
        return who === 'target' ? voteOf(target, opponent) : voteOf(opponent, target);
    });
