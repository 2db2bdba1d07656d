import type { PlanId } from '~/contract/account';

export interface Plan {
    id: PlanId;
    /** For one period, as the store writes it in the user's currency. */
    price: string;
}

/** The store's proof. Only the server reads it, so the device never decides on access. */
export interface Purchase {
    receipt: string;
}

/** An app store. A method rejects, with a message for the user, when the store is down or refuses. */
export interface Billing {
    getPlans(): Promise<Plan[]>;
    /** `null` when the user backs out. */
    purchase(planId: PlanId): Promise<Purchase | null>;
    /** May ask the user to sign in to the store. `null` when they bought nothing. */
    restore(): Promise<Purchase | null>;
    /** Never prompts. It carries renewals, cancellations and failed payments. */
    currentEntitlement(): Promise<Purchase | null>;
}

const unavailable = () => Promise.reject(new Error('Purchases are unavailable in this version.'));

/** For a build with no store adapter: nothing is on sale, and no access changes. */
export const noStore: Billing = {
    getPlans: async () => [],
    purchase: unavailable,
    restore: unavailable,
    currentEntitlement: async () => null,
};
