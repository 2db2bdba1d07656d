import type { Phase, PunchStat } from '~/contract/report';

import { between, lengthOf, secondsWithin, subtractSpans } from '../../spans';
import type { Evidence } from '../evidence';
import { countedStrikes, liveStrikes, type StrikeRow } from './strikes';

/** A phase followed at true speed for less than this share, with no strike, counts as unseen. */
const GLIMPSED_SHARE = 0.2;

export interface SeenPhase extends Phase {
    strikes: StrikeRow[];
    /** The strikes and the minutes outside slow motion. */
    live: StrikeRow[];
    liveMinutes: number;
    /** The part of those minutes in which the fighter was tracked. */
    seenMinutes: number;
}

export const seenPhases = (evidence: Evidence): SeenPhase[] => {
    const [strikes, live] = [countedStrikes(evidence), liveStrikes(evidence)];
    const seenLive = subtractSpans(evidence.tracked, evidence.slowMotion);
    return evidence.phases
        .map((phase) => ({
            ...phase,
            strikes: between(strikes, phase.startSec, phase.endSec),
            live: between(live, phase.startSec, phase.endSec),
            liveMinutes: (lengthOf(phase) - secondsWithin(evidence.slowMotion, phase)) / 60,
            seenMinutes: secondsWithin(seenLive, phase) / 60,
        }))
        .filter(
            (phase) =>
                phase.seenMinutes > 0 &&
                (phase.live.length > 0 ||
                    phase.seenMinutes * 60 >= GLIMPSED_SHARE * lengthOf(phase)),
        );
};

export const countPunchStats = (evidence: Evidence): PunchStat[] =>
    seenPhases(evidence).flatMap(({ index, strikes, live, liveMinutes }) =>
        evidence.rules.strikes.map((type) => {
            const countIn = (rows: StrikeRow[]) =>
                rows.filter(({ value }) => value === type).length;
            return {
                phaseIndex: index,
                type,
                count: countIn(strikes),
                perMinute: Math.round((countIn(live) / liveMinutes) * 100) / 100,
            };
        }),
    );
