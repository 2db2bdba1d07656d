import { allowGone } from '@/api/error';
import type { KeptReport } from '@/crud/reports';
import { failures } from '@/locale/en/failures';
import type { Analysis as RemoteAnalysis } from '~/contract/analysis';

import type { SyncContext } from './context';
import { forget } from './deletion';

/** Keeps the server's report. Frames are fetched only when this device did not make them. */
export const pullReport = async (
    { api, analyses, reports }: SyncContext,
    { id, revision, report }: RemoteAnalysis,
): Promise<KeptReport | null> => {
    if (!report) return null;
    const own = await reports.read(id, revision);
    const { keyFrames } = own ?? (await api.call('getKeyFrames', { params: { id } }));
    const kept = {
        revision,
        report,
        keyFrames,
        preview: false,
        followed: own?.followed ?? [],
    };
    const madeElsewhere = analyses.get(id)?.setup === null;
    if (madeElsewhere && keyFrames[0]) await reports.keepPoster(id, keyFrames[0].jpegBase64);
    await reports.keep(id, kept);
    return kept;
};

/** From the device's files, or else from the server. */
export const loadReport = async (context: SyncContext, id: string): Promise<KeptReport> => {
    const { api, analyses, reports } = context;
    const revision = analyses.get(id)?.kept?.revision;
    const kept =
        (revision ? await reports.read(id, revision) : null) ??
        (await pullReport(context, await api.call('getAnalysis', { params: { id } })));
    if (!kept) throw new Error(failures.noReport);
    return kept;
};

/** Brings one analysis up to date: its report, notes, hidden findings and link. */
export const pullAnalysis = async (context: SyncContext, id: string): Promise<void> => {
    const { api, analyses, notes } = context;
    const before = analyses.get(id);
    if (!before || before.deleted) return;
    try {
        const remote = await api.call('getAnalysis', { params: { id } });
        notes.merge((await api.call('listNotes', { params: { id } })).notes);
        if (remote.revision > (before.kept?.revision ?? 0)) await pullReport(context, remote);

        const now = analyses.get(id);
        if (!now) return;
        analyses.update(id, {
            opponentName: remote.opponentName,
            fightDate: remote.fightDate,
            hiddenFindingIds: (now.detailsUnsent ? now : remote).hiddenFindingIds,
            // A link that was made, revoked or added to meanwhile is newer than the reply.
            share: (now.share === before.share ? remote : now).share,
            pulledVersion: remote.version,
        });
    } catch (error) {
        allowGone(error);
    }
};

/** Matches the Library to the server's list. Returns the ids that have changed, newest first. */
export const pullList = async (context: SyncContext): Promise<string[]> => {
    const { api, analyses } = context;
    const list = await api.call('listAnalyses', {});
    for (const deleted of list.deletedIds.flatMap((id) => analyses.get(id) ?? [])) {
        await forget(context, deleted);
    }
    analyses.adopt(list.analyses.filter(({ id, revision }) => revision > 0 && !analyses.get(id)));
    return list.analyses
        .filter(({ id, version }) => version !== (analyses.get(id)?.pulledVersion ?? version))
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
        .map(({ id }) => id);
};
