import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import type { Services } from '../services';

/** Enough for the index of a three-hour video. A small heap is also collected sooner. */
const HEAP = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 24 };
const RESTART_MS = 2000;

/**
 * Runs the jobs on a thread of their own, so that none holds up a request, and one that runs out of
 * memory takes only the thread with it.
 */
export const superviseJobs = async (script: string, { config, log }: Services) => {
    const spawn = () =>
        new Worker(script, { workerData: config, resourceLimits: HEAP }).on('error', (err) =>
            log.error({ err }, 'the job thread died'),
        );
    let [thread, stopping] = [spawn(), false];
    await once(thread, 'message');

    const keepRunning = async () => {
        while (!stopping) {
            await new Promise((resolve) => thread.once('exit', resolve));
            if (!stopping) await sleep(RESTART_MS);
            if (!stopping) thread = spawn();
        }
    };
    const ended = keepRunning();

    return {
        stop: () => {
            stopping = true;
            thread.postMessage('stop');
            return ended;
        },
    };
};
