import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { noStore } from './account/receipts';
import { buildApi } from './api';
import { readConfig } from './config';
import { migrateDatabase } from './db/database';
import { superviseJobs } from './jobs/supervisor';
import { RATE_LIMITS } from './rate-limits';
import { openServices, systemClock } from './services';

const SHUTDOWN_MS = 25_000;
/** A paused video holds its connection for ever. Its browser will ask again. */
const DRAIN_MS = 15_000;

const main = async () => {
    const config = readConfig(process.env);
    const services = openServices(config, systemClock);
    const { db, log } = services;
    await migrateDatabase(db, log);

    const api = await buildApi({ ...services, verifyReceipt: noStore, rateLimits: RATE_LIMITS });
    const jobs = await superviseJobs(path.join(__dirname, 'jobs-thread.js'), services);

    closeWithGrace({ delay: SHUTDOWN_MS, logger: log }, async ({ err, signal }) => {
        if (err) log.fatal({ err }, 'stopping');
        else log.info({ signal }, 'stopping');
        setTimeout(() => api.server.closeAllConnections(), DRAIN_MS);
        await Promise.all([api.close(), jobs.stop()]);
        await db.$client.end();
    });
    await api.listen({ host: config.host, port: config.port });
};

main().catch(({ message, code }: NodeJS.ErrnoException) => {
    console.error(`The Tapework server did not start. ${message || code}`);
    process.exit(1);
});
