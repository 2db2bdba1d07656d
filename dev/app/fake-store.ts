import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import type { Billing } from '@/services/billing';
import type { KeyValueStore } from '@/services/types';
import { type PlanId, planIdSchema } from '~/contract/account';

import { makeFakeReceipt } from '../server/fake-receipt';
import type { ServerControls } from './server-controls';

const PLANS: Record<PlanId, { price: string; days: number }> = {
    weekly: { price: '£4.99', days: 7 },
    monthly: { price: '£12.99', days: 30 },
    quarterly: { price: '£32.99', days: 91 },
    annual: { price: '£99.99', days: 365 },
};

const FAILURES = {
    declines: 'The store declined the payment.',
    down: 'The store could not be reached. Check your connection and try again.',
};

export type StoreMood = 'sells' | keyof typeof FAILURES;

type Subscription = Parameters<typeof makeFakeReceipt>[0];

const SUBSCRIPTION_KEY = 'subscription';

/** An app store that takes no money. Like a real one, it belongs to the device. */
export const createFakeStore = (
    storage: KeyValueStore,
    server: Pick<ServerControls, 'advanceClock'>,
) => {
    const mood = createStore<StoreMood>(() => 'sells');

    const failWhen = (...moods: (keyof typeof FAILURES)[]) => {
        const failure = moods.find((one) => one === mood.getState());
        if (failure) throw new Error(FAILURES[failure]);
    };

    const read = (): Subscription | null => JSON.parse(storage.get(SUBSCRIPTION_KEY) ?? 'null');
    const write = (bought: Subscription) => storage.set(SUBSCRIPTION_KEY, JSON.stringify(bought));

    const current = async () => {
        failWhen('down');
        const bought = read();
        return bought && { receipt: makeFakeReceipt(bought) };
    };

    const billing: Billing = {
        getPlans: async () => {
            failWhen('down');
            return planIdSchema.options.map((id) => ({ id, price: PLANS[id].price }));
        },
        purchase: async (planId) => {
            failWhen('down', 'declines');
            const now = await server.advanceClock(0).catch(() => {
                throw new Error(FAILURES.down);
            });
            write({
                purchaseId: `purchase-${now.getTime()}`,
                planId,
                state: 'active',
                endsAt: dayjs(now).add(PLANS[planId].days, 'day').toISOString(),
                renews: true,
            });
            return current();
        },
        restore: current,
        currentEntitlement: current,
    };

    return {
        billing,
        mood,
        /** What happens in a real store's own pages: a cancellation, or a payment that fails. */
        changeSubscription: (change: Partial<Subscription>) => {
            const bought = read();
            if (!bought) throw new Error('Buy a plan on this device first.');
            write({ ...bought, ...change });
        },
    };
};

export type FakeStore = ReturnType<typeof createFakeStore>;
