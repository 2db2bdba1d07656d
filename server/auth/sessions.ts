import { eq } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { sessions, users } from '../db/schema';
import { randomToken, sha256 } from '../secrets';
import type { Services } from '../services';

export interface Session {
    userId: string;
    tokenHash: string;
}

/** Signs in the owner of an address, and makes their account if it is their first time. */
export const openSession = async ({ db, clock }: Services, email: string) => {
    const createdAt = clock.now();
    const [{ id: userId }] = await db
        .insert(users)
        .values({ email, createdAt })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
    const token = randomToken();
    await db.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt });
    return { token, userId };
};

export const findSession = async (db: Queries, authorization = ''): Promise<Session | null> => {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    if (!token) return null;
    const [session] = await db
        .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(eq(sessions.tokenHash, sha256(token)));
    return session ?? null;
};

export const closeSession = async (db: Queries, { tokenHash }: Session): Promise<void> => {
    await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
};
