import { createApi } from '@/api/client';
import { openAnalyses } from '@/crud/analyses';
import { openLooseVideos } from '@/crud/loose-videos';
import { openNotes } from '@/crud/notes';
import type { Analysis } from '@/crud/records';
import { openReports } from '@/crud/reports';
import type { KeyValueStore } from '@/services/types';
import type { Account } from '~/contract/account';

import { createAnalysisQueue } from './analysis-queue';
import type { SyncContext, SyncServices } from './context';
import { createMembership } from './membership';
import { createOutbox } from './outbox';
import { loadReport } from './pull';
import { createShares } from './shares';

interface SignedIn {
    token: string;
    account: Account;
    store: KeyValueStore;
    onSignedOut(): void;
}

/** One account's records and the runners that work on them. No runner starts until woken. */
export const openWorkspace = (
    services: SyncServices,
    { token, account, store, onSignedOut }: SignedIn,
) => {
    const life = new AbortController();
    const { signal } = life;
    const api = createApi(services.http, { token, signal, onSignedOut });

    const onEdit = () => {
        void queue.wake();
        void send();
    };
    const crud = { store, clock: services.clock, newId: services.newId, onEdit };
    const analyses = openAnalyses(crud);
    const notes = openNotes(crud);
    const reports = openReports(services.files, analyses);
    const looseVideos = openLooseVideos(store, services.videos, analyses);
    const context: SyncContext = { ...services, api, store, analyses, notes, reports, signal };

    const membership = createMembership(context, account);
    const outbox = createOutbox(context, membership.pull);
    const shares = createShares(context);
    const queue = createAnalysisQueue(context, () => void outbox.wake());

    const send = async (): Promise<void> => {
        await Promise.all([outbox.wake(), shares.wake()]);
    };

    looseVideos.sweep().catch(services.onError);

    return {
        analyses,
        notes,
        reports,
        looseVideos,
        membership,
        outbox,
        shares,
        running: queue.running,
        loadReport: (id: string) => loadReport(context, id),
        /** Swaps or removes this device's copy of the video. The report and notes stay. */
        replaceVideo: async (id: string, video: Analysis['localVideo']): Promise<void> => {
            const old = analyses.get(id)?.localVideo;
            if (old) looseVideos.mark(old.name);
            analyses.setLocalVideo(id, video);
            await looseVideos.sweep();
        },
        /** Uploads and notes only: all that can be done with no screen, and so no analyser. */
        send,
        /** On launch, on a return to the front, and when the connection comes back. */
        resume: (): Promise<void> => {
            void queue.wake();
            return outbox.refresh().then(shares.wake);
        },
        close: () => life.abort(),
    };
};

export type Workspace = ReturnType<typeof openWorkspace>;
