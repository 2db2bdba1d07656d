import { fromUint8Array, toUint8Array } from 'js-base64';

import type { Analyser, AnalysisJob, AnalysisResult } from './analyser';
import type { Carrier } from './carrier';
import type { VideoRef } from './messages';
import {
    type JobCalls,
    type Page,
    PageDied,
    type PageSession,
    startPageSession,
} from './page-session';
import { createPresence } from './presence';

export interface AnalyserHost extends Analyser<string> {
    /** For when the app leaves the foreground. */
    leave(): void;
    /** For a return to the foreground: the system may have stopped the page without a word. */
    wake(): void;
    close(): void;
}

/** A page that dies this often with no new checkpoint in between will not get further. */
const DEATHS_TO_GIVE_UP = 3;

const cancelled = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });

/** The analyser on a page that starts when it is needed, and starts again when it dies. */
export const createAnalyserHost = (carrier: Carrier): AnalyserHost => {
    const jobs = new Map<number, AnalysisJob>();
    const presence = createPresence();
    let lastJobId = 0;
    let session: PageSession | null = null;

    /** A cancelled job's files may be on their way to being deleted, so it writes no more. */
    const trackOf = (jobId: number) => {
        const job = jobs.get(jobId);
        if (!job) throw cancelled();
        return job.track;
    };

    const jobCalls: JobCalls = {
        readTrack: async (jobId, piece) => {
            const bytes = await trackOf(jobId).read(piece);
            return bytes && fromUint8Array(bytes);
        },
        writeTrack: (jobId, piece, base64) => trackOf(jobId).write(piece, toUint8Array(base64)),
        progress: (jobId, progress) => jobs.get(jobId)?.onProgress(progress),
    };

    const callPage = async <T>(
        name: string,
        work: (page: Page, video: VideoRef) => Promise<T>,
        headway: () => number = () => 0,
    ): Promise<T> => {
        for (let deaths = 1; ; deaths++) {
            if (!session || session.isOver()) session = startPageSession(carrier, jobCalls);
            const headwayBefore = headway();
            try {
                return await session.use(async (page, link) => work(page, await link.offer(name)));
            } catch (error) {
                if (headway() > headwayBefore) deaths = 0;
                if (!(error instanceof PageDied) || deaths >= DEATHS_TO_GIVE_UP) throw error;
            }
        }
    };

    const call: typeof callPage = (...request) =>
        presence.confirmDamage(
            () => callPage(...request),
            () => session?.end(new PageDied()),
        );

    /** Cancelling does not wait for the page, which may be busy. */
    const analyse = (name: string, job: AnalysisJob) =>
        new Promise<AnalysisResult>((resolve, reject) => {
            const jobId = ++lastJobId;
            const written = new Set<string>();
            let running: Page | null = null;

            const cancel = () => {
                jobs.delete(jobId);
                running?.cancel(jobId).catch(() => {});
                reject(cancelled());
            };
            if (job.signal.aborted) return cancel();
            job.signal.addEventListener('abort', cancel);

            const write: AnalysisJob['track']['write'] = async (piece, bytes) => {
                await job.track.write(piece, bytes);
                written.add(piece);
            };
            jobs.set(jobId, { ...job, track: { read: (piece) => job.track.read(piece), write } });

            const run = async (page: Page, video: VideoRef) => {
                if (job.signal.aborted) throw cancelled();
                running = page;
                const trackUrl = (video.direct && job.track.folderUrl) || null;
                return page.analyse(video, jobId, job.setup, trackUrl);
            };
            void call(name, run, () => written.size)
                .then(resolve, reject)
                .finally(() => {
                    jobs.delete(jobId);
                    job.signal.removeEventListener('abort', cancel);
                });
        });

    return {
        inspect: (name, options) =>
            call(name, (page, video) => page.inspect(video, options?.anyLength ?? false)),
        pickFrame: (name, tSec, options) =>
            call(name, (page, video) =>
                page.pickFrame(video, tSec ?? null, options?.needsBoth ?? false),
            ),
        survey: (name, discipline) => call(name, (page, video) => page.survey(video, discipline)),
        stills: (name, times, longSidePx) =>
            call(name, (page, video) => page.stills(video, times, longSidePx)),
        analyse,
        leave: presence.leave,
        wake: () => {
            presence.comeBack();
            session?.doubt();
        },
        close: () => session?.end(cancelled()),
    };
};
