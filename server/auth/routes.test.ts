import { randomUUID } from 'node:crypto';

import { sessionSchema } from '~/contract/account';
import { createClient } from '~/dev/server/client';
import { startTestBackend } from '~/dev/server/test-backend';

import { sessions, signInCodes } from '../db/schema';
import { RATE_LIMITS } from '../rate-limits';

const rateLimits = {
    ...RATE_LIMITS,
    requests: { max: 40, windowMs: 60_000 },
    codesPerIp: { ...RATE_LIMITS.codesPerIp, max: 7 },
    guessesPerIp: { ...RATE_LIMITS.guessesPerIp, max: 15 },
};

let backend, email, ip;
let visitors = 0;

beforeAll(async () => {
    backend = await startTestBackend({ rateLimits, env: { TRUSTED_PROXIES: '127.0.0.1' } });
});
beforeEach(() => {
    email = `${randomUUID()}@tapework.test`;
    ip = `192.0.2.${++visitors}`;
});
afterAll(() => backend.close());

/** As a proxy on this machine would pass it on. */
const post = (path, body, forwardedFor = ip) =>
    fetch(backend.url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
        body: JSON.stringify(body),
    });
const askCode = async (address = email, forwardedFor = ip) => {
    expect((await post('/auth/code', { email: address }, forwardedFor)).status).toBe(202);
    return backend.latestCode(address);
};
const verify = async (code, address = email) =>
    (await post('/auth/verify', { email: address, code })).status;
const signIn = async () =>
    sessionSchema.parse(
        await (await post('/auth/verify', { email, code: await askCode() })).json(),
    );
const unlike = (code) => (code === '000000' ? '111111' : '000000');

test('case and stray spaces matter in neither the email nor the code', async () => {
    await askCode(` ${email.toUpperCase()}\n`);
    const code = backend.latestCode(email);
    expect(await verify(` ${code.slice(0, 3)} ${code.slice(3)}\u200b`, `${email} `)).toBe(200);
});

test('a code works once, even when it is sent twice at the same time', async () => {
    const code = await askCode();
    expect((await Promise.all([verify(code), verify(code)])).sort()).toEqual([200, 400]);
});

test.each([
    [9.5, 200],
    [10, 400],
])('after %d minutes a code gives %d', async (minutes, status) => {
    const code = await askCode();
    backend.clock.advance({ minutes });
    expect(await verify(code)).toBe(status);
});

test.each([
    [4, 200],
    [5, 400],
])('after %d wrong tries the right code gives %d', async (tries, status) => {
    const code = await askCode();
    for (let tried = 0; tried < tries; tried++) expect(await verify(unlike(code))).toBe(400);
    expect(await verify(code)).toBe(status);
});

test('guesses at one address are limited across resends', async () => {
    for (let guess = 0; guess < RATE_LIMITS.guessesPerEmail.max; guess++) await verify('123456');
    const refused = await post('/auth/verify', { email, code: await askCode() });
    expect(refused.status).toBe(429);
    backend.clock.advance({ minutes: Number(refused.headers.get('retry-after')) / 60 });
    expect(await verify(await askCode())).toBe(200);
});

test('past an address’s limit the answer is still 202, no mail goes and the last code works', async () => {
    for (let sent = 1; sent < RATE_LIMITS.codesPerEmail.max; sent++) await askCode();
    const last = await askCode();
    expect(await askCode()).toBe(last);
    expect(await verify(last)).toBe(200);
});

test('one IP address is limited across emails, whatever it claims to be, and others are not', async () => {
    const codes = [];
    for (let n = 0; n <= rateLimits.codesPerIp.max; n++)
        codes.push(await askCode(`${n}${email}`, `198.51.100.${n}, ${ip}`));
    expect(codes.indexOf(null)).toBe(rateLimits.codesPerIp.max);
    expect(await askCode(email, '203.0.113.1')).not.toBeNull();

    const statuses = [];
    for (let n = 0; n <= rateLimits.guessesPerIp.max; n++)
        statuses.push(await verify('123456', `x${n}${email}`));
    expect(statuses.indexOf(429)).toBe(rateLimits.guessesPerIp.max);
});

test('neither codes nor tokens are stored as they are', async () => {
    const { token } = await signIn();
    const code = await askCode();
    const { db } = backend.services;
    const stored = JSON.stringify([
        await db.select().from(sessions),
        await db.select().from(signInCodes),
    ]);
    expect(stored).toContain(email);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(`"${code}"`);
});

test('signing out ends that session and no other', async () => {
    const [phone, laptop] = [await signIn(), await signIn()];
    await createClient(backend.url, phone.token).call('signOut', {});
    expect((await createClient(backend.url, phone.token).send('getAccount')).status).toBe(401);
    expect(await createClient(backend.url, laptop.token).call('getAccount', {})).toEqual(
        phone.account,
    );
});

test('a user who floods the API is told when to come back, and others are served', async () => {
    const { send } = createClient(backend.url, await backend.signIn(email));
    for (let n = 0; n < rateLimits.requests.max; n++)
        expect((await send('listAnalyses')).status).toBe(200);
    const refused = await send('getAccount');
    expect([refused.status, (await refused.json()).code]).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    const other = createClient(backend.url, await backend.signIn(`other${email}`));
    expect((await other.send('getAccount')).status).toBe(200);
});
