import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createApi } from '@/api/client';
import { keepAccount, readAccount } from '@/crud/account';
import { pack, unpack } from '@/crud/stored';

import type { SyncServices } from './context';
import { openWorkspace, type Workspace } from './workspace';

// One secret holds both, so that a token can never be paired with another account's store.
const secretSchema = z.object({ accountId: z.uuid(), token: z.string() });
type Secret = z.infer<typeof secretSchema>;

interface SessionState {
    /** `opening` until the kept sign-in has been looked for; `lost` to another tab. */
    storage: 'opening' | 'open' | 'lost';
    workspace: Workspace | null;
    /** The address of an account that the server signed out. */
    expiredEmail: string | null;
}

/** Who is signed in. Being offline signs nobody out; only the user or a 401 does. */
export const createSession = (services: SyncServices) => {
    const { http, onError } = services;
    const state = createStore<SessionState>(() => ({
        storage: 'opening',
        workspace: null,
        expiredEmail: null,
    }));
    const visitor = createApi(http);
    let secret: Secret | null = null;

    const storeOf = (accountId: string) => services.openStore(`account-${accountId}`);

    const stopWork = () => {
        secret = null;
        state.getState().workspace?.close();
    };

    const stepAside = () => {
        stopWork();
        state.setState({ storage: 'lost', workspace: null });
    };

    const leave = async (expiredEmail: string | null = null) => {
        stopWork();
        await services.token.clear().catch(onError);
        state.setState({ workspace: null, expiredEmail });
    };

    const expire = () =>
        void leave(state.getState().workspace?.membership.account.getState().email);

    const enter = (entering: Secret) => {
        const store = storeOf(entering.accountId);
        const account = readAccount(store);
        // The keychain outlasts a reinstall, and the store does not.
        if (!account) return;
        secret = entering;
        const onSignedOut = () => {
            if (secret === entering) expire();
        };
        const workspace = openWorkspace(services, { ...entering, account, store, onSignedOut });
        state.setState({ workspace, expiredEmail: null });
    };

    return {
        state,

        restore: async (): Promise<void> => {
            try {
                services.claimStorage(stepAside);
                const kept = unpack(secretSchema, await services.token.read());
                if (kept && !secret) enter(kept);
            } finally {
                state.setState({ storage: 'open' });
            }
        },

        requestCode: (email: string) => visitor.call('requestCode', { body: { email } }),

        signIn: async (email: string, code: string): Promise<void> => {
            const { token, account } = await visitor.call('verifyCode', { body: { email, code } });
            const entering = { accountId: account.id, token };
            keepAccount(storeOf(account.id), account);
            await services.token.write(pack(entering));
            stopWork();
            enter(entering);
        },

        /** Works offline too. Unsent work stays in the account's store for its next sign-in. */
        signOut: async (): Promise<void> => {
            const leaving = secret;
            await leave();
            if (!leaving) return;
            await createApi(http, leaving)
                .call('signOut', {})
                .catch(() => {});
        },

        /** Removes the server's data. Files on this device stay. */
        deleteAccount: async (): Promise<void> => {
            if (!secret) return;
            await createApi(http, { ...secret, onSignedOut: expire }).call('deleteAccount', {});
            await leave();
        },
    };
};

export type Session = ReturnType<typeof createSession>;
