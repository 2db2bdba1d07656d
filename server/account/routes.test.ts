import { randomUUID } from 'node:crypto';

import { makeFakeReceipt } from '~/dev/server/fake-receipt';
import { startTestBackend } from '~/dev/server/test-backend';
import { makeUpload, newNote, newUser, TAGGED_CLIP } from '~/test/server/fixtures';

import * as tables from '../db/schema';
import { after, DAY_MS } from '../time';

let backend, upload;

beforeAll(async () => {
    [backend, upload] = await Promise.all([startTestBackend(), makeUpload()]);
});
afterAll(() => backend.close());

const entitlementOf = async (user) => (await user.call('getAccount', {})).entitlement;
const tryToAnalyse = async (user) =>
    (await user.send('createAnalysis', { params: { id: randomUUID() }, body: upload.details }))
        .status;
const receiptFor = (purchase) => ({
    body: {
        receipt: makeFakeReceipt({
            purchaseId: randomUUID(),
            planId: 'monthly',
            state: 'active',
            endsAt: after(backend.clock.now(), 30 * DAY_MS),
            renews: true,
            ...purchase,
        }),
    },
});

test.each([
    ['none', 402],
    ['trial', 200],
    ['active', 200],
    ['grace', 402],
    ['expired', 402],
])('with access "%s" a new analysis gives %d', async (access, status) =>
    expect(await tryToAnalyse(await newUser(backend, access))).toBe(status),
);

test('the trial lasts five days and is granted once', async () => {
    const user = await newUser(backend, 'none');
    expect(await entitlementOf(user)).toMatchObject({
        state: 'none',
        endsAt: null,
        trialAvailable: true,
    });
    const { entitlement } = await user.call('startTrial', { body: {} });
    expect(entitlement).toMatchObject({ state: 'trial', trialAvailable: false });

    backend.clock.advance({ days: 4.99 });
    expect((await user.call('startTrial', { body: {} })).entitlement).toEqual(entitlement);
    backend.clock.advance({ days: 0.01 });
    await expect(user.call('startTrial', { body: {} })).rejects.toMatchObject({
        code: 'trial_used',
    });
    expect(await entitlementOf(user)).toEqual({ ...entitlement, state: 'none' });
});

test('an analysis is accepted for seven days past the end, and old ones stay usable', async () => {
    const user = await newUser(backend, 'trial');
    const staged = await user.stage(upload);
    backend.clock.advance({ days: 5 + 6.99 });
    const { id } = await user.analyse(upload);
    backend.clock.advance({ days: 0.01 });

    expect(await tryToAnalyse(user)).toBe(402);
    await expect(user.call('generate', staged)).rejects.toMatchObject({ code: 'no_entitlement' });
    expect((await user.call('saveNote', newNote(id, 'Still mine'))).notes).toHaveLength(1);
    expect(await user.analyse(upload, id, 2)).toMatchObject({ status: 'ready', revision: 2 });
});

test('a cancelled plan keeps access to the end of its period', async () => {
    const user = await newUser(backend, 'none');
    await user.call('sendReceipt', receiptFor({ renews: false }));
    backend.clock.advance({ days: 29.9 });
    expect(await entitlementOf(user)).toMatchObject({
        state: 'active',
        planId: 'monthly',
        renews: false,
    });
    backend.clock.advance({ days: 0.1 });
    expect(await entitlementOf(user)).toMatchObject({ state: 'none', trialAvailable: false });
});

test('a failed renewal is grace, which does not lengthen access', async () => {
    const [user, purchaseId] = [await newUser(backend, 'none'), randomUUID()];
    await user.call('sendReceipt', receiptFor({ purchaseId }));
    backend.clock.advance({ days: 38 });
    const { entitlement } = await user.call(
        'sendReceipt',
        receiptFor({ purchaseId, state: 'grace' }),
    );
    expect([entitlement.state, await tryToAnalyse(user)]).toEqual(['grace', 402]);
    await user.call('sendReceipt', receiptFor({ purchaseId }));
    expect(await tryToAnalyse(user)).toBe(200);
});

test('a refused, unverifiable or borrowed receipt changes no access', async () => {
    const [buyer, user] = [await newUser(backend, 'none'), await newUser(backend, 'trial')];
    const [bought, before] = [receiptFor({}), await entitlementOf(user)];
    await buyer.call('sendReceipt', bought);
    const bodies = [
        { state: 'active' },
        { receipt: 'forged' },
        { receipt: 'fake-receipt:{' },
        bought.body,
    ];
    const responses = await Promise.all(bodies.map((body) => user.send('sendReceipt', { body })));
    expect(responses.map(({ status }) => status)).toEqual([400, 422, 503, 422]);
    expect(await entitlementOf(user)).toEqual(before);
    expect((await entitlementOf(buyer)).state).toBe('active');
});

test('deleting an account removes its every row and file, and nobody else’s', async () => {
    const countRows = () =>
        Promise.all(Object.values(tables).map((table) => backend.services.db.$count(table)));
    const bystander = await newUser(backend);
    await bystander.analyse(upload);
    await bystander.call('requestCode', { body: { email: bystander.email } });
    const before = await countRows();

    const user = await newUser(backend, 'trial');
    await user.call('sendReceipt', receiptFor({}));
    await user.call('requestCode', { body: { email: user.email } });
    await user.call('deleteAnalysis', { params: { id: (await user.analyse(upload)).id } });
    const { id } = await user.analyse(upload);
    await user.call('saveNote', newNote(id, 'Gone soon'));
    const { url } = await user.shareVideo(id, TAGGED_CLIP);
    expect((await countRows()).every((count, table) => count > before[table])).toBe(true);
    expect(await user.files()).toEqual(['0.jpg', 'video.mp4']);

    await user.call('deleteAccount', {});
    expect(await countRows()).toEqual(before);
    expect([await user.files(), await bystander.files()]).toEqual([[], ['0.jpg']]);
    expect([(await user.send('getAccount')).status, (await fetch(url)).status]).toEqual([401, 404]);
});
