import { holdOwnAnalysis, publishChange, readOwnAnalysis } from '../analyses/records';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { readNotes, toNote } from './records';
import { writeNote, type NoteWrite } from './write';

export const noteRoutes = ({
    db,
    clock,
}: Services): Handlers<'listNotes' | 'saveNote' | 'deleteNote'> => {
    const apply = (userId: string, id: string, write: NoteWrite) =>
        db.transaction(async (tx) => {
            const { id: analysisId } = await holdOwnAnalysis(tx, userId, write.analysisId);
            const rows = await writeNote(tx, id, { ...write, analysisId }, clock.now());
            await publishChange(tx, analysisId, clock.now());
            return { notes: rows.map(toNote) };
        });

    return {
        listNotes: async ({ userId, params }) => {
            const { id } = await readOwnAnalysis(db, userId, params.id);
            return { notes: (await readNotes(db, id)).map(toNote) };
        },
        saveNote: ({ userId, params, body }) => apply(userId, params.id, body),
        deleteNote: ({ userId, params, query }) => apply(userId, params.id, query),
    };
};
