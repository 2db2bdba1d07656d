import { least, mean, median } from 'd3-array';
import { z } from 'zod';

import { roleSchema, sideSchema } from '~/contract/charts';

import { defineKind, secondsSchema } from '../kind';
import { rangeOver } from '../range';
import { findWindows } from '../runs';
import type { Measure } from '../scene';
import { handAt } from './by-role';

/** A hand seen for less of a window than this was only glimpsed. */
const GLIMPSE_SEC = 0.4;

/** A hand's median height over a window, at the frame that shows it best. */
export const guardHeightKind = defineKind('guard_height', z.number(), {
    role: roleSchema,
    side: sideSchema,
    seenSec: secondsSchema.positive(),
    inRange: z.boolean().nullable(),
});

export const guardHeight: Measure = (scene) =>
    roleSchema.options.flatMap((role) =>
        findWindows(scene.frames, (_, index) => !!handAt(scene, index, role)).flatMap(
            ({ indexes, seenSec }) => {
                const seen = indexes.flatMap((index) => handAt(scene, index, role) ?? []);
                const middle = median(seen, ({ height }) => height) ?? 0;
                const typical = least(seen, ({ height }) => Math.abs(height - middle));
                if (!typical || seenSec < GLIMPSE_SEC) return [];
                return guardHeightKind.write({
                    tSec: scene.frames[typical.index].tSec,
                    value: typical.height,
                    confidence: Math.min(
                        typical.confidence,
                        mean(seen, ({ confidence }) => confidence) ?? 0,
                    ),
                    detail: {
                        role,
                        side: typical.side,
                        seenSec,
                        inRange: rangeOver(scene, indexes),
                    },
                });
            },
        ),
    );
