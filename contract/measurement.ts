import { z } from 'zod';

import { videoTimeSchema } from './time';

const word = z.string().regex(/^[a-zA-Z0-9_]{1,40}$/);

/** An event, an interval (with `endSec`) or a summary of about a second. Never a row per frame. */
export const measurementSchema = z.object({
    tSec: videoTimeSchema,
    endSec: videoTimeSchema.optional(),
    kind: word,
    value: z.union([z.number(), word]),
    /** The chance that the value is right. */
    confidence: z.number().min(0).max(1),
    /** Further facts of the same observation. `null` is unknown. */
    detail: z
        .record(word, z.union([z.number(), word, z.boolean(), z.null()]))
        .refine((detail) => Object.keys(detail).length <= 16, 'At most 16 details')
        .optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;
