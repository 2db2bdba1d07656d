import type { Accelerator } from '@litertjs/core';

import { KEY_FRAME_LIMITS } from '~/contract/limits';
import type { Span } from '~/contract/time';
import { analyseFight, type FightAnalysis, type FightJob } from '~/engine/pipeline/analyse-fight';
import type { PartToMeasure } from '~/engine/pipeline/measure-part';
import type { PoseTracker } from '~/engine/pose/tracker';

import { createProgress } from './progress';
import type { AnalysisJob, AnalysisResult } from './protocol/analyser';
import { refuse } from './protocol/refusal';
import { VideoBroke } from './protocol/video-broke';
import { takeStills } from './take-stills';
import { inspectVideo } from './video/inspect';
import type { VideoFile } from './video/video-file';
import type { Task } from './workers/lane';
import type { Pool } from './workers/pool';
import type { TaskInput, TaskName, TaskResult } from './workers/tasks';

/** How far short of the damage the analysis stops. */
const CLEAR_OF_DAMAGE_SEC = 0.2;

/** The build sets this to a hash of the workers' code. */
declare const ENGINE_EDITION: string;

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
    const tracker: PoseTracker = {
        lanes: pool.size,
        scan: (request) => run('scan', request, request),
        refine: (plan) => run('refine', plan, plan),
    };
    let measuring = false;
    const measureElsewhere = (part: PartToMeasure) => {
        // The models are done with, and measuring needs their memory.
        if (!measuring) pool.release();
        measuring = true;
        return run('measure', part);
    };
    return { tracker, measureElsewhere, stageSec };
};

/** Starts again on the part before any damage, which costs little since its chunks were kept. */
const analyseUndamaged = (job: FightJob): Promise<FightAnalysis> =>
    analyseFight(job).catch((error: unknown) => {
        if (!(error instanceof VideoBroke)) throw error;
        const brokeAtSec = Math.min(job.durationSec, error.atSec);
        const durationSec = brokeAtSec - CLEAR_OF_DAMAGE_SEC;
        if (durationSec <= job.setup.stretch.startSec) throw refuse.damaged();
        return analyseUndamaged({ ...job, durationSec, brokeAtSec });
    });

export const analyseVideo = async (
    video: VideoFile,
    { setup, track, signal, onProgress }: AnalysisJob,
    pool: Pool,
    accelerator: Accelerator,
): Promise<AnalysisResult> => {
    const { durationSec } = await inspectVideo(video, true);
    const { stageSec, ...workers } = workInPool(pool, { video, accelerator, signal });
    const progressOf = createProgress(pool.size, () => performance.now() / 1000);
    const { keyFrameTimes, ...analysis } = await analyseUndamaged({
        durationSec,
        setup,
        ...workers,
        edition: ENGINE_EDITION,
        track,
        signal,
        onWork: (workload) => onProgress(progressOf(workload)),
    });
    pool.release();
    const keyFrames = await takeStills(video, keyFrameTimes, KEY_FRAME_LIMITS.longSidePx);
    return { ...analysis, keyFrames, stageSec };
};
