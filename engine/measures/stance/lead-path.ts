import { median } from 'd3-array';

import { clamp } from '../../pose/geometry';
import { nearestIndex } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { nearbyMeans, steadiest } from '../../tracking/nearby';
import type { LeadVote } from './lead-votes';

/** What a change of lead must outweigh, in seconds of clear votes. */
const CHANGE_COST = { clean: 0.5, noisy: 2.5 };
/** How much votes a moment apart differ, on average, in clean and in noisy footage. */
const FLICKER = { lagSec: 0.6, reachSec: 9, clean: 0.03, noisy: 0.35 };

/**
 * Whether the left side leads on each frame, with hindsight. The models mistake one leg for the
 * other for seconds on end, so the more the votes flicker, the longer a change has to last.
 */
export const findLeadPath = (
    frames: readonly FightFrame[],
    votes: readonly LeadVote[],
): boolean[] => {
    // A single stray frame is outvoted anyway.
    const voteAround = (index: number) =>
        median(votes.slice(Math.max(0, index - 1), index + 2), ({ left, weight }) =>
            weight > 0 ? left : undefined,
        );
    const flicker = nearbyMeans(frames, FLICKER.reachSec, ({ tSec }, index) => {
        const [before, after] = [-1, 1].map((way) =>
            voteAround(nearestIndex(frames, tSec + way * FLICKER.lagSec)),
        );
        const now = voteAround(index);
        if (before === undefined || now === undefined || after === undefined) return null;
        // Only going there and back counts, so that a true switch is no flicker.
        return Math.abs(now - before) + Math.abs(after - now) - Math.abs(after - before);
    });
    return steadiest(
        votes.map(({ left, weight }, index) => left * weight * frames[index].spanSec),
        (index) => {
            const noise = clamp(
                ((flicker[index] ?? 1) - FLICKER.clean) / (FLICKER.noisy - FLICKER.clean),
            );
            return CHANGE_COST.clean + noise * (CHANGE_COST.noisy - CHANGE_COST.clean);
        },
    );
};
