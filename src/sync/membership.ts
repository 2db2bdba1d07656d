import { createStore } from 'zustand/vanilla';

import { isRefused } from '@/api/error';
import { isBuyer, keepAccount, markBuyer } from '@/crud/account';
import type { Purchase } from '@/services/billing';
import type { Account, PlanId } from '~/contract/account';

import type { SyncContext } from './context';

/** The account and its entitlement. Only a reply from the server ever changes them. */
export const createMembership = ({ api, billing, store }: SyncContext, cached: Account) => {
    const account = createStore(() => cached);

    const keep = (reply: Account) => {
        keepAccount(store, reply);
        account.setState(reply, true);
        return reply;
    };

    /** `null` when the store had nothing to show for it. */
    const redeem = async (purchase: Purchase | null) =>
        purchase && keep(await api.call('sendReceipt', { body: { receipt: purchase.receipt } }));

    const buy = async (ask: () => Promise<Purchase | null>) => {
        const purchase = await ask();
        if (purchase) markBuyer(store);
        return redeem(purchase);
    };

    return {
        account,

        /** Also passes on renewals, and a purchase whose receipt did not get through. */
        pull: async (): Promise<void> => {
            const purchase = isBuyer(store)
                ? await billing.currentEntitlement().catch(() => null)
                : null;
            const redeemed = await redeem(purchase).catch((error: unknown) => {
                if (!isRefused(error)) throw error;
            });
            if (redeemed) return;
            const before = account.getState();
            const reply = await api.call('getAccount', {});
            // A trial or purchase that came in meanwhile is newer than this reply.
            if (account.getState() === before) keep(reply);
        },

        startTrial: async () => keep(await api.call('startTrial', { body: {} })),
        purchase: (planId: PlanId) => buy(() => billing.purchase(planId)),
        restore: () => buy(() => billing.restore()),
    };
};
