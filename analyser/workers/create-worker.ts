import type { Accelerator } from '@litertjs/core';

import type { PoseModels } from '~/engine/pose/models';

import type { ModelName, ReadModelFile } from '../models/assets';
import { createModels } from '../models/create-models';
import { gpuPays } from '../models/gpu-check';
import { loadNetwork } from '../models/network';
import { startRuntime } from '../models/runtime';
import { borrowVideo } from '../video/lend';
import type { OpenVideo } from '../video/open-video';
import { discardingPictures } from './discard-pictures';
import { createStopwatch } from './stages';
import { TASKS, type TaskInput, type TaskName } from './tasks';

export interface PageFunctions {
    readModel: ReadModelFile;
}

/** What the page can ask of a worker. It asks one thing at a time. */
export const createWorker = (read: ReadModelFile) => {
    const load = (name: ModelName, accelerator: Accelerator) =>
        loadNetwork(read, name, accelerator);
    const models: Partial<Record<Accelerator, PoseModels>> = {};
    let video: OpenVideo | undefined;
    return {
        start: async (runtime: WebAssembly.Module) => {
            await startRuntime(runtime);
        },
        gpuPays: () => gpuPays(load),
        open: async (port: MessagePort) => {
            video?.close();
            const borrowed = await borrowVideo(port);
            video = { ...borrowed, ...discardingPictures(borrowed) };
        },
        run: async <Name extends TaskName>(
            name: Name,
            input: TaskInput<Name>,
            accelerator: Accelerator,
        ) => {
            if (!video) throw new Error('No video is open.');
            const { seconds, start, timeModels, timeSource } = createStopwatch();
            const source = { ...video.facts, ...timeSource(video) };
            models[accelerator] ??= createModels(read, (model) => load(model, accelerator));
            const timed = timeModels(models[accelerator]);
            const stop = start('all');
            return { result: await TASKS[name](input, source, timed).finally(stop), seconds };
        },
    };
};

export type WorkerFunctions = ReturnType<typeof createWorker>;
