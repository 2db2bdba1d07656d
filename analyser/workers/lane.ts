import type { Accelerator } from '@litertjs/core';

import { lendVideo } from '../video/lend';
import type { VideoFile } from '../video/video-file';
import type { PageFunctions, WorkerFunctions } from './create-worker';
import type { WorkerKit } from './embedded';
import type { StageSeconds } from './stages';
import type { TaskInput, TaskName, TaskResult } from './tasks';
import { startThread } from './thread';

export interface Task<Name extends TaskName> {
    name: Name;
    input: TaskInput<Name>;
    video: VideoFile;
    accelerator?: Accelerator;
    signal?: AbortSignal;
}

export interface Outcome<Name extends TaskName> {
    result: TaskResult<Name>;
    seconds: StageSeconds;
}

/** One worker, as the page sees it. It takes one task at a time. */
export interface Lane {
    run<Name extends TaskName>(task: Task<Name>): Promise<Outcome<Name>>;
    gpuPays(): Promise<boolean>;
    /** Ends the worker at once, which fails its task. */
    close(): void;
}

export const openLane = ({ scriptUrl, runtime, readModel }: WorkerKit): Lane => {
    const { remote: worker, close } = startThread<WorkerFunctions, PageFunctions>(scriptUrl, {
        readModel,
    });
    const started = worker.start(runtime);
    let videoId: string | null = null;
    return {
        run: async <Name extends TaskName>(task: Task<Name>) => {
            const { name, input, video, accelerator = 'wasm' } = task;
            await started;
            if (videoId !== video.id) {
                videoId = null;
                await worker.open(lendVideo(video));
                videoId = video.id;
            }
            return worker.run(name, input, accelerator) as Promise<Outcome<Name>>;
        },
        gpuPays: () => started.then(() => worker.gpuPays()),
        close,
    };
};
