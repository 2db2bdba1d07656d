import { readAccount } from '../account/records';
import { rateLimited } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import { forgetUses, waitAfterUses } from '../rate-limits';
import type { ApiServices } from '../services';
import { issueCode, redeemCode } from './codes';
import { createCodeMailer } from './mail';
import { closeSession, openSession } from './sessions';

export const authRoutes = (
    services: ApiServices,
): Handlers<'requestCode' | 'verifyCode' | 'signOut'> => {
    const { config, db, log } = services;
    const mailCode = createCodeMailer(config);

    return {
        // The answer is the same whatever happens, so it tells nothing about the address.
        requestCode: async ({ body: { email }, ip }) => {
            const waitMs = await waitAfterUses(services, [
                ['codesPerIp', ip],
                ['codesPerEmail', email],
            ]);
            if (waitMs > 0) return log.warn({ ip }, 'sign-in code withheld: past a limit');
            await mailCode(email, await issueCode(services, email)).catch((err) =>
                log.error({ err }, 'sign-in code not sent'),
            );
        },

        verifyCode: async ({ body: { email, code }, ip }) => {
            const waitMs = await waitAfterUses(services, [
                ['guessesPerIp', ip],
                ['guessesPerEmail', email],
                ['dailyGuessesPerEmail', email],
            ]);
            if (waitMs > 0) throw rateLimited(waitMs);
            await redeemCode(services, email, code);
            await forgetUses(db, email);
            const { token, userId } = await openSession(services, email);
            return { token, account: await readAccount(services, userId) };
        },

        signOut: (session) => closeSession(db, session),
    };
};
