import { sql } from 'drizzle-orm';
import { run, type Task } from 'graphile-worker';

import { generateJob } from '../analyses/generate';
import { forJobRunner } from '../log';
import type { Services } from '../services';
import { prepareVideoJob } from '../shares/prepare-video';
import { runDailyJob } from './daily';
import { enqueue, type Job, type JobName } from './queue';

const JOBS: [JobName, Job][] = [
    ['generate', generateJob],
    ['prepare_video', prepareVideoJob],
];

const RESUME_EVERY_MS = 10_000;

/**
 * graphile-worker leaves a killed worker's job locked for four hours. So unfinished work is queued
 * again and again, and a PostgreSQL lock, which ends with its process, keeps it to one worker.
 */
const resumeUnfinished = async ({ db }: Services) => {
    for (const [name, job] of JOBS) {
        for (const { id } of await job.unfinished(db)) await enqueue(db, name, id);
    }
};

const runAlone = (services: Services, [name, job]: [JobName, Job], id: string) =>
    services.db.transaction(async (lock) => {
        const { rows } = await lock.execute<{ free: boolean }>(
            sql`select pg_try_advisory_xact_lock(hashtextextended(${name + id}, 0)) as free`,
        );
        if (rows[0].free) await job.run(services, id);
    });

export const startJobs = async (services: Services) => {
    const { db, log } = services;
    const failed = (job: string) => (err: unknown) => log.error({ err, job }, 'job failed');
    const tasks = JOBS.map((job): [string, Task] => [
        job[0],
        (payload) => runAlone(services, job, (payload as { id: string }).id).catch(failed(job[0])),
    ]);

    const runner = await run({
        pgPool: db.$client,
        logger: forJobRunner(log),
        concurrency: 4,
        noHandleSignals: true,
        taskList: { ...Object.fromEntries(tasks), daily: () => runDailyJob(services) },
        // `fill` makes up for a run that was missed while no server was up.
        crontab: '0 3 * * * daily ?fill=1d',
    });
    const resuming = setInterval(
        () => resumeUnfinished(services).catch(failed('resume')),
        RESUME_EVERY_MS,
    );

    return {
        /** Waits for the jobs that are running. */
        stop: async () => {
            clearInterval(resuming);
            await runner.stop();
        },
    };
};
