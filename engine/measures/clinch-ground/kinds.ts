import { z } from 'zod';

import { defineKind } from '../kind';

const positionSchema = z.enum(['top', 'bottom', 'unclear']);
export type Position = z.infer<typeof positionSchema>;

const SEEN = { seenSec: z.number().positive() };

/** The part of a 2 s window that was spent in a clinch. */
export const clinchKind = defineKind('clinch', z.literal('clinch'), SEEN);

/** The part of a 2 s window that was spent on the ground, and where the target was. */
export const groundKind = defineKind('ground', positionSchema, SEEN);

/** The start of a clinch, and who closed the distance. */
export const clinchEntryKind = defineKind(
    'clinch_entry',
    z.enum(['target', 'opponent', 'unclear']),
    {},
);

/** The fight going from the feet to the ground, and where the target landed. */
export const takedownKind = defineKind('takedown', positionSchema, {});
