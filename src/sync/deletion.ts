import { allowGone } from '@/api/error';
import type { Analysis } from '@/crud/records';

import type { SyncContext } from './context';

/** Frees the room that an analysis takes, which does not wait for a connection. */
const clearFiles = async ({ videos, files, notes }: SyncContext, { id, localVideo }: Analysis) => {
    if (localVideo) await videos.remove(localVideo.name);
    await files.of(id).removeAll();
    notes.drop(...notes.of(id).map((note) => note.id));
};

/** The record goes last, so that a kill half-way leaves nothing without an owner. */
export const forget = async (context: SyncContext, analysis: Analysis): Promise<void> => {
    context.analyses.update(analysis.id, { deleted: true });
    await clearFiles(context, analysis);
    context.analyses.drop(analysis.id);
};

export const clearDeleted = async (context: SyncContext): Promise<void> => {
    for (const analysis of context.analyses.all().filter(({ deleted }) => deleted)) {
        const neverSent = analysis.kept === null && analysis.pulledVersion === null;
        await (neverSent ? forget : clearFiles)(context, analysis).catch(context.onError);
    }
};

export const pushDeletion = async (context: SyncContext, analysis: Analysis): Promise<void> => {
    await context.api.call('deleteAnalysis', { params: { id: analysis.id } }).catch(allowGone);
    await forget(context, analysis);
};
