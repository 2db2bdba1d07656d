import type { Span } from '~/contract/time';

import { between, joinSpans } from '../../spans';
import { findAttacks } from '../movement/attacks';
import { findJourneys, type Step } from '../movement/travel';
import { RANGE } from '../range';
import type { Scene } from '../scene';

/** In torso lengths. */
const LEAST_ADVANCE = 1;
/** A fighter who gives ground in time is never quite reached, so this is a step beyond range. */
const THREATENING_GAP = RANGE.kicking + 0.5;
const LEAST_STRIKES = 2;
/** Advances and attacks this close together are one spell of pressure. */
const SAME_EPISODE_SEC = 1;
/** What the opponent does this soon after the target's own strike is a reply, not pressure. */
const REPLY_SEC = 0.6;

/** Each time that the opponent walks into range or throws a combination. */
export const findEpisodes = (scene: Scene, steps: Step[]): Span[] => {
    const advances = findJourneys(steps, 'opponentForward', 1, LEAST_ADVANCE).flatMap(
        ({ startSec, endSec }) => {
            const arrival = between(steps, startSec, endSec).find(
                ({ gap }) => gap <= THREATENING_GAP,
            );
            return arrival ? [{ startSec: arrival.startSec, endSec }] : [];
        },
    );
    const attacks = findAttacks(scene, scene.opponentStrikes)
        .filter((attack) => attack.strikes.length >= LEAST_STRIKES)
        .map((attack) => ({ startSec: attack.strikes[0].startSec, endSec: attack.endSec }));
    return joinSpans([...advances, ...attacks], SAME_EPISODE_SEC).filter(
        ({ startSec }) => between(scene.strikes, startSec - REPLY_SEC, startSec).length === 0,
    );
};
