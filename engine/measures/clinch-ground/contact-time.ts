import { mean } from 'd3-array';
import { z } from 'zod';

import type { Contact, FightFrame } from '../../tracking/fight';
import { defineKind, secondsSchema } from '../kind';
import { findWindows } from '../runs';
import type { Measure, Scene } from '../scene';
import { positionOver, positionSchema } from './position';

export type Hold = Exclude<Contact, 'apart'>;

/** Fighting at close range, or one fighter passing behind the other, can look like a clinch. */
export const HOLD_CLARITY: Record<Hold, number> = { clinch: 0.7, ground: 0.9 };

/** The part of a 2 s window that was spent in a clinch. */
export const clinchKind = defineKind('clinch', z.literal('clinch'), { seenSec: secondsSchema });

/** The part of a 2 s window that was spent on the ground, and where the target was. */
export const groundKind = defineKind('ground', positionSchema, { seenSec: secondsSchema });

export const holdConfidence = (hold: Hold, frames: readonly FightFrame[]): number =>
    HOLD_CLARITY[hold] * (mean(frames, ({ identity }) => identity) ?? 0);

const windowsIn = (hold: Hold, { frames, rules }: Scene) =>
    findWindows(frames, ({ contact }) => rules[hold] && contact === hold).map(
        ({ startSec, endSec, seenSec, indexes }) => {
            const held = indexes.map((index) => frames[index]);
            return {
                held,
                tSec: startSec,
                endSec,
                confidence: holdConfidence(hold, held),
                detail: { seenSec },
            };
        },
    );

export const clinchTime: Measure = (scene) =>
    windowsIn('clinch', scene).map((window) => clinchKind.write({ ...window, value: 'clinch' }));

export const groundTime: Measure = (scene) =>
    windowsIn('ground', scene).map((window) =>
        groundKind.write({ ...window, value: positionOver(window.held) }),
    );
