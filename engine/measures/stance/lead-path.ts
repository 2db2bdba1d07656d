import { clamp } from '../../pose/geometry';
import { nearestIndex } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { nearbyMeans, steadiest } from '../../tracking/nearby';
import type { LeadVote } from './lead-votes';

/** What a change of lead must outweigh, in seconds of clear votes. */
const CHANGE_COST = { clean: 0.5, noisy: 2.5 };
/** How much votes a moment apart differ, on average, in clean and in noisy footage. */
const FLICKER = { lagSec: 0.4, reachSec: 9, clean: 0.15, noisy: 0.35 };

/**
 * Whether the left side leads on each frame, with hindsight. The models mistake one leg for the
 * other for seconds on end, so the more the votes flicker, the longer a change has to last.
 */
export const findLeadPath = (
    frames: readonly FightFrame[],
    votes: readonly LeadVote[],
): boolean[] => {
    const flicker = nearbyMeans(frames, FLICKER.reachSec, ({ tSec }, index) => {
        const [now, before] = [votes[index], votes[nearestIndex(frames, tSec - FLICKER.lagSec)]];
        return now.weight > 0 && before.weight > 0 ? Math.abs(now.left - before.left) : null;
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
