import { eq } from 'drizzle-orm';

import type { Account } from '~/contract/account';

import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { signedOut } from '../http/api-error';
import type { Services } from '../services';
import { sumVideoBytes } from '../shares/records';
import { readEntitlement } from './entitlement';

export const readAccount = async (
    { db, clock, config }: Services,
    userId: string,
): Promise<Account> => {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user) throw signedOut();
    return {
        id: user.id,
        email: user.email,
        createdAt: user.createdAt.toISOString(),
        entitlement: await readEntitlement(db, userId, clock.now()),
        storage: {
            usedBytes: await sumVideoBytes(db, userId, clock.now()),
            quotaBytes: config.videoQuotaBytes,
        },
    };
};

/** Makes one user's checks of counts and quota take turns. Take it before any analysis's row. */
export const holdUser = async (tx: Queries, userId: string) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw signedOut();
    return user;
};
