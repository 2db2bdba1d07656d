import { range } from 'd3-array';

import { isRefused } from '@/api/error';
import { type Analysis, NEVER_PULLED } from '@/crud/records';
import { MEASUREMENT_BATCH } from '~/contract/analysis';
import { boutSchema } from '~/contract/setup';

import type { SyncContext } from './context';
import { pullReport } from './pull';

/** Takes an analysed revision to the server, and brings its report back. */
export const createUploader = (context: SyncContext) => {
    const { api, analyses, reports } = context;
    /** Parts that arrived, by revision, so that a poor connection does not start over each time. */
    const arrived = new Map<string, number>();
    const keyOf = ({ id, revision }: Analysis) => `${id}/${revision}`;

    const send = async (analysis: Analysis) => {
        const { id, revision, opponentName, discipline, fightDate, video, createdAt } = analysis;
        const params = { id };
        await api.call('createAnalysis', {
            params,
            body: { opponentName, discipline, fightDate, video, createdAt },
        });
        analyses.update(id, { pulledVersion: analysis.pulledVersion ?? NEVER_PULLED });

        const measurements = await reports.readMeasurements(id, revision);
        // The system cleared our files. The pose track, or else the video, gives them again.
        if (!measurements) return analyses.advance(analysis, { status: 'analysing' });
        const keyFrames = (await reports.read(id, revision))?.keyFrames ?? [];

        const batches = range(0, measurements.length, MEASUREMENT_BATCH.size).map((from) =>
            measurements.slice(from, from + MEASUREMENT_BATCH.size),
        );
        const parts = [
            ...batches.map((inBatch, batch) => () => {
                const body = { revision, batch, measurements: inBatch };
                return api.call('sendMeasurements', { params, body });
            }),
            ...keyFrames.map((frame, index) => () => {
                const body = { revision, index, ...frame };
                return api.call('sendKeyFrame', { params, body });
            }),
        ];
        for (let part = arrived.get(keyOf(analysis)) ?? 0; part < parts.length; part++) {
            if (analyses.get(id)?.deleted) return;
            await parts[part]();
            arrived.set(keyOf(analysis), part + 1);
        }

        await api.call('generate', {
            params,
            body: {
                revision,
                // Parsing leaves the pick and the corrections behind.
                bout: boutSchema.parse(analysis.setup),
                batchCount: batches.length,
                keyFrameCount: keyFrames.length,
            },
        });
        arrived.delete(keyOf(analysis));
        analyses.advance(analysis, { status: 'generating' });
    };

    const collect = async (analysis: Analysis) => {
        const remote = await api.call('getAnalysis', { params: { id: analysis.id } });
        if (remote.revision >= analysis.revision) {
            await pullReport(context, remote);
            analyses.advance(analysis, { status: 'ready' });
            await reports.dropMeasurements(analysis.id, analysis.revision);
        } else if (remote.status === 'failed') {
            analyses.advance(analysis, { status: 'failed', failureReason: remote.failureReason });
        }
    };

    return async (analysis: Analysis) => {
        try {
            await (analysis.status === 'uploading' ? send(analysis) : collect(analysis));
        } catch (error) {
            if (!isRefused(error)) throw error;
            arrived.delete(keyOf(analysis));
            analyses.advance(analysis, { status: 'failed', failureReason: error.message });
        }
    };
};
