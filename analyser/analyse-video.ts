import type { Accelerator } from '@litertjs/core';

import { KEY_FRAME_LIMITS } from '~/contract/limits';
import type { Span } from '~/contract/time';

import type { Errands } from './conductor/conduct';
import { runConductor } from './conductor/run-conductor';
import type { AnalysisJob, AnalysisResult } from './protocol/analyser';
import { takeStills } from './take-stills';
import { inspectVideo } from './video/inspect';
import type { VideoFile } from './video/video-file';
import type { Task } from './workers/lane';
import type { Pool } from './workers/pool';
import type { TaskInput, TaskName, TaskResult } from './workers/tasks';

/** The build sets this to a hash of the code that measures. */
declare const ENGINE_EDITION: string;

export interface Threads {
    pool: Pool;
    conductorUrl(): Promise<string>;
}

const workInPool = (pool: Pool, shared: Omit<Task<TaskName>, 'name' | 'input'>) => {
    const stageSec: Record<string, number> = {};
    const run = async <Name extends TaskName>(
        name: Name,
        input: TaskInput<Name>,
        span?: Span,
    ): Promise<TaskResult<Name>> => {
        const { result, seconds } = await pool.run({ name, input, ...shared }, span);
        for (const [stage, spent] of Object.entries(seconds))
            stageSec[`${name} ${stage}`] = (stageSec[`${name} ${stage}`] ?? 0) + spent;
        return result;
    };
    let measuring = false;
    const work: Pick<Errands, 'scan' | 'refine' | 'measure'> = {
        scan: (request) => run('scan', request, request),
        refine: (plan) => run('refine', plan, plan),
        measure: (part) => {
            // The models are done with, and measuring needs their memory.
            if (!measuring) pool.release();
            measuring = true;
            return run('measure', part);
        },
    };
    return { work, stageSec };
};

export const analyseVideo = async (
    video: VideoFile,
    { setup, track, signal, onProgress }: AnalysisJob,
    { pool, conductorUrl }: Threads,
    accelerator: Accelerator,
): Promise<AnalysisResult> => {
    const { durationSec } = await inspectVideo(video, true);
    const { work, stageSec } = workInPool(pool, { video, accelerator, signal });
    const { keyFrameTimes, ...analysis } = await runConductor(
        await conductorUrl(),
        { durationSec, setup, lanes: pool.size, edition: ENGINE_EDITION },
        { ...work, ...track, progress: onProgress },
        signal,
    );
    pool.release();
    const keyFrames = await takeStills(video, keyFrameTimes, KEY_FRAME_LIMITS.longSidePx);
    return { ...analysis, keyFrames, stageSec };
};
