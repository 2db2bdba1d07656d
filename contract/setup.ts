import { z } from 'zod';

import { disciplineSchema } from './disciplines';
import { spanSchema, videoTimeSchema } from './time';

const fraction = z.number().min(0).max(1);

/** Left, top, right and bottom, as fractions of the displayed picture. */
export const pictureBoxSchema = z.tuple([fraction, fraction, fraction, fraction]);
export type PictureBox = z.infer<typeof pictureBoxSchema>;

/** One person at one moment. */
export const sightingSchema = z.object({ tSec: videoTimeSchema, box: pictureBoxSchema });
export type Sighting = z.infer<typeof sightingSchema>;

/** The tapped fighter. `look` is their appearance, which only the engine reads. */
export const fighterPickSchema = sightingSchema.extend({ look: z.array(z.number()) });
export type FighterPick = z.infer<typeof fighterPickSchema>;

export const roundsSchema = z.object({
    firstBellSec: videoTimeSchema,
    roundSec: z.number().min(30).max(1800),
    restSec: z.number().min(0).max(600),
});
export type Rounds = z.infer<typeof roundsSchema>;

/** What findings need besides the Measurements. The server gets this part of a setup. */
export const boutSchema = z.object({
    discipline: disciplineSchema,
    /** The part of the video to analyse. */
    stretch: spanSchema,
    rounds: roundsSchema.nullable(),
});
export type Bout = z.infer<typeof boutSchema>;

export const correctionSchema = z.discriminatedUnion('kind', [
    spanSchema.extend({ kind: z.literal('leave_out') }),
    sightingSchema.extend({ kind: z.literal('not_my_fighter') }),
]);
export type Correction = z.infer<typeof correctionSchema>;

/** Everything that the user chose. The same video and setup give the same report. */
export const setupSchema = boutSchema.extend({
    pick: fighterPickSchema,
    mirrored: z.boolean(),
    corrections: z.array(correctionSchema),
});
export type Setup = z.infer<typeof setupSchema>;
