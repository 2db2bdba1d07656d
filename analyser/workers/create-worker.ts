import type { PoseModels } from '~/engine/pose/models';

import type { ModelFiles } from '../models/assets';
import { createModels } from '../models/create-models';
import { startRuntime } from '../models/runtime';
import { borrowVideo } from '../video/lend';
import type { OpenVideo } from '../video/open-video';
import { createStopwatch } from './stages';
import { TASKS, type TaskInput, type TaskName } from './tasks';

/** What the page can ask of a worker. It asks one thing at a time, but for `stop`. */
export const createWorker = () => {
    let models: PoseModels;
    let video: OpenVideo | undefined;
    let running: AbortController | undefined;
    return {
        start: async (runtime: WebAssembly.Module, files: ModelFiles) => {
            await startRuntime(runtime);
            models = createModels(files, 'wasm');
        },
        open: async (port: MessagePort) => {
            video?.close();
            video = await borrowVideo(port);
        },
        run: async <Name extends TaskName>(name: Name, input: TaskInput<Name>) => {
            if (!video) throw new Error('No video is open.');
            running = new AbortController();
            const { seconds, timeModels, timeSource } = createStopwatch();
            const source = { ...video.facts, ...timeSource(video, running.signal) };
            return { result: await TASKS[name](input, source, timeModels(models)), seconds };
        },
        stop: () => running?.abort(),
    };
};

export type WorkerFunctions = ReturnType<typeof createWorker>;
