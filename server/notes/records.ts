import { eq } from 'drizzle-orm';

import type { Note } from '~/contract/note';

import type { Queries } from '../db/database';
import { notes, type NoteRow } from '../db/schema';

export const toNote = (row: NoteRow): Note => ({
    id: row.id,
    analysisId: row.analysisId,
    tSec: row.tSec,
    text: row.text,
    revision: row.revision,
    deleted: row.deleted,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
});

/** In the order of the video, tombstones included. */
export const readNotes = (db: Queries, analysisId: string): Promise<NoteRow[]> =>
    db
        .select()
        .from(notes)
        .where(eq(notes.analysisId, analysisId))
        .orderBy(notes.tSec, notes.createdAt);
