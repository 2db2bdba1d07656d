import { lte } from 'drizzle-orm';

import { sweepUploads } from '../analyses/sweep';
import { rateCounters, signInCodes } from '../db/schema';
import type { Services } from '../services';
import { sweepVideos } from '../shares/sweep';

export const runDailyJob = async (services: Services): Promise<void> => {
    const { db, clock } = services;
    await sweepVideos(services);
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
    await db.delete(rateCounters).where(lte(rateCounters.resetsAt, clock.now()));
    await sweepUploads(services);
};
