import { isRefused } from '@/api/error';
import type { Analysis } from '@/crud/records';

import type { SyncContext } from './context';

export const pushNote = async ({ api, notes }: SyncContext, id: string): Promise<void> => {
    const note = notes.get(id);
    if (!note || note.unsent === null) return;
    const { analysisId, revision, unsent, tSec, text } = note;
    const params = { id };
    const stamp = {
        analysisId,
        baseRevision: revision,
        deviceId: notes.deviceId(),
        sequence: unsent,
    };
    try {
        const reply = await (note.deleted
            ? api.call('deleteNote', { params, query: stamp })
            : api.call('saveNote', { params, body: { ...stamp, tSec, text } }));
        notes.confirm(note, reply.notes);
    } catch (error) {
        if (!isRefused(error)) throw error;
        if (notes.get(id)?.unsent === unsent) notes.update(id, { refused: true });
    }
};

export const pushHiddenFindings = async (
    { api, analyses }: SyncContext,
    { id, hiddenFindingIds }: Analysis,
): Promise<void> => {
    try {
        await api.call('changeAnalysis', { params: { id }, body: { hiddenFindingIds } });
    } catch (error) {
        if (!isRefused(error)) throw error;
    }
    if (analyses.get(id)?.hiddenFindingIds === hiddenFindingIds) {
        analyses.update(id, { hiddenUnsent: false });
    }
};
