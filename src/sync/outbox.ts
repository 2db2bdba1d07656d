import { ApiError } from '@/api/error';

import type { SyncContext } from './context';
import { clearDeleted, pushDeletion } from './deletion';
import { pullAnalysis, pullList } from './pull';
import { pushDetails, pushNote } from './push';
import { createRunner } from './runner';
import { createUploader } from './upload';

const REPORT_POLL_MS = 700;
/** A new device may have hundreds to fetch, and the user's own changes go between each few. */
const PULLS_AT_A_TIME = 5;

type Job = () => Promise<void>;

/** A fault with one record must not hold up the rest. No reply, or a busy server, holds up all. */
const concernsOneJob = (error: unknown) =>
    !(error instanceof ApiError) || error.refused || error.code === 'server_error';

/** Sends what changed here and fetches what changed elsewhere. The queue is the unsent records. */
export const createOutbox = (context: SyncContext, pullAccount: Job) => {
    const { analyses, notes } = context;
    const upload = createUploader(context);
    const pulls = new Set<Job>();
    let staleIds = new Set<string>();

    const pullLibrary = async () => {
        staleIds = new Set(await pullList(context));
    };

    const onServer = (id: string) => {
        const analysis = analyses.get(id);
        return analysis !== undefined && !analysis.deleted && analysis.pulledVersion !== null;
    };

    const withStatus = (...statuses: string[]) =>
        analyses.all().filter(({ status, deleted }) => !deleted && statuses.includes(status));

    const unsent = (): Job[] => [
        ...analyses
            .all()
            .filter(({ deleted }) => deleted)
            .map((analysis) => () => pushDeletion(context, analysis)),
        ...notes
            .all()
            .filter((note) => note.unsent !== null && !note.refused && onServer(note.analysisId))
            .map((note) => () => pushNote(context, note.id)),
        ...analyses
            .all()
            .filter(({ id, detailsUnsent }) => detailsUnsent && onServer(id))
            .map((analysis) => () => pushDetails(context, analysis)),
        ...withStatus('uploading', 'generating').map((analysis) => () => upload(analysis)),
    ];

    const unfetched = (): Job[] => [
        ...[...pulls].map((pull) => async () => {
            // Taken off first, so that a refresh which is asked for meanwhile is not lost.
            pulls.delete(pull);
            await pull().catch((error: unknown) => {
                pulls.add(pull);
                throw error;
            });
        }),
        ...[...staleIds].slice(0, PULLS_AT_A_TIME).map((id) => async () => {
            await pullAnalysis(context, id);
            staleIds.delete(id);
        }),
    ];

    const runner = createRunner(context, async (gotThrough) => {
        await clearDeleted(context);
        const faults: unknown[] = [];
        for (const job of [...unsent(), ...unfetched()]) {
            await job().then(gotThrough, (error: unknown) => {
                if (!concernsOneJob(error)) throw error;
                faults.push(error);
            });
        }
        if (faults.length > 0) throw faults[0];
        if (staleIds.size > 0) void runner.wake();
        if (unsent().length > 0) return REPORT_POLL_MS;
    });

    return {
        ...runner,
        /** Also asks the server what has changed. */
        refresh: (): Promise<void> => {
            pulls.add(pullLibrary).add(pullAccount);
            return runner.wake();
        },
        hasUnsent: () => unsent().length > 0 || notes.all().some((note) => note.unsent !== null),
    };
};
