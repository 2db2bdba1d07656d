import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pollUntil } from '~/dev/server/client';

import { superviseJobs } from './supervisor';

const DIES_ONCE = `
    const { parentPort, workerData: { starts } } = require('node:worker_threads');
    parentPort.postMessage('running');
    if (starts[0]++ === 0) setTimeout(() => { throw new Error('Out of memory'); }, 500);
    parentPort.once('message', () => {});
`;

test('a job thread that dies is logged and started again, and one that is stopped is not', async () => {
    const folder = await mkdtemp(path.join(tmpdir(), 'tapework-'));
    const script = path.join(folder, 'thread.js');
    await writeFile(script, DIES_ONCE);
    const starts = new Int32Array(new SharedArrayBuffer(4));
    const log = { error: jest.fn() };

    const jobs = await superviseJobs(script, { config: { starts }, log });
    await pollUntil(
        async () => starts[0],
        (count) => count === 2,
    );
    await jobs.stop();
    await rm(folder, { recursive: true });
    expect([starts[0], log.error.mock.calls.length]).toEqual([2, 1]);
});
