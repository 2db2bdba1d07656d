import { eq } from 'drizzle-orm';

import type { PlanId } from '~/contract/account';

import type { Queries } from '../db/database';
import { purchases } from '../db/schema';
import { ApiError } from '../http/api-error';

/** A subscription as its store sees it now. */
export interface Purchase {
    /** The same through every renewal. */
    purchaseId: string;
    planId: PlanId;
    state: 'active' | 'grace';
    /** The end of the paid period, or of the grace period. */
    endsAt: Date;
    /** False once it is cancelled. */
    renews: boolean;
}

/** Gives `null` for a receipt that the store refuses, and rejects when the store cannot be asked. */
export type ReceiptVerifier = (receipt: string) => Promise<Purchase | null>;

/** The verifier of a server that is connected to no store. */
export const noStore: ReceiptVerifier = () => Promise.reject(new Error('No store is connected'));

/** A purchase stays with the first account that sends it. */
export const recordPurchase = async (db: Queries, userId: string, purchase: Purchase) => {
    const row = {
        ...purchase,
        userId,
        ...(purchase.state === 'active' && { paidUntil: purchase.endsAt }),
    };
    const { rowCount } = await db
        .insert(purchases)
        .values(row)
        .onConflictDoUpdate({
            target: purchases.purchaseId,
            set: row,
            setWhere: eq(purchases.userId, userId),
        });
    if (!rowCount) {
        throw new ApiError('receipt_refused', 'That subscription belongs to another account.');
    }
};
