import { Client } from 'pg';

import { createClient, pollUntil } from '~/dev/server/client';
import { makeFakeReceipt } from '~/dev/server/fake-receipt';
import { listFiles, makeUpload, newNote, TAGGED_CLIP } from '~/test/server/fixtures';
import { prepareProduction } from '~/test/server/production';

import { RATE_LIMITS } from './rate-limits';

let production, upload, database, first, second;

beforeAll(async () => {
    [production, upload] = await Promise.all([prepareProduction(), makeUpload()]);
    [first, second] = await Promise.all([production.start(), production.start()]);
    database = new Client(production.databaseUrl);
    await database.connect();
});
afterAll(async () => {
    await database.end();
    await production.close();
});

/** Stops whatever writes to a table in the middle of its work, until `release`. */
const stallAt = async (table) => {
    await database.query(`begin; lock table ${table} in exclusive mode`);
    const waiting = `select from pg_locks where relation = '${table}'::regclass and not granted`;
    return {
        reached: () =>
            pollUntil(
                () => database.query(waiting),
                ({ rowCount }) => rowCount > 0,
            ),
        release: () => database.query('rollback'),
    };
};

test('settings are checked at the start, all at once', async () => {
    await expect(
        production.start({ DATABASE_URL: '', PUBLIC_URL: 'tapework.test' }),
    ).rejects.toThrow(/did not start.*\n {2}DATABASE_URL: .*\n {2}PUBLIC_URL: .*\n$/);
});

test('the production server has no code, route, login or receipt from dev/', async () => {
    expect(new Set(production.sources.map((file) => file.split('/')[0]))).toEqual(
        new Set(['server', 'contract', 'engine', 'report']),
    );
    expect((await database.query('select from users')).rowCount).toBe(0);
    for (const [method, path] of [
        ['GET', 'code'],
        ['POST', 'sessions'],
        ['POST', 'clock'],
        ['POST', 'daily-job'],
    ]) {
        expect((await fetch(`${first.url}/dev/${path}`, { method })).status).toBe(404);
    }
    const user = await production.signUp([first.url], 'buyer@tapework.test');
    const receipt = makeFakeReceipt({
        purchaseId: '1',
        planId: 'annual',
        state: 'active',
        endsAt: '2099-01-01',
        renews: true,
    });
    await expect(user.call('sendReceipt', { body: { receipt } })).rejects.toMatchObject({
        code: 'unavailable',
    });
});

test('two processes take turns at one user’s whole flow, and log none of its secrets', async () => {
    const user = await production.signUp([first.url, second.url], 'coach@tapework.test');
    const { id, report } = await user.analyse(upload);
    expect(report).toEqual(upload.report);
    await user.call('saveNote', newNote(id, 'drops right after jab'));
    const share = await user.shareVideo(id, TAGGED_CLIP);
    const link = new URL(share.url).pathname;
    for (const { url } of [first, second]) {
        expect(await (await fetch(url + link)).text()).toContain('drops right after jab');
        const statuses = [`${link}/video`, `${link}/nothing`, `${link}%E0`, '/health'].map(
            async (path) => (await fetch(url + path)).status,
        );
        expect(await Promise.all(statuses)).toEqual([200, 404, 400, 200]);
    }

    // A query that fails is where a note's text would most easily reach the log.
    await database.query(`alter table notes add check (text not like '%twice')`);
    expect((await user.send('saveNote', newNote(id, 'drops right twice'))).status).toBe(500);
    const log = await pollUntil(
        async () => first.output() + second.output(),
        (text) => text.includes('request failed'),
    );
    expect(
        log
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line).req?.route),
    ).toContain('/s/:token');
    expect(log).not.toMatch(new RegExp(`(?<![\\d.])${user.code}\\b`));
    for (const secret of [user.token, link.slice(3), 'drops right', 'coach@'])
        expect(log).not.toContain(secret);
});

test('the daily job is scheduled, and deletes expired videos when its time comes', async () => {
    const user = await production.signUp([first.url], 'sharer@tapework.test');
    const { id } = await user.shareVideo((await user.analyse(upload)).id, TAGGED_CLIP);
    expect(await listFiles(production.dataDir, id)).toEqual(['video.mp4']);
    await database.query('update shares set video_expires_at = created_at');
    await database.query(
        'select graphile_worker.add_job(identifier) from graphile_worker._private_known_crontabs',
    );
    await pollUntil(
        () => listFiles(production.dataDir, id),
        (files) => files.length === 0,
    );
});

test('sign-in limits hold across processes', async () => {
    const { send } = createClient([first.url, second.url]);
    const guess = async () =>
        (await send('verifyCode', { body: { email: 'x@tapework.test', code: '123456' } })).status;
    for (let n = 0; n < RATE_LIMITS.guessesPerEmail.max; n++) expect(await guess()).toBe(400);
    expect([await guess(), await guess()]).toEqual([429, 429]);
});

test('a process that is told to stop first finishes the request in hand', async () => {
    const user = await production.signUp([second.url], 'patient@tapework.test');
    const { params } = await user.stage(upload);
    const stall = await stallAt('notes');
    const saving = user.call('saveNote', newNote(params.id, 'Last words'));
    await stall.reached();
    const stopping = second.stop('SIGTERM');
    await pollUntil(
        async () => second.output(),
        (log) => log.includes('stopping'),
    );
    await stall.release();
    expect((await saving).notes).toHaveLength(1);
    expect(await stopping).toBe(0);
});

test('when a process is killed during generate, another one delivers the report', async () => {
    await second.stop('SIGKILL');
    const user = await production.signUp([first.url], 'unlucky@tapework.test');
    const stall = await stallAt('reports');
    const { id } = await user.call('generate', await user.stage(upload));
    await stall.reached();
    const survivor = createClient((await production.start()).url, user.token);
    await first.stop('SIGKILL');
    await stall.release();

    expect(await survivor.settled(id, 250)).toMatchObject({
        status: 'ready',
        report: upload.report,
    });
    expect((await survivor.call('getKeyFrames', { params: { id } })).keyFrames).toEqual(
        upload.keyFrames,
    );
});
