import { z } from 'zod';

import { planIdSchema } from '~/contract/account';
import type { ReceiptVerifier } from '~/server/account/receipts';

const PREFIX = 'fake-receipt:';

const purchaseSchema = z.object({
    purchaseId: z.string(),
    planId: planIdSchema,
    state: z.enum(['active', 'grace']),
    endsAt: z.coerce.date<Date | string>(),
    renews: z.boolean(),
});

/** What the fake store hands to the app. Only the dev server believes it. */
export const makeFakeReceipt = (purchase: z.input<typeof purchaseSchema>): string =>
    PREFIX + JSON.stringify(purchase);

export const verifyFakeReceipt: ReceiptVerifier = async (receipt) =>
    receipt.startsWith(PREFIX)
        ? purchaseSchema.parse(JSON.parse(receipt.slice(PREFIX.length)))
        : null;
