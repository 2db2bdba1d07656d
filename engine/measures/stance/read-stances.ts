import { sum } from 'd3-array';

import { clamp } from '../../pose/geometry';
import { indexesBetween, joinSpans } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { nearbyMeans } from '../../tracking/nearby';
import { facingOf } from '../range';
import { findRuns } from '../runs';
import type { Scene, StanceReading, Who } from '../scene';
import { isLegStrike } from '../strikes/strike-type';
import { findLeadPath } from './lead-path';
import { castVotes, type LeadVote } from './lead-votes';
import { unsettledBy } from './settled';

const UNKNOWN: StanceReading = { stance: null, leadSide: null, confidence: 0, plainness: 0 };

/** Net seconds of clear votes that a reading needs nearby, and that make it near certain. */
const SUPPORT = { reachSec: 4, least: 0.3, ample: 1.2 };
/** A reading is withheld where the votes right around it lean this far the other way. */
const DISSENT = { reachSec: 0.75, lean: 0.4 };
/** Where little can be read, the lead side, but not the stance, is kept from the time around. */
const CARRIED = { reachSec: 9, lean: 0.05 };
const FEET_REACH_SEC = 0.75;
/** Feet this nearly level, in torso lengths, for this long are square. */
const SQUARE = { feetApart: 0.16, reachSec: 0.25, holdSec: 0.9 };

const findSquare = (frames: readonly FightFrame[], votes: readonly LeadVote[]): Set<number> => {
    const apart = nearbyMeans(frames, SQUARE.reachSec, (frame, index) =>
        facingOf(frame)?.sideOn && votes[index].twoLegs ? votes[index].feetApart : null,
    );
    return new Set(
        findRuns(frames, (_, index) => (apart[index] ?? Infinity) < SQUARE.feetApart || null)
            .filter(({ seenSec }) => seenSec >= SQUARE.holdSec)
            .flatMap(({ indexes }) => indexes),
    );
};

const readShot = (
    frames: readonly FightFrame[],
    votes: readonly LeadVote[],
    leftLeads: readonly boolean[],
    wideLeans: readonly (number | null)[],
): StanceReading[] => {
    const square = findSquare(frames, votes);
    const agreement = votes.map(
        ({ left, weight }, index) => (leftLeads[index] ? left : -left) * weight,
    );
    const closeBy = nearbyMeans(frames, DISSENT.reachSec, (_, index) => agreement[index]);
    const heard = nearbyMeans(frames, DISSENT.reachSec, (_, index) => votes[index].weight);
    const feetSeen = nearbyMeans(frames, FEET_REACH_SEC, (_, index) => votes[index].feetApart);

    return frames.map(({ tSec, contact }, index) => {
        const support = sum(
            indexesBetween(frames, tSec - SUPPORT.reachSec, tSec + SUPPORT.reachSec),
            (near) =>
                leftLeads[near] === leftLeads[index] ? agreement[near] * frames[near].spanSec : 0,
        );
        const wideLean = (wideLeans[index] ?? 0) * (leftLeads[index] ? 1 : -1);
        const supported = support >= SUPPORT.least;
        const carried = support > -SUPPORT.least && wideLean >= CARRIED.lean;
        if (contact !== 'apart' || !(supported || carried)) return UNKNOWN;
        const leadSide = leftLeads[index] ? 'left' : 'right';
        const confidence = 0.98 - 0.4 * Math.exp(-Math.max(0, support) / SUPPORT.ample);
        const disputed = (closeBy[index] ?? 0) < -DISSENT.lean * (heard[index] ?? 0);
        if (!supported || feetSeen[index] === null || disputed) {
            return { stance: null, leadSide, confidence, plainness: 0 };
        }
        const staggered = leadSide === 'left' ? 'orthodox' : 'southpaw';
        const inPlainView = votes[index].feetApart !== null && facingOf(frames[index])?.sideOn;
        const plainness = inPlainView ? clamp(Math.min(agreement[index], closeBy[index] ?? 0)) : 0;
        return {
            stance: square.has(index) ? 'square' : staggered,
            leadSide,
            confidence,
            plainness,
        };
    });
};

/** A reading for each frame of each shot. */
export const readStances = (
    shots: readonly Pick<Scene, 'frames' | 'strikes' | 'opponentStrikes'>[],
    who: Who,
): StanceReading[][] => {
    const votes = shots.map(({ frames, strikes, opponentStrikes }) => {
        const kicks = (who === 'target' ? strikes : opponentStrikes).filter(isLegStrike);
        return castVotes(frames, who, joinSpans(kicks.map(unsettledBy)));
    });
    // One path through all shots, so that a brief shot with mistaken legs shows no other stance.
    const [allFrames, allVotes] = [shots.flatMap(({ frames }) => frames), votes.flat()];
    const leftLeads = findLeadPath(allFrames, allVotes);
    const wideLeans = nearbyMeans(
        allFrames,
        CARRIED.reachSec,
        (_, index) => allVotes[index].left * allVotes[index].weight,
    );
    return shots.map(({ frames }, shot) =>
        readShot(
            frames,
            votes[shot],
            leftLeads.splice(0, frames.length),
            wideLeans.splice(0, frames.length),
        ),
    );
};
