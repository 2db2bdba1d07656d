import { least } from 'd3-array';
import { createStore } from 'zustand/vanilla';

import { hasOriginalVideo } from '@/crud/analyses';
import type { Analysis } from '@/crud/records';
import { failures } from '@/locale/en/failures';
import { Refusal, refuse } from '~/analyser/protocol/refusal';

import type { SyncContext } from './context';
import { markFrames } from './mark-frames';
import { createRunner } from './runner';

export interface Running {
    id: string;
    percent: number;
    secondsLeft: number | null;
}

/** A correction takes seconds, so it goes before a first run, which resumes afterwards. */
const byTurn = (a: Analysis, b: Analysis) =>
    Number(b.kept !== null) - Number(a.kept !== null) || a.updatedAt.localeCompare(b.updatedAt);

/** Analyses one video at a time. The queue is the records whose status is `analysing`. */
export const createAnalysisQueue = (context: SyncContext, onAnalysed: () => void) => {
    const { analyses, reports, analyser, files } = context;
    const running = createStore<Running | null>(() => null);

    const next = () =>
        least(
            analyses.all().filter(({ status, deleted }) => status === 'analysing' && !deleted),
            byTurn,
        );

    const analyse = async (analysis: Analysis, signal: AbortSignal) => {
        const { id, revision, setup, localVideo } = analysis;
        if (!setup || !localVideo || !hasOriginalVideo(analysis)) throw refuse.missing();

        const { track } = files.of(id);
        const { measurements, ...result } = await analyser.analyse(localVideo.name, {
            setup,
            track,
            signal,
            onProgress: ({ done, secondsLeft }) => {
                if (signal.aborted) return;
                running.setState({ id, percent: Math.floor(done * 100), secondsLeft });
            },
        });
        const keyFrames = await markFrames(result.keyFrames, track);
        if (signal.aborted) return;
        await reports.keepMeasurements(id, revision, measurements);
        await reports.keep(id, { ...result, keyFrames, revision, preview: true });
        analyses.update(id, { keptSetup: setup });
        analyses.advance(analysis, { status: 'uploading' });
        onAnalysed();
    };

    const takeTurn = async (analysis: Analysis) => {
        const turn = new AbortController();
        const stop = () => turn.abort();
        const stopWatching = analyses.rows.subscribe(() => {
            const wanted = next();
            if (wanted?.id !== analysis.id || wanted.revision !== analysis.revision) stop();
        });
        context.signal.addEventListener('abort', stop);
        running.setState({ id: analysis.id, percent: 0, secondsLeft: null });
        try {
            await analyse(analysis, turn.signal);
        } catch (error) {
            if (turn.signal.aborted) return;
            if (!(error instanceof Refusal)) context.onError(error);
            const failureReason =
                error instanceof Refusal ? error.message : failures.analysisStopped;
            analyses.advance(analysis, { status: 'failed', failureReason });
        } finally {
            stopWatching();
            context.signal.removeEventListener('abort', stop);
            running.setState(null);
        }
    };

    const { wake } = createRunner(context, async () => {
        for (let analysis = next(); analysis && !context.signal.aborted; analysis = next()) {
            await takeTurn(analysis);
        }
    });

    return { wake, running };
};
