import { sql } from 'drizzle-orm';

import type { Queries } from '../db/database';
import type { Services } from '../services';

type JobName = 'generate' | 'prepare_video';

/** Work on one record. The record says whether it is still due, so running a job twice is safe. */
export interface Job {
    name: JobName;
    unfinished(db: Queries): Promise<{ id: string }[]>;
    run(services: Services, id: string): Promise<void>;
}

/** A record whose job keeps dying is marked as failed, so that it cannot take servers down for ever. */
export const MAX_ATTEMPTS = 5;

/** In a transaction, the job exists exactly when the change that calls for it does. */
export const enqueue = (db: Queries, name: JobName, id: string) =>
    db.execute(sql`
        select graphile_worker.add_job(
            ${name}, ${JSON.stringify({ id })}::json,
            job_key => ${`${name}:${id}`}, job_key_mode => 'preserve_run_at', max_attempts => 1
        )`);
