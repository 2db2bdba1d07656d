import type { DevBackend } from './backend';
import { createClient, type Upload } from './client';
import { TEST_LOGINS } from './logins';
import { analyseSample } from './sample';

/** Puts each test login back in its state. Analyses that were made under a login are kept. */
export const seedLogins = async ({ url, signIn }: DevBackend): Promise<void> => {
    let upload: Upload | undefined;
    for (const { email, state, sample } of TEST_LOGINS) {
        if (sample) {
            // Even the expired login had a plan when its report was made.
            const { call, analyse } = createClient(url, await signIn(email, 'active'));
            const { analyses } = await call('listAnalyses', {});
            if (analyses.length === 0) await analyse((upload ??= await analyseSample()));
        }
        await signIn(email, state);
    }
};
