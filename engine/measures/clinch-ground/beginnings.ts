import { sum } from 'd3-array';

import { between } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { findRuns } from '../runs';
import type { Scene } from '../scene';
import type { Hold } from './contact-time';

/** A hold that is lost for less than this goes on, and is not a new one. */
const SAME_HOLD_SEC = { clinch: 1.5, ground: 3 };
/** Anything shorter is a bump, or a deep duck. */
const LEAST_HOLD_SEC = { clinch: 0.8, ground: 1.5 };
const LEAD_UP = { sec: 1.5, leastSeenSec: 0.6 };
const OPENING_SEC = 3;

/** The first seconds of each hold that was seen to begin, which one found after a cut was not. */
export const findBeginnings = (hold: Hold, { frames, rules }: Scene): FightFrame[][] =>
    findRuns(
        frames,
        ({ contact }) => (rules[hold] && contact === hold) || null,
        SAME_HOLD_SEC[hold],
    )
        .filter(({ startSec, seenSec }) => {
            const leadUp = between(frames, startSec - LEAD_UP.sec, startSec);
            const standingSec = sum(leadUp, ({ contact, spanSec }) =>
                contact === 'ground' ? 0 : spanSec,
            );
            return seenSec >= LEAST_HOLD_SEC[hold] && standingSec >= LEAD_UP.leastSeenSec;
        })
        .map(({ startSec }) =>
            between(frames, startSec, startSec + OPENING_SEC).filter(
                ({ contact }) => contact === hold,
            ),
        );
