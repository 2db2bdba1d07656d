import { max, median, range } from 'd3-array';

import type { Span } from '~/contract/time';

import { clamp, distance, midpoint } from '../../pose/geometry';
import { torsoCentre } from '../../pose/skeleton';
import { lengthOf, nearestIndex } from '../../spans';
import type { Fight, Shot } from '../../tracking/fight';
import { STEP_SEC } from '../../tracking/scan';

/** A replay is a shot of its own, of about this length. */
const REPLAY_SEC = { shortest: 5, longest: 30 };
const NEARBY_SEC = 10;
const LAG_STEPS = 2;
const LEAST_READINGS = 8;
/** A shot is slow under this share of the liveliness around it, a limit that stays within these bounds. */
const SLOW = { share: 0.55, always: 0.1, never: 0.28 };

/** Where the opponent stands from the target, which no move of the camera changes much. */
const offsetAt = ({ frames }: Shot, tSec: number) => {
    const frame = frames[nearestIndex(frames, tSec)];
    const { target, opponent, contact } = frame;
    const isRead = Math.abs(frame.tSec - tSec) <= STEP_SEC / 2 && contact === 'apart';
    if (!isRead || !target.coarse || !opponent?.coarse) return null;
    const [from, to] = [torsoCentre(target.coarse), torsoCentre(opponent.coarse)];
    return { x: (to.x - from.x) / target.torso, y: (to.y - from.y) / target.torso };
};

/** How sharply the fighters change speed toward each other, in torso lengths. */
const livelinessOf = (shot: Shot, within: Span): number | undefined => {
    const from = Math.max(shot.startSec, within.startSec);
    const times = range(from, Math.min(shot.endSec, within.endSec), STEP_SEC);
    const offsets = times.map((tSec) => offsetAt(shot, tSec));
    const swerves = offsets.flatMap((offset, index) => {
        const [before, after] = [offsets[index - LAG_STEPS], offsets[index + LAG_STEPS]];
        return before && offset && after ? 2 * distance(offset, midpoint(before, after)) : [];
    });
    return swerves.length >= LEAST_READINGS ? median(swerves) : undefined;
};

/** Shots in which two standing fighters move more smoothly than live fighters do. */
export const findSlowMotion = ({ cuts }: Fight, shots: readonly Shot[]): Span[] =>
    shots.filter((shot) => {
        const { startSec, endSec } = shot;
        const mayBeReplay =
            lengthOf(shot) >= REPLAY_SEC.shortest && lengthOf(shot) <= REPLAY_SEC.longest;
        if (!mayBeReplay || !cuts.includes(startSec)) return false;
        const nearby = { startSec: startSec - NEARBY_SEC, endSec: endSec + NEARBY_SEC };
        const live = max(shots, (other) =>
            other === shot ? undefined : livelinessOf(other, nearby),
        );
        const limit = clamp((live ?? 0) * SLOW.share, SLOW.always, SLOW.never);
        return (livelinessOf(shot, shot) ?? Infinity) < limit;
    });
