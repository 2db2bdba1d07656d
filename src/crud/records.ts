import { z } from 'zod';

import { analysisSummarySchema, videoFactsSchema } from '~/contract/analysis';
import { noteSchema } from '~/contract/note';
import { setupSchema } from '~/contract/setup';
import { shareSchema } from '~/contract/share';

/** The `pulledVersion` of an analysis that the server has and this device has yet to read back. */
export const NEVER_PULLED = -1;

export const analysisRecordSchema = analysisSummarySchema.omit({ version: true }).extend({
    status: z.enum([
        'draft',
        'analysing',
        'uploading',
        'generating',
        'ready',
        'failed',
        'cancelled',
    ]),
    /** The newest revision that was asked for; 0 for a draft. */
    revision: z.int(),
    /** This device's copy, which is another file than `video` only if the user insisted. */
    localVideo: z.object({ name: z.string(), facts: videoFactsSchema }).nullable(),
    /** `null` for a draft, and for an analysis that was made on another device. */
    setup: setupSchema.nullable(),
    /** The report in this device's files. A preview is one that the server has not confirmed. */
    kept: z.object({ revision: z.int(), preview: z.boolean() }).nullable(),
    /** What that report was made from, to go back to when a correction is given up. */
    keptSetup: setupSchema.nullable(),
    /** The server's `version` at the last pull; `null` until the server has the analysis. */
    pulledVersion: z.int().nullable(),
    /** The name, the date or the hidden findings were changed here. */
    detailsUnsent: z.boolean(),
    share: shareSchema.nullable(),
    /** Why the link's video stopped uploading. */
    shareFailure: z.string().nullable(),
    /** Gone for the user, and kept only until the server has heard. */
    deleted: z.boolean(),
});
export type Analysis = z.infer<typeof analysisRecordSchema>;

export const noteRecordSchema = noteSchema.extend({
    /** The sequence number of an edit or delete that the server has not confirmed. */
    unsent: z.int().nullable(),
    /** The server would not take that edit. The note stays, and the next edit tries again. */
    refused: z.boolean(),
});
export type NoteRecord = z.infer<typeof noteRecordSchema>;
