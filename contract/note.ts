import { z } from 'zod';

import { NOTE_TEXT_MAX } from './limits';
import { typedTextSchema } from './text';
import { videoTimeSchema } from './time';

export const NOTES_PER_ANALYSIS = 2000;

export const noteTextSchema = typedTextSchema(NOTE_TEXT_MAX, 'Write the note first.');

export const noteSchema = z.object({
    id: z.uuid(),
    analysisId: z.uuid(),
    tSec: videoTimeSchema,
    /** Empty once deleted. */
    text: z.string(),
    /** The server counts these from 1. */
    revision: z.int(),
    deleted: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
});
export type Note = z.infer<typeof noteSchema>;

// Coerced, because a delete carries them in its query.
const counter = z.coerce.number<number>().int().min(0);

/** Tells a resend or a late request from a new edit, and a device's own edits from another's. */
export const noteStampSchema = z.object({
    analysisId: z.uuid(),
    /** The revision that the edit started from: 0 for a new note. */
    baseRevision: counter,
    deviceId: z.uuid(),
    /** Grows with each edit or delete of this note on this device, and stays for a resend. */
    sequence: counter,
});
export type NoteStamp = z.infer<typeof noteStampSchema>;

export const noteEditSchema = noteStampSchema.extend({
    tSec: videoTimeSchema,
    text: noteTextSchema,
});

/** After a write: the note as it now stands, and a second one when both sides had edited it. */
export const notesSchema = z.object({ notes: z.array(noteSchema) });
