import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import type { Environment } from '~/server/config';

import { readEnvironment } from './environment';
import { explainPostgresError } from './postgres-advice';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or the local server as the current user: by its socket, which needs no password. */
export const findDatabaseUrl = (env: Environment): string => {
    if (env.DATABASE_URL) return env.DATABASE_URL;
    const { PGUSER: user = userInfo().username, PGPORT: port = '5432' } = env;
    const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
    const host = env.PGHOST ?? socket ?? 'localhost';
    return `postgresql://${encodeURIComponent(user)}@${encodeURIComponent(host)}:${port}/tapework`;
};

const withDatabase = (url: string, name: string): string =>
    url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const runStatement = async (connectionString: string, statement: string): Promise<void> => {
    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
        await client.query(statement);
    } finally {
        await client.end();
    }
};

/** Creates the database unless it is there. An error's message says what to set or run. */
export const ensureDatabase = async (url: string): Promise<void> => {
    try {
        await runStatement(url, 'select').catch((error) => {
            if (error.code !== NO_SUCH_DATABASE) throw error;
            const name = escapeIdentifier(new Client(url).database ?? '');
            const create = `create database ${name} template template0 encoding 'UTF8'`;
            return runStatement(withDatabase(url, 'postgres'), create);
        });
    } catch (error) {
        throw new Error(explainPostgresError(error as NodeJS.ErrnoException, url));
    }
};

/** An empty database of its own, on the server that `npm run dev` would use. */
export const createScratchDatabase = async () => {
    const name = `tapework_test_${randomBytes(6).toString('hex')}`;
    const url = withDatabase(findDatabaseUrl(readEnvironment()), name);
    await ensureDatabase(url);
    return {
        url,
        drop: () =>
            runStatement(withDatabase(url, 'postgres'), `drop database ${name} with (force)`),
    };
};
