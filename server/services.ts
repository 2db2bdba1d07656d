import type { ReceiptVerifier } from './account/receipts';
import type { Config } from './config';
import { openDatabase, type Database } from './db/database';
import { openFiles, type Files } from './files';
import { createLog, type Log } from './log';
import type { RateLimits } from './rate-limits';

export interface Clock {
    now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What both the API and the jobs work with. */
export interface Services {
    config: Config;
    clock: Clock;
    log: Log;
    db: Database;
    files: Files;
}

export interface ApiServices extends Services {
    verifyReceipt: ReceiptVerifier;
    rateLimits: RateLimits;
}

export const openServices = (config: Config, clock: Clock): Services => {
    const log = createLog(config.logLevel);
    const db = openDatabase(config.databaseUrl, log);
    return { config, clock, log, db, files: openFiles(config.dataDir) };
};
