import { eq } from 'drizzle-orm';

import { TRIAL_DAYS } from '~/contract/limits';
import { recordPurchase } from '~/server/account/receipts';
import { purchases, trials } from '~/server/db/schema';
import type { Services } from '~/server/services';
import { after, DAY_MS } from '~/server/time';

import type { AccessState } from './logins';

const PURCHASES = {
    active: { state: 'active', planId: 'annual', renews: true, days: 365 },
    grace: { state: 'grace', planId: 'monthly', renews: true, days: 16 },
    expired: { state: 'active', planId: 'monthly', renews: false, days: -30 },
} as const;

/** Replaces whatever trial or plan the user had. */
export const setAccess = async ({ db, clock }: Services, userId: string, access: AccessState) => {
    const inDays = (days: number) => after(clock.now(), days * DAY_MS);
    await db.delete(trials).where(eq(trials.userId, userId));
    await db.delete(purchases).where(eq(purchases.userId, userId));
    if (access === 'trial') {
        await db.insert(trials).values({ userId, endsAt: inDays(TRIAL_DAYS) });
    } else if (access !== 'none') {
        const { days, ...purchase } = PURCHASES[access];
        await recordPurchase(db, userId, { ...purchase, purchaseId: userId, endsAt: inDays(days) });
    }
};
