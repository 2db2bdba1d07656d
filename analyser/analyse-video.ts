import type { Accelerator } from '@litertjs/core';

import { KEY_FRAME_LIMITS } from '~/contract/limits';

import type { PoolErrands } from './conductor/conduct';
import { runConductor } from './conductor/run-conductor';
import type { AnalysisJob, AnalysisResult } from './protocol/analyser';
import { takeStills } from './take-stills';
import { inspectVideo } from './video/inspect';
import type { VideoFile } from './video/video-file';
import type { Task } from './workers/lane';
import { workersFor } from './workers/memory-budget';
import type { Pool } from './workers/pool';
import type { TaskName } from './workers/tasks';

/** The build sets this to a hash of the code that measures. */
declare const ENGINE_EDITION: string;

export interface Threads {
    pool: Pool;
    conductorUrl(): Promise<string>;
}

const workInPool = (pool: Pool, shared: Omit<Task<TaskName>, 'name' | 'input'>): PoolErrands => ({
    scan: (input) => pool.run({ name: 'scan', input, ...shared }, input),
    refine: (input) => pool.run({ name: 'refine', input, ...shared }, input),
});

export const analyseVideo = async (
    video: VideoFile,
    { setup, track, signal, onProgress }: AnalysisJob,
    { pool, conductorUrl }: Threads,
    accelerator: Accelerator,
): Promise<AnalysisResult> => {
    const { durationSec, ...picture } = await inspectVideo(video, true);
    const lanes = Math.min(pool.size, workersFor(picture));
    const work = workInPool(pool, { video, accelerator, signal });
    const { keyFrameTimes, ...analysis } = await runConductor(
        await conductorUrl(),
        { durationSec, setup, lanes, edition: ENGINE_EDITION },
        { ...work, ...track, release: pool.release, progress: onProgress },
        signal,
    );
    pool.release();
    const keyFrames = await takeStills(video, keyFrameTimes, KEY_FRAME_LIMITS.longSidePx);
    return { ...analysis, keyFrames };
};
