import { mean } from 'd3-array';
import { z } from 'zod';

import { commonest } from '../../commonest';
import { distance } from '../../pose/geometry';
import { defineKind } from '../kind';
import { isInRange } from '../range';
import { findWindows, middleItem } from '../runs';
import type { Measure, Scene } from '../scene';
import { handAt } from './by-role';

/** Shoulder to wrist, in torso lengths, of an arm held out as a frame. */
const LONG_REACH = 0.85;
const HELD_SEC = 0.7;

const styleSchema = z.enum(['high', 'conventional', 'long', 'low_lead', 'low_rear', 'hands_down']);
export type GuardStyle = z.infer<typeof styleSchema>;

/** The guard's commonest shape over a window with both hands in view, unless out of range. */
export const guardStyleKind = defineKind('guard_style', styleSchema, {});

const shapeAt = (scene: Scene, index: number) => {
    const frame = scene.frames[index];
    const [lead, rear] = [handAt(scene, index, 'lead'), handAt(scene, index, 'rear')];
    if (!lead?.guard || !rear?.guard || isInRange(frame, scene) === false) return null;
    const { joints, torso } = frame.target;
    const reach = distance(joints[`${lead.side}Shoulder`], joints[`${lead.side}Wrist`]) / torso;
    const styleOf = (): GuardStyle => {
        if (lead.guard === 'down') return rear.guard === 'down' ? 'hands_down' : 'low_lead';
        if (rear.guard === 'down') return 'low_rear';
        if (reach >= LONG_REACH) return 'long';
        return lead.band === 'high' && rear.band === 'high' ? 'high' : 'conventional';
    };
    return { frame, style: styleOf(), confidence: lead.confidence * rear.confidence };
};

export const guardStyle: Measure = (scene) => {
    const shapes = scene.frames.map((_, index) => shapeAt(scene, index));
    return findWindows(scene.frames, (_, index) => !!shapes[index]).flatMap(({ indexes }) => {
        const held = commonest(
            indexes.flatMap((index) => shapes[index] ?? []),
            ({ style }) => style,
            ({ frame }) => frame.spanSec,
        );
        if (!held || held.weight < HELD_SEC) return [];
        const { value: style, items: same } = held;
        return guardStyleKind.write({
            tSec: middleItem(same).frame.tSec,
            value: style,
            confidence: mean(same, ({ confidence }) => confidence) ?? 0,
            detail: {},
        });
    });
};
