import { buildApi } from '~/server/api';
import { readConfig, type Environment } from '~/server/config';
import { migrateDatabase } from '~/server/db/database';
import { runDailyJob } from '~/server/jobs/daily';
import { startJobs } from '~/server/jobs/runner';
import { RATE_LIMITS, type RateLimits } from '~/server/rate-limits';
import { openServices } from '~/server/services';

import { createSettableClock } from './clock';
import { serveControls, signInDirectly } from './controls';
import { verifyFakeReceipt } from './fake-receipt';
import type { AccessState } from './logins';
import { startMailCatcher } from './mail-catcher';

/** This machine or its local network, on any port. */
const LOCAL_ORIGIN =
    /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$/;

export interface DevBackendOptions {
    port: number;
    databaseUrl: string;
    dataDir: string;
    /** Any other of the server's settings. */
    env?: Environment;
    rateLimits?: RateLimits;
    onCode?(email: string, code: string): void;
}

/** The real API and jobs, handed a fake store, a mail catcher and a settable clock. */
export const startDevBackend = async (options: DevBackendOptions) => {
    const { port, rateLimits = RATE_LIMITS } = options;
    const mail = await startMailCatcher(options.onCode);
    const clock = createSettableClock();
    const config = readConfig({
        HOST: '127.0.0.1',
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        MAIL_FROM: 'Tapework <sign-in@tapework.test>',
        LOG_LEVEL: 'error',
        ...options.env,
        PORT: String(port),
        DATABASE_URL: options.databaseUrl,
        DATA_DIR: options.dataDir,
        SMTP_URL: mail.url,
    });
    config.corsOrigins.push(LOCAL_ORIGIN);
    const services = openServices(config, clock);
    await migrateDatabase(services.db, services.log);

    const api = await buildApi({ ...services, verifyReceipt: verifyFakeReceipt, rateLimits });
    serveControls(api, services, { clock, latestCode: mail.latestCode });
    await api.listen({ host: config.host, port });
    const jobs = await startJobs(services);

    return {
        url: `http://127.0.0.1:${port}`,
        dataDir: config.dataDir,
        services,
        clock,
        latestCode: mail.latestCode,
        signIn: async (email: string, state?: AccessState) =>
            (await signInDirectly(services, email, state)).token,
        runDailyJob: () => runDailyJob(services),
        close: async () => {
            const closed = Promise.all([api.close(), jobs.stop(), mail.close()]);
            // A browser that is playing a video would keep its connection for ever.
            api.server.closeAllConnections();
            await closed;
            await services.db.$client.end();
        },
    };
};
export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
