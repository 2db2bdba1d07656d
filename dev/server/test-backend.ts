import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RATE_LIMITS, type RateLimits } from '~/server/rate-limits';

import { startDevBackend, type DevBackend, type DevBackendOptions } from './backend';
import { claimPort } from './ports';
import { createScratchDatabase } from './postgres';

/** Tests play many users, quickly, from one address. */
const UNLIMITED = { max: 1_000_000, windowMs: 1000 };
const TEST_LIMITS: RateLimits = {
    ...RATE_LIMITS,
    requests: UNLIMITED,
    codesPerIp: UNLIMITED,
    guessesPerIp: UNLIMITED,
};

/** The dev backend on a database and a folder of its own, which closing it removes. */
export const startTestBackend = async (
    options: Partial<Pick<DevBackendOptions, 'port' | 'env' | 'rateLimits'>> = {},
): Promise<DevBackend> => {
    const database = await createScratchDatabase();
    const dataDir = await mkdtemp(path.join(tmpdir(), 'tapework-'));
    const backend = await startDevBackend({
        rateLimits: TEST_LIMITS,
        ...options,
        port: await claimPort(options.port),
        databaseUrl: database.url,
        dataDir,
    });
    return {
        ...backend,
        close: async () => {
            await backend.close();
            await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
        },
    };
};
