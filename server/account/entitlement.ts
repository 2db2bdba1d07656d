import { greatest, max } from 'd3-array';
import { eq } from 'drizzle-orm';

import type { Entitlement } from '~/contract/account';

import type { Queries } from '../db/database';
import { purchases, trials } from '../db/schema';
import { ApiError } from '../http/api-error';
import { after, DAY_MS } from '../time';

/** An analysis that was started offline, on a cached entitlement, has this long to arrive. */
const LATE_UPLOAD_MS = 7 * DAY_MS;

const BEST_FIRST = ['active', 'trial', 'grace'] as const;

/** The user's trial and purchases, past and present. */
const readGrants = async (db: Queries, userId: string) => {
    const tried = await db.select().from(trials).where(eq(trials.userId, userId));
    const bought = await db.select().from(purchases).where(eq(purchases.userId, userId));
    const trial = { state: 'trial', planId: null, renews: false } as const;
    return [...tried.map(({ endsAt }) => ({ ...trial, endsAt, paidUntil: endsAt })), ...bought];
};

export const readEntitlement = async (
    db: Queries,
    userId: string,
    now: Date,
): Promise<Entitlement> => {
    const grants = await readGrants(db, userId);
    const lastOf = (some: typeof grants) => greatest(some, ({ endsAt }) => endsAt);
    const current = BEST_FIRST.map((best) =>
        lastOf(grants.filter(({ state, endsAt }) => state === best && endsAt > now)),
    ).find(Boolean);
    return {
        state: current?.state ?? 'none',
        endsAt: (current ?? lastOf(grants))?.endsAt.toISOString() ?? null,
        planId: current?.planId ?? null,
        renews: current?.renews ?? false,
        trialAvailable: grants.length === 0,
    };
};

export const requireEntitlement = async (db: Queries, userId: string, now: Date): Promise<void> => {
    const accessEnd = max(await readGrants(db, userId), ({ paidUntil }) => paidUntil);
    if (!accessEnd || now >= after(accessEnd, LATE_UPLOAD_MS)) {
        throw new ApiError('no_entitlement', 'A new analysis needs a trial or an active plan.');
    }
};
