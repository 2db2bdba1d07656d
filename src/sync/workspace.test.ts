import { once } from 'node:events';

import { MEASUREMENT_BATCH } from '~/contract/analysis';
import { createFakeStore } from '~/dev/app/fake-store';
import { memoryDevice } from '~/test/device/memory-device';
import { CHUNKS, SETUP } from '~/test/device/scripted-analyser';
import { setUpDevices } from '~/test/device/suite';

const newDevice = setUpDevices();

const OFFLINE = () => 'timeout';
const ONLINE = () => undefined;

describe('the analysis queue', () => {
    /** Its analyser gets nowhere while `held`, until it is stopped. */
    const slowDevice = async () => {
        const gate = { held: true };
        const app = await newDevice({
            workOnChunk: (signal) => gate.held && once(signal, 'abort'),
        });
        const runs = (id) => app.until(({ running }) => running.getState()?.id === id);
        return { ...app, gate, runs };
    };

    test('runs one at a time, and Cancel gives the next its turn', async () => {
        const app = await slowDevice();
        const [first, second] = [await app.start(), await app.start()];
        await app.runs(first);

        app.gate.held = false;
        await app.act(({ analyses }) => analyses.cancel(first));
        await app.untilStatus(second, 'ready');
        expect((await app.open()).analyses.get(first)).toMatchObject({
            status: 'cancelled',
            setup: SETUP,
        });

        await app.act(({ analyses }) => analyses.retry(first));
        await app.untilStatus(first, 'ready');
    });

    test('lets a correction go before a long first run', async () => {
        const app = await slowDevice();
        app.gate.held = false;
        const done = await app.start();
        await app.untilStatus(done, 'ready');
        app.gate.held = true;
        const long = await app.start();
        await app.runs(long);

        await app.act(({ analyses }) => analyses.analyse(done, { ...SETUP, mirrored: true }));
        await app.untilStatus(done, 'ready');
        await app.runs(long);
        expect((await app.server.call('getAnalysis', { params: { id: done } })).revision).toBe(2);
    });

    test('makes no link while a correction has failed, until it is given up', async () => {
        const app = await newDevice();
        const id = await app.start();
        await app.untilStatus(id, 'ready');
        const { analyses, shares, replaceVideo } = await app.open();
        await replaceVideo(id, null);
        analyses.analyse(id, { ...SETUP, mirrored: true });
        await app.untilStatus(id, 'failed');
        await expect(shares.create(id)).rejects.toThrow('has not reached the server');

        analyses.keepLastReport(id);
        expect(analyses.get(id)).toMatchObject({ status: 'ready', revision: 1, setup: SETUP });
        expect((await fetch(await shares.create(id))).status).toBe(200);
    });

    test('fails with the server’s reason on a refusal, and Retry only sends again', async () => {
        let chunks = 0;
        const app = await newDevice({ access: 'none', workOnChunk: () => chunks++ });
        const id = await app.start();
        await app.untilStatus(id, 'failed');
        const { analyses, membership, replaceVideo } = await app.open();
        expect(analyses.get(id).failureReason).toMatch(/trial or an active plan/);

        await replaceVideo(id, null);
        await membership.startTrial();
        analyses.retry(id);
        await app.untilStatus(id, 'ready');
        expect(chunks).toBe(CHUNKS);
    });
});

describe('with no connection', () => {
    test('a restart keeps the sign-in, the plan, the preview and the notes', async () => {
        const app = await newDevice();
        app.settings.faults = OFFLINE;
        const id = await app.start();
        await app.act(({ notes }) => notes.add(id, 83, 'drops right after jab'));
        await app.until(({ outbox }) => outbox.waiting.getState());

        app.kill();
        const { membership, notes, loadReport } = await app.open();
        expect(membership.account.getState().entitlement.state).toBe('active');
        expect((await loadReport(id)).preview).toBe(true);
        expect(notes.of(id)).toMatchObject([{ tSec: 83, text: 'drops right after jab' }]);
    });

    test('a Wi-Fi portal’s 200 is not taken for the server’s word', async () => {
        const app = await newDevice();
        const id = await app.start();
        await app.untilStatus(id, 'ready');

        app.settings.faults = () => 200;
        await app.act(({ analyses }) => analyses.remove(id));
        await app.until(({ outbox }) => outbox.waiting.getState());
        expect([...app.disk.keys()].filter((path) => /^(videos|analyses)/.test(path))).toEqual([]);

        app.settings.faults = ONLINE;
        await app.sync();
        expect((await app.server.call('listAnalyses', {})).analyses).toEqual([]);
    });

    test('one account’s unsent work is neither shown to the next nor sent as theirs', async () => {
        const [app, other] = [await newDevice(), await newDevice()];
        const { email } = app.settings;
        app.settings.faults = OFFLINE;
        const id = await app.start();
        await app.untilStatus(id, 'uploading');

        await app.session().signOut();
        Object.assign(app.settings, { email: other.settings.email, faults: ONLINE });
        await app.sync();
        expect((await app.open()).analyses.all()).toEqual([]);
        expect((await other.server.call('listAnalyses', {})).analyses).toEqual([]);
        expect((await app.server.call('listAnalyses', {})).analyses).toEqual([]);

        await app.session().signOut();
        app.settings.email = email;
        await app.untilStatus(id, 'ready');
    });

    test('a purchase gives no access until its receipt gets through, which it does by itself', async () => {
        const storage = memoryDevice(new Map()).openStore('store');
        const { billing } = createFakeStore(storage, { advanceClock: async () => new Date() });
        const app = await newDevice({ access: 'none', billing });
        const { membership } = await app.open();

        app.settings.faults = OFFLINE;
        await expect(membership.purchase('annual')).rejects.toThrow('did not answer');
        expect(membership.account.getState().entitlement.state).toBe('none');

        const sameStore = await newDevice({ access: 'none', billing });
        expect((await sameStore.server.call('getAccount', {})).entitlement.state).toBe('none');

        app.settings.faults = ONLINE;
        await app.sync();
        expect(membership.account.getState().entitlement.planId).toBe('annual');
    });
});

test('an upload of several batches gets through a connection that drops every fourth request', async () => {
    const row = { tSec: 0, kind: 'padding', value: 0, confidence: 1 };
    const app = await newDevice({ padding: Array(2 * MEASUREMENT_BATCH.size - 5).fill(row) });
    app.settings.faults = OFFLINE;
    const id = await app.start();
    await app.untilStatus(id, 'uploading');
    const { loadReport } = await app.open();
    const preview = await loadReport(id);

    let requests = 0;
    app.settings.faults = () => (++requests % 4 === 0 ? 'timeout' : undefined);
    await app.untilStatus(id, 'ready');
    expect(await loadReport(id)).toEqual({ ...preview, preview: false });
});

test('a video that was left in a form is removed at the next start', async () => {
    const app = await newDevice();
    const { name } = await app.videos().importSample();
    await app.act(({ looseVideos }) => looseVideos.mark(name));
    app.kill();
    await app.sync();
    expect(await app.videos().playableUri(name)).toBeNull();
});

test('deleting the account signs out and leaves the device’s files', async () => {
    const app = await newDevice();
    await app.untilStatus(await app.start(), 'ready');
    await app.sync();
    const before = [...app.disk.keys()];

    await app.session().deleteAccount();
    expect(before.filter((path) => !app.disk.has(path))).toEqual(['token']);
    expect((await app.server.send('getAccount')).status).toBe(401);
});
