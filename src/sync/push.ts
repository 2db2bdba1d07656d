import { isRefused } from '@/api/error';
import type { Analysis } from '@/crud/records';

import type { SyncContext } from './context';

/** A refusal by a proxy or a firewall may pass, so only our own server's stops the retries. */
const isFinal = (error: unknown) => isRefused(error) && error.code !== null;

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
        if (!isFinal(error)) throw error;
        if (notes.get(id)?.unsent === unsent) notes.update(id, { refused: true });
    }
};

const detailsOf = ({ opponentName, fightDate, hiddenFindingIds }: Analysis) => ({
    opponentName,
    fightDate,
    hiddenFindingIds,
});

export const pushDetails = async (
    { api, analyses }: SyncContext,
    analysis: Analysis,
): Promise<void> => {
    const { id } = analysis;
    const body = detailsOf(analysis);
    try {
        await api.call('changeAnalysis', { params: { id }, body });
    } catch (error) {
        if (!isFinal(error)) throw error;
    }
    const now = analyses.get(id);
    if (now && JSON.stringify(detailsOf(now)) === JSON.stringify(body)) {
        analyses.update(id, { detailsUnsent: false });
    }
};
