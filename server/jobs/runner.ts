import { sql } from 'drizzle-orm';
import { run, type RunnerOptions, type Task } from 'graphile-worker';

import { generateJob } from '../analyses/generate';
import { forJobRunner } from '../log';
import type { Services } from '../services';
import { prepareVideoJob } from '../shares/prepare-video';
import { runDailyJob } from './daily';
import { enqueue, type Job } from './queue';

const RESUME_EVERY_MS = 10_000;

/**
 * graphile-worker leaves a killed worker's job locked for four hours. So unfinished work is queued
 * again and again, and a PostgreSQL lock, which ends with its process, keeps it to one worker.
 */
const resumeUnfinished = async ({ db, log }: Services) => {
    try {
        for (const job of [generateJob, prepareVideoJob]) {
            for (const { id } of await job.unfinished(db)) await enqueue(db, job.name, id);
        }
    } catch (err) {
        log.error({ err }, 'unfinished jobs not queued');
    }
};

const taskFor =
    (services: Services, job: Job): Task =>
    async (payload) => {
        const { id } = payload as { id: string };
        try {
            await services.db.transaction(async (lock) => {
                const { rows } = await lock.execute<{ free: boolean }>(
                    sql`select pg_try_advisory_xact_lock(hashtextextended(${job.name + id}, 0)) as free`,
                );
                if (rows[0].free) await job.run(services, id);
            });
        } catch (err) {
            services.log.error({ err, job: job.name, id }, 'job failed');
        }
    };

export const startJobs = async (services: Services) => {
    const startRunner = (options: RunnerOptions) =>
        run({
            pgPool: services.db.$client,
            logger: forJobRunner(services.log),
            noHandleSignals: true,
            ...options,
        });

    // Two runners, so that a report never waits behind somebody's gigabytes.
    const runners = [
        await startRunner({
            concurrency: 2,
            taskList: { generate: taskFor(services, generateJob) },
            parsedCronItems: [],
        }),
        await startRunner({
            concurrency: 1,
            taskList: {
                prepare_video: taskFor(services, prepareVideoJob),
                daily: () => runDailyJob(services),
            },
            // `fill` makes up for a run that was missed while no server was up.
            crontab: '0 3 * * * daily ?fill=1d',
        }),
    ];
    const resuming = setInterval(resumeUnfinished, RESUME_EVERY_MS, services);

    return {
        /** Waits for the jobs that are running. */
        stop: async () => {
            clearInterval(resuming);
            await Promise.all(runners.map((runner) => runner.stop()));
        },
    };
};
