import { sum } from 'd3-array';

import type { Side } from '~/contract/charts';

import { clamp, distance } from '../../pose/geometry';
import type { Joint } from '../../pose/skeleton';
import { indexesBetween } from '../../spans';
import type { Fighter, FightFrame } from '../../tracking/fight';
import { areArmsConfusable, isBehindBody } from './blind-spots';

/** Neighbouring frames are weighed on a bell curve of this width. */
const STEADY_SEC = 0.14;
/** A model's answer counts for at least this much, however unsure it is. */
const LEAST_TRUST = 0.02;

/** What the two models say of one wrist. A field is missing where its model did not run. */
export interface WristSighting {
    /** Above the "down" line, in torso lengths, as are the other lengths. */
    height: number;
    trust: number;
    coarseScore?: number;
    visibility?: number;
    forearmLength: number;
    /** The wrist above the elbow. */
    forearmRise: number;
    /** From 0 to 1: the share of nearby frames on which this held. */
    behindBody: number;
    armsConfusable: number;
}

const FIELDS = [
    'height',
    'trust',
    'coarseScore',
    'visibility',
    'forearmLength',
    'forearmRise',
    'behindBody',
    'armsConfusable',
] as const;

export const sightWrist = (
    { joints, coarse, fine, torso }: Fighter,
    side: Side,
    downY: number,
): WristSighting | null => {
    const name = `${side}Wrist` as const;
    const [wrist, elbow] = [joints[name], joints[`${side}Elbow`]];
    const [rough, close] = [coarse?.[name], fine?.joints[name]];
    const answer = ({ y }: Joint, trust: number) => ({
        height: (downY - y) / torso,
        trust: clamp(trust, LEAST_TRUST),
    });
    const answers = [
        ...(rough ? [answer(rough, (rough.score - 0.12) / 0.3)] : []),
        ...(close ? [answer(close, close.score)] : []),
    ];
    if (answers.length === 0 || wrist.score === 0) return null;
    const trust = sum(answers, (each) => each.trust);
    const average = sum(answers, (each) => each.height * each.trust) / trust;
    const highest = Math.max(...answers.map(({ height }) => height));
    return {
        // A model that misses a gloved wrist puts it too low, hardly ever too high.
        height: (average + highest) / 2,
        trust,
        coarseScore: rough?.score,
        visibility: close?.score,
        forearmLength: distance(wrist, elbow) / torso,
        forearmRise: (elbow.y - wrist.y) / torso,
        behindBody: Number(isBehindBody({ joints, torso }, side)),
        armsConfusable: Number(areArmsConfusable({ joints, torso })),
    };
};

/** One frame's sighting, averaged with those around it. Heights lean toward the surer frames. */
export const steadySighting = (
    frames: readonly FightFrame[],
    sightings: readonly (WristSighting | null)[],
    index: number,
): WristSighting | null => {
    const own = sightings[index];
    if (!own) return null;
    const { tSec } = frames[index];
    const near = indexesBetween(frames, tSec - 2 * STEADY_SEC, tSec + 2 * STEADY_SEC).flatMap(
        (at) => {
            const weight = Math.exp(-(((frames[at].tSec - tSec) / STEADY_SEC) ** 2) / 2);
            return sightings[at] ? [{ sighting: sightings[at], weight }] : [];
        },
    );
    const steady = { ...own };
    for (const field of FIELDS) {
        let [total, weights] = [0, 0];
        for (const { sighting, weight } of near) {
            const value = sighting[field];
            if (value === undefined) continue;
            const share = field === 'height' ? weight * sighting.trust : weight;
            total += value * share;
            weights += share;
        }
        if (weights > 0) steady[field] = total / weights;
    }
    return steady;
};
