import { and, eq } from 'drizzle-orm';

import { NOTES_PER_ANALYSIS, type NoteStamp } from '~/contract/note';

import type { Queries } from '../db/database';
import { notes, type NoteRow } from '../db/schema';
import { ApiError, notFound } from '../http/api-error';
import { sha256 } from '../secrets';

/** An edit, or with no `text` a delete. */
export type NoteWrite = NoteStamp & { tSec?: number; text?: string };

/** Where a device's text goes when it conflicts. It is derived, so a resend finds the same note. */
const copyIdOf = (id: string, { deviceId, baseRevision }: NoteStamp): string =>
    sha256(`${id} ${deviceId} ${baseRevision}`).replace(
        /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
        '$1-$2-8$3-8$4-$5',
    );

const isApplied = ({ writers }: NoteRow, { deviceId, sequence }: NoteStamp): boolean =>
    deviceId in writers && writers[deviceId].sequence >= sequence;

/** Whether the write would wipe out text that its device has not seen. */
const conflicts = (note: NoteRow, { deviceId, baseRevision, text }: NoteWrite): boolean =>
    !note.deleted &&
    note.text !== text &&
    Object.entries(note.writers).some(
        ([writer, { revision }]) => writer !== deviceId && revision > baseRevision,
    );

const findNote = async (tx: Queries, id: string) =>
    (await tx.select().from(notes).where(eq(notes.id, id))).at(0);

const requireRoom = async (tx: Queries, analysisId: string, deleted: boolean) => {
    const alike = and(eq(notes.analysisId, analysisId), eq(notes.deleted, deleted));
    if ((await tx.$count(notes, alike)) < NOTES_PER_ANALYSIS) return;
    throw deleted
        ? notFound()
        : new ApiError('quota_exceeded', `An analysis holds at most ${NOTES_PER_ANALYSIS} notes.`);
};

/** Gives the note as it then stands, followed by the copy that keeps a conflicting text. */
export const writeNote = async (
    tx: Queries,
    id: string,
    write: NoteWrite,
    now: Date,
): Promise<NoteRow[]> => {
    const { analysisId, deviceId, sequence, tSec, text } = write;
    const deleted = text === undefined;
    const note = await findNote(tx, id);

    if (note) {
        if (note.analysisId !== analysisId) throw notFound();
        const copyId = copyIdOf(note.id, write);
        // A device that missed the reply to a conflict still means its own text, which is the copy.
        if (
            (await findNote(tx, copyId)) ||
            (!deleted && !isApplied(note, write) && conflicts(note, write))
        ) {
            return [note, ...(await writeNote(tx, copyId, { ...write, baseRevision: 0 }, now))];
        }
        if (isApplied(note, write) || conflicts(note, write)) return [note];
    } else {
        // Even a delete leaves a row, in case the note itself is still on its way.
        await requireRoom(tx, analysisId, deleted);
    }

    const revision = (note?.revision ?? 0) + 1;
    const row: NoteRow = {
        id,
        analysisId,
        tSec: tSec ?? note?.tSec ?? 0,
        text: text ?? '',
        revision,
        deleted,
        writers: { ...note?.writers, [deviceId]: { sequence, revision } },
        createdAt: note?.createdAt ?? now,
        updatedAt: now,
    };
    return tx
        .insert(notes)
        .values(row)
        .onConflictDoUpdate({ target: notes.id, set: row })
        .returning();
};
