import { greatest, median } from 'd3-array';
import { z } from 'zod';

import { roleSchema, sideSchema, type Role, type Side } from '~/contract/charts';
import { strikeTypeSchema } from '~/contract/disciplines';

import { otherSide } from '../../pose/skeleton';
import { between, indexesBetween, nearestIndex, spanAt } from '../../spans';
import { defineKind } from '../kind';
import type { HandReading, Measure, Scene, Strike } from '../scene';
import { limbOf, typeOf } from '../strikes/strike-type';
import { isStretchedOut } from './blind-spots';
import { mayBeTucked } from './by-role';
import { closeLookAt } from './close-look';
import { isDown } from './height-scale';
import { busySpans } from './read-hand';
import { isSureStrike } from './sure-strike';
import { typicalReading } from './typical-reading';

const AROUND_EXTENSION_SEC = 0.1;
/** A hand that is never seen this near the strike is on the hidden side. */
const IN_VIEW_SEC = 1.5;
/** Where the hand was is read this long before the strike starts. */
const BEFORE_SEC = { from: 0.7, to: 0.15 };
/** In torso lengths. A hand that sank less was hovering at the line, not dropped. */
const DROP = 0.2;

/** `low` is a hand that was down, with no clear view of where it came from. */
const stateSchema = z.enum(['up', 'dropped', 'already_low', 'low']);

/**
 * The hand that is not striking, at full extension. With a kick or a knee it is the hand opposite
 * the leg, since swinging the arm on the kicking side is good technique.
 */
export const otherHandKind = defineKind('other_hand', stateSchema, {
    strike: strikeTypeSchema,
    role: roleSchema,
    side: sideSchema,
});

const readingsBetween = ({ frames, guards }: Scene, side: Side, from: number, to: number) =>
    indexesBetween(frames, from, to).map((index) => guards[index]?.[side] ?? null);

const otherRole = (scene: Scene, strike: Strike): Role | null => {
    const limb = limbOf(scene, strike);
    return limb && (limb === 'lead' ? 'rear' : 'lead');
};

/**
 * The hand that is not striking, by the frames around full extension and by the closer look.
 * `null` when neither saw it, or when they disagree.
 */
export const otherHandAt = (scene: Scene, strike: Strike): HandReading | null => {
    const [{ tSec }, side] = [strike, otherSide(strike.side)];
    const within = (reachSec: number) =>
        readingsBetween(scene, side, tSec - reachSec, tSec + reachSec);
    const nearby = between(scene.strikes, tSec - IN_VIEW_SEC, tSec + IN_VIEW_SEC);
    const alsoStriking = spanAt(busySpans(nearby, side), tSec);
    if (!isSureStrike(strike, scene) || alsoStriking || !within(IN_VIEW_SEC).some(Boolean))
        return null;
    const around = typicalReading(within(AROUND_EXTENSION_SEC));
    const { target } = scene.frames[nearestIndex(scene.frames, tSec)];
    const onPunchingArm = around?.guard === 'up' && isStretchedOut(target, side);
    const witnesses = [closeLookAt(scene, side, tSec), onPunchingArm ? null : around].filter(
        (hand) => hand !== null,
    );
    if (new Set(witnesses.map(({ height }) => isDown(height))).size > 1) return null;
    const role = otherRole(scene, strike);
    const believed = witnesses.filter(
        (hand) => hand.guard && hand.forearm !== 'faint' && !mayBeTucked(role, hand),
    );
    return greatest(believed, ({ confidence }) => confidence) ?? null;
};

const stateOf = (scene: Scene, strike: Strike, hand: HandReading): z.infer<typeof stateSchema> => {
    if (hand.guard === 'up') return 'up';
    const [from, to] = [strike.startSec - BEFORE_SEC.from, strike.startSec - BEFORE_SEC.to];
    const before = median(
        readingsBetween(scene, otherSide(strike.side), from, to),
        (reading) => reading?.height,
    );
    if (before === undefined) return 'low';
    if (isDown(before)) return 'already_low';
    return before - hand.height >= DROP ? 'dropped' : 'low';
};

export const otherHand: Measure = (scene) =>
    scene.strikes.flatMap((strike) => {
        const [role, hand] = [otherRole(scene, strike), otherHandAt(scene, strike)];
        if (!role || !hand?.guard) return [];
        return otherHandKind.write({
            tSec: strike.tSec,
            value: stateOf(scene, strike, hand),
            confidence: strike.confidence * hand.confidence,
            detail: {
                strike: typeOf(strike, limbOf(scene, strike)),
                role,
                side: otherSide(strike.side),
            },
        });
    });
