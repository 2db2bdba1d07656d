import { z } from 'zod';

import { failures } from '@/locale/en/failures';
import { type Note, NOTES_PER_ANALYSIS, noteTextSchema } from '~/contract/note';

import type { CrudOptions } from './options';
import { type NoteRecord, noteRecordSchema } from './records';
import { pack, unpack } from './stored';
import { openTable } from './table';

const AUTHOR_KEY = 'note-author';

/** What the server tells this device's edits apart by, and their resends. */
const authorSchema = z.object({ deviceId: z.uuid(), sequence: z.int() });

const confirmed = (note: Note): NoteRecord => ({ ...note, unsent: null, refused: false });

export const openNotes = ({ store, clock, newId, onEdit }: CrudOptions) => {
    const table = openTable(store, 'note', noteRecordSchema);

    const author = () =>
        unpack(authorSchema, store.get(AUTHOR_KEY)) ?? { deviceId: newId(), sequence: 0 };

    const of = (analysisId: string) => table.all().filter((note) => note.analysisId === analysisId);

    const save = (note: Omit<Note, 'updatedAt'>) => {
        const { deviceId, sequence } = author();
        // With the time in it, it also grows on a phone that was restored from an older backup.
        const unsent = Math.max(sequence + 1, clock.now().getTime());
        store.set(AUTHOR_KEY, pack({ deviceId, sequence: unsent }));
        table.put({ ...note, updatedAt: clock.now().toISOString(), unsent, refused: false });
        onEdit();
    };

    /** Takes the server's word for these notes. */
    const overwrite = (notes: Note[]) => {
        table.put(...notes.filter((note) => !note.deleted).map(confirmed));
        table.drop(...notes.filter((note) => note.deleted).map((note) => note.id));
    };

    /** Takes what is newer on the server. An unsent edit stays, and the server settles it. */
    const merge = (notes: Note[]) =>
        overwrite(
            notes.filter(({ id, revision, deleted }) => {
                const local = table.get(id);
                return local ? local.unsent === null && local.revision < revision : !deleted;
            }),
        );

    return {
        ...table,
        of,
        merge,
        deviceId: () => author().deviceId,

        add: (analysisId: string, tSec: number, text: string) => {
            if (of(analysisId).length >= NOTES_PER_ANALYSIS) {
                throw new Error(failures.tooManyNotes(NOTES_PER_ANALYSIS));
            }
            save({
                id: newId(),
                analysisId,
                tSec,
                text: noteTextSchema.parse(text),
                revision: 0,
                deleted: false,
                createdAt: clock.now().toISOString(),
            });
        },

        edit: (id: string, text: string) => {
            const note = table.get(id);
            if (!note) throw new Error(failures.noteDeleted);
            save({ ...note, text: noteTextSchema.parse(text) });
        },

        remove: (id: string) => {
            const note = table.get(id);
            if (note) save({ ...note, text: '', deleted: true });
        },

        /** Files the reply to a write: the note as it stands, and a copy if both sides had edited. */
        confirm: (sent: NoteRecord, [standing, ...copies]: Note[]) => {
            merge(copies);
            const editedSince = table.get(sent.id)?.unsent !== sent.unsent;
            if (!editedSince) overwrite([standing ?? sent]);
        },
    };
};

export type Notes = ReturnType<typeof openNotes>;
