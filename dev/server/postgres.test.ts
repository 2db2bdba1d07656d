import { Client } from 'pg';

import { claimPort } from './ports';
import { createScratchDatabase, ensureDatabase, findDatabaseUrl } from './postgres';
import { explainPostgresError } from './postgres-advice';

const URL = 'postgresql://sam:hunter2@localhost:5432/tapework';

test('DATABASE_URL comes first, then PostgreSQL’s own variables', () => {
    expect(findDatabaseUrl({ DATABASE_URL: URL, PGUSER: 'kim' })).toBe(URL);
    const found = new Client(findDatabaseUrl({ PGUSER: 'kim', PGHOST: '/run/pg', PGPORT: '6000' }));
    expect(found).toMatchObject({ user: 'kim', host: '/run/pg', port: 6000, database: 'tapework' });
});

test('a database that is already there is left as it is', async () => {
    const { url, drop } = await createScratchDatabase();
    await expect(ensureDatabase(url)).resolves.toBeUndefined();
    await drop();
});

test('a server that is not running is named, with how to start it', async () => {
    const port = await claimPort();
    await expect(ensureDatabase(`postgresql://sam@127.0.0.1:${port}/tapework`)).rejects.toThrow(
        new RegExp(`port ${port}, cannot be reached[^]*service postgresql start[^]*DATABASE_URL=`),
    );
});

test.each([
    ['28000', 'role "sam" does not exist', 'sudo -u postgres createuser --createdb sam'],
    ['28P01', 'password authentication failed for user "sam"', 'wants the right password'],
    [
        undefined,
        'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
        'wants the right password',
    ],
    ['42501', 'permission denied to create database', 'alter role "sam" createdb'],
])('%s %s', (code, message, advice) => {
    expect(explainPostgresError({ code, message }, URL)).toContain(advice);
    expect(explainPostgresError({ code, message }, URL)).not.toContain('hunter2');
});
