import { once } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';

import type { Config } from './config';
import { startJobs } from './jobs/runner';
import { openServices, systemClock } from './services';

/** Says when the jobs are running, and stops them at the first message. */
const main = async (config: Config, parent: MessagePort) => {
    const services = openServices(config, systemClock);
    const jobs = await startJobs(services);
    parent.postMessage('running');
    await once(parent, 'message');
    await jobs.stop();
    await services.db.$client.end();
};

if (parentPort) void main(workerData, parentPort);
