import { greatest, mean, sum } from 'd3-array';
import { z } from 'zod';

import { sideSchema } from '~/contract/charts';

import { defineKind, secondsSchema } from '../kind';
import { isInRange } from '../range';
import { findRuns, findWindows, middleItem } from '../runs';
import type { Measure, Scene } from '../scene';
import { handsAt, type Hands, type SeenHand } from './by-role';
import { SPELL_BRIDGE_SEC } from './read-hand';

const handsSchema = z.enum(['lead', 'rear', 'both']);

/** The seconds of a window with the hand down, out of `seenSec` in which it was up or down. */
export const guardTimeKind = defineKind('guard_time', secondsSchema, {
    hands: handsSchema,
    side: sideSchema,
    seenSec: secondsSchema,
    downInRangeSec: secondsSchema,
});

/** A spell with the hand down. `clearestSec` is the moment to show. */
export const guardDownKind = defineKind('guard_down', handsSchema, {
    side: sideSchema,
    clearestSec: z.number(),
    inRangeSec: secondsSchema,
});

const called = (scene: Scene, indexes: number[], hands: Hands): SeenHand[] =>
    indexes.flatMap((index) => handsAt(scene, index, hands) ?? []);

const secondsOf = ({ frames }: Scene, seen: SeenHand[]) =>
    sum(seen, ({ index }) => frames[index].spanSec);

const whileInRange = (scene: Scene, seen: SeenHand[]) =>
    seen.filter(({ index }) => isInRange(scene.frames[index], scene));

export const guardTime: Measure = (scene) =>
    handsSchema.options.flatMap((hands) =>
        findWindows(scene.frames, (_, index) => !!handsAt(scene, index, hands)?.guard).map(
            ({ indexes, seenSec }) => {
                const seen = called(scene, indexes, hands);
                const down = seen.filter(({ guard }) => guard === 'down');
                const middle = middleItem(seen);
                return guardTimeKind.write({
                    tSec: scene.frames[middle.index].tSec,
                    value: secondsOf(scene, down),
                    confidence: mean(seen, ({ confidence }) => confidence) ?? 0,
                    detail: {
                        hands,
                        side: middle.side,
                        seenSec,
                        downInRangeSec: secondsOf(scene, whileInRange(scene, down)),
                    },
                });
            },
        ),
    );

export const guardDownSpells: Measure = (scene) =>
    handsSchema.options.flatMap((hands) =>
        findRuns(
            scene.frames,
            (_, index) => handsAt(scene, index, hands)?.guard ?? null,
            SPELL_BRIDGE_SEC,
        )
            .filter(({ value }) => value === 'down')
            .map(({ indexes, startSec, endSec }) => {
                const down = called(scene, indexes, hands);
                const inRange = whileInRange(scene, down);
                const clearest = greatest(down, ({ confidence }) => confidence) ?? down[0];
                return guardDownKind.write({
                    tSec: startSec,
                    endSec,
                    value: hands,
                    confidence: mean(down, ({ confidence }) => confidence) ?? 0,
                    detail: {
                        side: clearest.side,
                        clearestSec: scene.frames[clearest.index].tSec,
                        inRangeSec: secondsOf(scene, inRange),
                    },
                });
            }),
    );
