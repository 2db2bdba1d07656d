import { eq } from 'drizzle-orm';

import { TRIAL_DAYS } from '~/contract/limits';

import { analyses, signInCodes, trials, users } from '../db/schema';
import { userFolder } from '../files';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { forgetUses } from '../rate-limits';
import type { ApiServices } from '../services';
import { after, DAY_MS } from '../time';
import { readEntitlement } from './entitlement';
import { recordPurchase } from './receipts';
import { holdUser, readAccount } from './records';

type Names = 'getAccount' | 'startTrial' | 'sendReceipt' | 'deleteAccount';

export const accountRoutes = (services: ApiServices): Handlers<Names> => {
    const { db, clock, files, log, verifyReceipt } = services;

    return {
        getAccount: ({ userId }) => readAccount(services, userId),

        startTrial: async ({ userId }) => {
            const { state, trialAvailable } = await readEntitlement(db, userId, clock.now());
            // During the trial, this is a resend.
            if (!trialAvailable && state !== 'trial') {
                throw new ApiError('trial_used', 'The free trial is for new accounts only.');
            }
            const endsAt = after(clock.now(), TRIAL_DAYS * DAY_MS);
            await db.insert(trials).values({ userId, endsAt }).onConflictDoNothing();
            return readAccount(services, userId);
        },

        sendReceipt: async ({ userId, body }) => {
            const purchase = await verifyReceipt(body.receipt).catch((err) => {
                log.warn({ err }, 'receipt not checked');
                throw new ApiError(
                    'unavailable',
                    'Purchases are unavailable. Your access has not changed.',
                );
            });
            if (!purchase) {
                throw new ApiError('receipt_refused', 'The store did not confirm that purchase.');
            }
            await recordPurchase(db, userId, purchase);
            return readAccount(services, userId);
        },

        deleteAccount: ({ userId }) =>
            db.transaction(async (tx) => {
                const { email } = await holdUser(tx, userId);
                await tx.delete(analyses).where(eq(analyses.userId, userId));
                await tx.delete(users).where(eq(users.id, userId));
                await tx.delete(signInCodes).where(eq(signInCodes.email, email));
                await forgetUses(tx, email);
                await forgetUses(tx, userId);
                // Before the commit: should this fail, the account is still there to delete again.
                await files.remove(userFolder(userId));
            }),
    };
};
