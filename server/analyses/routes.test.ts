import { analysisListSchema, analysisSchema } from '~/contract/analysis';
import { startTestBackend } from '~/dev/server/test-backend';
import { makePicture, makeUpload, newNote, newUser, startShare } from '~/test/server/fixtures';

import { enqueue, MAX_ATTEMPTS } from '../jobs/queue';
import { publishChange } from './records';

let backend, user, orthodox, southpaw;

beforeAll(async () => {
    [backend, orthodox, southpaw] = await Promise.all([
        startTestBackend(),
        makeUpload(),
        makeUpload('southpaw'),
    ]);
});
beforeEach(async () => {
    user = await newUser(backend);
});
afterAll(() => backend.close());

const query = async (text, id) => (await backend.services.db.$client.query(text, [id])).rows;

test('the server makes the device’s own report, and gives back all that it was told', async () => {
    const analysis = analysisSchema.parse(await user.analyse(orthodox));
    expect(analysis).toMatchObject({
        ...orthodox.details,
        status: 'ready',
        revision: 1,
        share: null,
    });
    expect(analysis.report).toEqual(orthodox.report);
    expect(analysis.report.reliability).not.toBe('not_assessed');
    expect(await user.call('getKeyFrames', { params: analysis })).toEqual({
        revision: 1,
        keyFrames: orthodox.keyFrames,
    });
});

test('a resent batch replaces, in any order, and a missing one stops the report', async () => {
    const { params, body } = await user.stage(southpaw);
    const halves = [orthodox.measurements.slice(0, 20), orthodox.measurements.slice(20)];
    const sendHalf = (batch) =>
        user.call('sendMeasurements', {
            params,
            body: { revision: 1, batch, measurements: halves[batch] },
        });
    const generate = () => user.call('generate', { params, body: { ...body, batchCount: 2 } });

    await expect(generate()).rejects.toMatchObject({ code: 'upload_incomplete' });
    for (const batch of [1, 0, 1]) await sendHalf(batch);
    await Promise.all([generate(), generate()]);
    expect((await user.settled(params.id)).report).toEqual(orthodox.report);
});

test('a revision is swapped in whole, and a straggler of an older one changes nothing', async () => {
    const first = await user.analyse(orthodox);
    const params = { id: first.id };
    await user.call('changeAnalysis', { params, body: { hiddenFindingIds: ['stance.main'] } });
    const shown = async () => ({
        ...(await user.settled(first.id)),
        ...(await user.call('getKeyFrames', { params })),
    });

    const staged = await user.stage(southpaw, first.id, 2);
    expect(await shown()).toMatchObject({
        revision: 1,
        report: orthodox.report,
        keyFrames: orthodox.keyFrames,
    });
    await user.call('generate', staged);
    const second = await shown();
    expect(second).toMatchObject({
        revision: 2,
        report: southpaw.report,
        keyFrames: southpaw.keyFrames,
        hiddenFindingIds: ['stance.main'],
    });

    await user.analyse(orthodox, first.id, 1);
    await user.analyse(orthodox, first.id, 2);
    expect(await shown()).toEqual(second);
    expect(await user.files()).toEqual(['0.jpg']);
    expect(
        await query(
            'select distinct revision from measurement_batches where analysis_id = $1',
            first.id,
        ),
    ).toEqual([{ revision: 2 }]);
});

test('a job that keeps dying fails the analysis with a reason, and Retry needs no new upload', async () => {
    const staged = await user.stage(orthodox);
    const { id } = staged.params;
    const dying = {
        status: 'generating',
        acceptedRevision: 1,
        bout: orthodox.bout,
        attempts: MAX_ATTEMPTS,
    };
    await publishChange(backend.services.db, id, new Date(), dying);
    await enqueue(backend.services.db, 'generate', id);
    expect(await user.settled(id)).toMatchObject({
        status: 'failed',
        failureReason: expect.stringMatching(/report/),
        report: null,
    });

    await user.call('generate', staged);
    expect(await user.settled(id)).toMatchObject({
        status: 'ready',
        failureReason: null,
        revision: 1,
    });
});

test('with no Measurements, nothing is assessed', async () => {
    const { report } = await user.analyse({ ...orthodox, measurements: [], keyFrames: [] });
    expect(new Set(report.tabs.map(({ state }) => state))).toEqual(new Set(['not_assessed']));
});

test('frames are at most twelve JPEGs of at most 720 px, judged from their bytes', async () => {
    const { params } = await user.stage(orthodox);
    const send = async (jpegBase64, index = 11) =>
        (
            await user.send('sendKeyFrame', {
                params,
                body: { revision: 1, index, tSec: 1, jpegBase64 },
            })
        ).status;
    expect(await send(await makePicture(405, 720))).toBe(204);
    expect(await send(await makePicture(405, 720), 12)).toBe(400);
    expect(await send(await makePicture(405, 721))).toBe(413);
    expect(await send(await makePicture(721, 405))).toBe(413);
    expect(await send(await makePicture(100, 100, 'png'))).toBe(400);
    expect(await send('/9j/4AAQ')).toBe(400);
});

test('a second device can tell from the list that notes, a link or details changed', async () => {
    const { id } = await user.analyse(orthodox);
    const changes = [
        () => user.call('saveNote', newNote(id, 'New')),
        () => startShare(user, id, null),
        async () => user.call('revokeShare', { params: (await user.settled(id)).share }),
        () => user.call('changeAnalysis', { params: { id }, body: { fightDate: null } }),
    ];
    const version = async () =>
        analysisListSchema.parse(await user.call('listAnalyses', {})).analyses[0].version;
    for (const change of changes) {
        const before = await version();
        await change();
        expect(await version()).toBeGreaterThan(before);
    }
});

test('a delete takes the link and files, reaches other devices and cannot be undone by them', async () => {
    const { id } = await user.analyse(orthodox);
    const { url } = await startShare(user, id, null);
    await user.call('deleteAnalysis', { params: { id } });
    await user.call('deleteAnalysis', { params: { id } });

    expect(await user.call('listAnalyses', {})).toEqual({ analyses: [], deletedIds: [id] });
    expect([await user.files(), (await fetch(url)).status]).toEqual([[], 404]);
    await expect(user.stage(orthodox, id)).rejects.toMatchObject({ code: 'deleted' });
    await expect(user.call('saveNote', newNote(id, 'Late'))).rejects.toMatchObject({
        code: 'deleted',
    });
});

test('the daily job sweeps a revision that was never finished, and keeps the report', async () => {
    const { id } = await user.analyse(orthodox);
    await user.stage(southpaw, id, 2);
    await backend.runDailyJob();
    expect(await user.files()).toHaveLength(2);
    backend.clock.advance({ days: 30 });
    await backend.runDailyJob();
    expect(await user.files()).toHaveLength(1);
    expect((await user.call('getKeyFrames', { params: { id } })).keyFrames).toEqual(
        orthodox.keyFrames,
    );
    expect((await user.analyse(southpaw, id, 2)).report).toEqual(southpaw.report);
});
