import { least, median } from 'd3-array';

import { distance, type Point } from '../../pose/geometry';
import { between } from '../../spans';
import type { Strike } from '../scene';
import { outOf, type Candidate } from './candidates';
import { LIMBS } from './limbs';
import type { Look } from './looks';

const LONGEST_OUT_SEC = { arm: 0.35, leg: 0.55 };
const LINGERS = { sec: 0.25, out: 0.07 };
const LONGEST_BACK_SEC = 1.2;
/** The strike has begun once the limb has gone this share of the way out. */
const BEGUN_SHARE = 0.15;
/** Where the limb came from is read over this long before the start. */
const HOME_SEC = 0.3;
/** In torso lengths from where it came from. */
const HOME_WITHIN = { arm: 0.3, leg: 0.5 };
const SEEN_SCORE = 0.4;
/** With the limb unseen for longer, it may have come back at any time. */
const LONGEST_UNSEEN_SEC = 0.25;

/** A limb may linger near full extension. The strike's time is when it got there. */
const findArrival = (peak: Candidate, looks: readonly Look[]): Candidate => {
    const before = between(looks, peak.tSec - LINGERS.sec, peak.tSec);
    const there = outOf(peak, peak.look) - LINGERS.out;
    const look = before[before.findLastIndex((each) => outOf(peak, each) < there) + 1] ?? peak.look;
    return { ...peak, look, tSec: look.tSec };
};

const findStart = (peak: Candidate, looks: readonly Look[]): number => {
    const before = between(looks, peak.tSec - LONGEST_OUT_SEC[peak.kind], peak.tSec);
    const outAt = (look: Look) => outOf(peak, look);
    const lowest = least(before, outAt) ?? peak.look;
    const begun = outAt(lowest) + BEGUN_SHARE * (outAt(peak.look) - outAt(lowest));
    return (before.findLast((look) => outAt(look) <= begun) ?? lowest).tSec;
};

const findReturn = (
    { tSec, kind, side }: Candidate,
    startSec: number,
    looks: readonly Look[],
): number | null => {
    const { tip } = LIMBS[kind][side];
    const places = between(looks, startSec - HOME_SEC, tSec + LONGEST_BACK_SEC)
        .filter(({ fighter }) => fighter.joints[tip].score >= SEEN_SCORE)
        .map(({ tSec: at, fighter: { joints, torso } }) => {
            const centre = LIMBS[kind].centre(joints);
            return {
                at,
                x: (joints[tip].x - centre.x) / torso,
                y: (joints[tip].y - centre.y) / torso,
            };
        });
    const before = places.filter(({ at }) => at <= startSec && at < tSec);
    const [x, y] = [median(before, (place) => place.x), median(before, (place) => place.y)];
    if (x === undefined || y === undefined) return null;
    const home: Point = { x, y };

    let seenSec = tSec;
    for (const place of places.filter(({ at }) => at > tSec)) {
        if (place.at - seenSec > LONGEST_UNSEEN_SEC) return null;
        if (distance(place, home) <= HOME_WITHIN[kind]) return place.at;
        seenSec = place.at;
    }
    return null;
};

/** When a strike left and when it was back, around its full extension. */
export const timeSwing = (
    peak: Candidate,
    looks: readonly Look[],
): Pick<Strike, 'startSec' | 'tSec' | 'returnSec'> => {
    const arrival = findArrival(peak, looks);
    const startSec = findStart(arrival, looks);
    return { startSec, tSec: arrival.tSec, returnSec: findReturn(arrival, startSec, looks) };
};
