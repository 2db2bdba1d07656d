import path from 'node:path';

import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import { Pool } from 'pg';

import { forJobRunner, type Log } from '../log';

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export const openDatabase = (connectionString: string, log: Log) => {
    const pool = new Pool({
        connectionString,
        connectionTimeoutMillis: 20_000,
        // When a whole machine vanishes, PostgreSQL lets go of its locks within a minute.
        options:
            '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
    });
    // Unheard, a dropped connection would end the process. The pool makes a new one when needed.
    const warn = (err: Error) => log.warn({ err }, 'lost a database connection');
    pool.on('error', warn).on('connect', (client) => client.on('error', warn));
    return drizzle({ client: pool, casing: 'snake_case' });
};
export type Database = ReturnType<typeof openDatabase>;

/** Processes that start together take turns. */
export const migrateDatabase = (db: Database, log: Log): Promise<void> =>
    db.transaction(async (turn) => {
        await turn.execute(sql`select pg_advisory_xact_lock(hashtext('tapework migrations'))`);
        await migrate(db, {
            migrationsFolder: path.join(__dirname, 'migrations'),
            migrationsTable: 'tapework_migrations',
        });
        await runMigrations({ pgPool: db.$client, logger: forJobRunner(log) });
    });
