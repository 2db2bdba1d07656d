import type { Side } from '~/contract/charts';
import type { Span } from '~/contract/time';

import { joinSpans, spanAt } from '../../spans';
import type { FightFrame } from '../../tracking/fight';
import { nearbyMeans } from '../../tracking/nearby';
import { findRuns } from '../runs';
import type { HandReading, Strike } from '../scene';
import { isLegStrike } from '../strikes/strike-type';
import { isBehindOpponent } from './blind-spots';
import { judgeHand } from './judge-hand';
import { sightWrist, steadySighting } from './wrist-sighting';

/** After this, a hand that is not back up counts as down, not as still punching. */
const RETURN_SEC = 0.2;
/** The arm swings before the leg leaves the floor and after it lands. */
const KICK_MARGIN_SEC = 0.2;

/**
 * Both models guess at a hidden wrist, now and then with a fair score, so being in view is judged
 * over a few seconds. The finding model's scores span a quarter of the other's range.
 */
const IN_VIEW = { reachSec: 1.5, coarseWeight: 4, score: 1.3 };

/** A spell carries on through a punch or a moment out of sight that is no longer than this. */
export const SPELL_BRIDGE_SEC = 0.5;
/** A spell that is briefer, or never this sure, is the models' jitter. */
const REAL_SPELL = { seconds: 0.2, confidence: 0.75 };

/** When an arm is punching, or swinging with a kick of the same side. */
export const busySpans = (strikes: readonly Strike[], side: Side): Span[] =>
    joinSpans(
        strikes
            .filter((strike) => strike.side === side)
            .map((strike) => {
                const margin = isLegStrike(strike) ? KICK_MARGIN_SEC : 0;
                const endSec = Math.min(
                    strike.returnSec ?? Infinity,
                    strike.tSec + RETURN_SEC + margin,
                );
                return { startSec: strike.startSec - margin, endSec: endSec + margin };
            }),
    );

const withoutJitter = (frames: readonly FightFrame[], hands: (HandReading | null)[]) => {
    const isSure = (index: number) => (hands[index]?.confidence ?? 0) >= REAL_SPELL.confidence;
    const jitter = new Set(
        findRuns(frames, (_, index) => hands[index]?.guard ?? null, SPELL_BRIDGE_SEC)
            .filter(({ value }) => value === 'down')
            .filter(({ seenSec, indexes }) => seenSec < REAL_SPELL.seconds || !indexes.some(isSure))
            .flatMap(({ indexes }) => indexes),
    );
    return hands.map((hand, index) =>
        hand && jitter.has(index) ? { ...hand, guard: null } : hand,
    );
};

/** One hand on every frame, against that frame's "down" line. */
export const readHand = (
    frames: readonly FightFrame[],
    lines: readonly ({ downY: number } | null)[],
    strikes: readonly Strike[],
    side: Side,
): (HandReading | null)[] => {
    const [wrist, busy] = [`${side}Wrist` as const, busySpans(strikes, side)];
    const inView = nearbyMeans(
        frames,
        IN_VIEW.reachSec,
        ({ target: { coarse, fine } }) =>
            coarse && fine && fine.joints[wrist].score + IN_VIEW.coarseWeight * coarse[wrist].score,
    );
    const sightings = frames.map((frame, index) => {
        const [{ tSec, target }, line] = [frame, lines[index]];
        if (!line || (inView[index] ?? 0) < IN_VIEW.score || spanAt(busy, tSec)) return null;
        if (isBehindOpponent(target.joints[wrist], frame)) return null;
        return sightWrist(target, side, line.downY);
    });
    return withoutJitter(
        frames,
        frames.map((_, index) => {
            const sighting = steadySighting(frames, sightings, index);
            return sighting && judgeHand(sighting);
        }),
    );
};
