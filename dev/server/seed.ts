import type { DevBackend } from './backend';
import { createClient, type Upload } from './client';
import { TEST_LOGINS } from './logins';
import { analyseSample } from './sample';

/** Puts each test login back in its state. Analyses that were made under a login are kept. */
export const seedLogins = async ({ url, signIn }: DevBackend): Promise<void> => {
    let sample: Upload | undefined;
    for (const login of TEST_LOGINS) {
        const { call, analyse } = createClient(url, await signIn(login.email, login.state));
        if (login.sample && (await call('listAnalyses', {})).analyses.length === 0) {
            await analyse((sample ??= await analyseSample()));
        }
        await call('signOut', {});
    }
};
