import { eq, sql } from 'drizzle-orm';

import type { Queries } from './db/database';
import { rateCounters } from './db/schema';
import { sha256 } from './secrets';
import type { ApiServices } from './services';
import { after, DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const RATE_LIMITS = {
    /** For each user, or for each IP address where there is none. */
    requests: { max: 3000, windowMs: MINUTE_MS },
    codesPerEmail: { max: 5, windowMs: 15 * MINUTE_MS },
    codesPerIp: { max: 60, windowMs: HOUR_MS },
    guessesPerEmail: { max: 10, windowMs: 15 * MINUTE_MS },
    dailyGuessesPerEmail: { max: 30, windowMs: DAY_MS },
    guessesPerIp: { max: 100, windowMs: HOUR_MS },
};
export type RateLimits = typeof RATE_LIMITS;

/** A limit, and the email, IP address or user that it is counted for. */
export type Use = [name: keyof RateLimits, subject: string];

/** Counted in the database, so that a limit holds across processes. */
export const countUse = async ({ db, clock, rateLimits }: ApiServices, [name, subject]: Use) => {
    const now = clock.now();
    const resetsAt = after(now, rateLimits[name].windowMs);
    const lapsed = sql`${rateCounters.resetsAt} <= ${now}`;
    const [counter] = await db
        .insert(rateCounters)
        .values({ subject: sha256(subject), name, count: 1, resetsAt })
        .onConflictDoUpdate({
            target: [rateCounters.subject, rateCounters.name],
            set: {
                count: sql`case when ${lapsed} then 1 else ${rateCounters.count} + 1 end`,
                resetsAt: sql`case when ${lapsed} then ${resetsAt} else ${rateCounters.resetsAt} end`,
            },
        })
        .returning();
    return { count: counter.count, resetsInMs: counter.resetsAt.getTime() - now.getTime() };
};

/** Counts each use in turn, and gives the wait at the first limit that is passed, or 0. */
export const waitAfterUses = async (services: ApiServices, uses: Use[]): Promise<number> => {
    for (const use of uses) {
        const { count, resetsInMs } = await countUse(services, use);
        if (count > services.rateLimits[use[0]].max) return resetsInMs;
    }
    return 0;
};

export const forgetUses = (db: Queries, subject: string) =>
    db.delete(rateCounters).where(eq(rateCounters.subject, sha256(subject)));
