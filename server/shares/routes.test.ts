import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';

import { shareSchema } from '~/contract/share';
import { pollUntil } from '~/dev/server/client';
import { startTestBackend } from '~/dev/server/test-backend';
import { makeUpload, newNote, newUser, startShare, TAGGED_CLIP } from '~/test/server/fixtures';

import { uploadHandle } from '../files';
import { findLink } from './records';

const GB = 1024 ** 3;
const clip = readFileSync(TAGGED_CLIP);

let backend, upload, user, analysisId;

beforeAll(async () => {
    [backend, upload] = await Promise.all([
        startTestBackend({ env: { VIDEO_QUOTA_GB: '5' } }),
        makeUpload(),
    ]);
});
beforeEach(async () => {
    user = await newUser(backend);
    analysisId = (await user.analyse(upload)).id;
    await user.call('saveNote', newNote(analysisId, 'drops right after jab'));
});
afterAll(() => backend.close());

const textAt = async (url) => (await fetch(url)).text();
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const sendPiece = ({ id }, offset, end?) =>
    user.call('sendVideoPiece', {
        params: { id },
        query: { offset },
        body: clip.subarray(offset, end),
    });

/** A piece that is half sent, with its connection still open. */
const beginPiece = async ({ id }, offset) => {
    const piece = request(`${backend.url}/shares/${id}/video?offset=${offset}`, {
        method: 'PUT',
        headers: {
            authorization: `Bearer ${user.token}`,
            'content-type': 'application/octet-stream',
            'content-length': clip.length - offset,
        },
    });
    await new Promise((resolve) => piece.write(clip.subarray(offset, offset + 500), resolve));
    return {
        cut: () => once(piece.destroy(), 'error'),
        finish: async () =>
            (await once(piece.end(clip.subarray(offset + 500)), 'response'))[0].resume().statusCode,
    };
};

test('a link shows the report, notes, frames and video to anyone, and gives nothing else away', async () => {
    const deleted = newNote(analysisId, 'second thoughts');
    await user.call('saveNote', deleted);
    await user.call('deleteNote', {
        params: deleted.params,
        query: { ...deleted.body, sequence: 2 },
    });
    const { url } = shareSchema.parse(await user.shareVideo(analysisId, TAGGED_CLIP));
    const response = await fetch(url);
    const page = await response.text();

    expect(Buffer.from(url.split('/s/')[1], 'base64url').length).toBeGreaterThanOrEqual(16);
    expect(page).toContain('drops right after jab');
    for (const secret of [user.email, user.id, analysisId, 'second thoughts'])
        expect(page).not.toContain(secret);
    expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-security-policy': expect.stringMatching(
            /^default-src 'none';script-src 'sha256-(?!.*unsafe)/,
        ),
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex, nofollow',
        'cache-control': 'no-store',
    });
    const frame = await bytesAt(new URL(/<img[^>]*src="([^"]+)"/.exec(page)[1], url));
    expect(frame.toString('base64')).toBe(upload.keyFrames[0].jpegBase64);
});

test('the video is served in ranges and without its metadata', async () => {
    const { url } = await user.shareVideo(analysisId, TAGGED_CLIP);
    const served = await bytesAt(`${url}/video`);
    for (const tag of ['+13.7563+100.5018', 'Phonemaker', 'Secret']) {
        expect([tag, clip.includes(tag), served.includes(tag)]).toEqual([tag, true, false]);
    }
    const part = await fetch(`${url}/video`, { headers: { range: 'bytes=100-199' } });
    expect([
        part.status,
        part.headers.get('content-type'),
        part.headers.get('cache-control'),
    ]).toEqual([206, 'video/mp4', 'no-store']);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(served.subarray(100, 200));
    expect((await fetch(`${url}/video`, { headers: { range: 'bytes=99999999-' } })).status).toBe(
        416,
    );
    expect(await user.files()).toEqual(['0.jpg', 'video.mp4']);
});

test('a hidden finding and its frame are not served', async () => {
    const { url } = await startShare(user, analysisId, null);
    const [{ tSec }] = upload.keyFrames;
    const hidden = upload.report.findings.filter(({ timestamps }) => timestamps[0] === tSec);
    const served = async () => [
        (await textAt(url)).includes(hidden[0].text),
        (await fetch(`${url}/frames/${tSec}`)).ok,
    ];
    expect(await served()).toEqual([true, true]);
    const body = { hiddenFindingIds: hidden.map(({ id }) => id) };
    await user.call('changeAnalysis', { params: { id: analysisId }, body });
    expect(await served()).toEqual([false, false]);
});

test('there is no link without consent', async () => {
    const body = { id: analysisId, analysisId, videoBytes: 10 };
    expect((await user.send('createShare', { body })).status).toBe(400);
});

test('an upload that is cut resumes, and nothing is served until it is whole', async () => {
    const share = await startShare(user, analysisId, clip.length);
    await sendPiece(share, 0, 1000);
    await (await beginPiece(share, 1000)).cut();
    expect(await textAt(share.url)).toContain('Video still uploading');
    expect((await fetch(`${share.url}/video`)).status).toBe(404);

    expect(await startShare(user, analysisId, clip.length)).toEqual({
        ...share,
        receivedBytes: 1000,
    });
    await expect(sendPiece(share, 1001)).rejects.toMatchObject({ code: 'wrong_offset' });
    expect((await sendPiece(share, 0, 1000)).receivedBytes).toBe(1000);
    expect((await sendPiece(share, 600, 2000)).receivedBytes).toBe(2000);
    const { files, db } = backend.services;
    expect(readFileSync(files.pathOf(uploadHandle(await findLink(db, share.id))))).toEqual(
        clip.subarray(0, 2000),
    );
    expect(await user.shareVideo(analysisId, TAGGED_CLIP)).toMatchObject({
        url: share.url,
        video: 'ready',
    });
});

test('revoking during an upload leaves no file', async () => {
    const share = await startShare(user, analysisId, clip.length);
    await sendPiece(share, 0, 1000);
    const piece = await beginPiece(share, 1000);
    await user.call('revokeShare', { params: share });
    expect(await piece.finish()).toBe(410);
    expect(await user.files()).toEqual(['0.jpg']);
});

test('revoking while the metadata is being removed leaves no file', async () => {
    for (const delayMs of [0, 5, 15, 40]) {
        const share = await startShare(user, analysisId, clip.length);
        await sendPiece(share, 0);
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        await user.call('revokeShare', { params: share });
    }
    await pollUntil(
        () => backend.services.db.$client.query('select from graphile_worker.jobs'),
        ({ rowCount }) => rowCount === 0,
    );
    expect(await user.files()).toEqual(['0.jpg']);
});

test('revoked, deleted and unknown links give one and the same 404', async () => {
    const revoked = await user.shareVideo(analysisId, TAGGED_CLIP);
    await user.call('revokeShare', { params: revoked });
    expect(await user.files()).toEqual(['0.jpg']);
    const resend = { body: { id: revoked.id, analysisId, consent: true, videoBytes: 10 } };
    await expect(user.call('createShare', resend)).rejects.toMatchObject({ code: 'deleted' });
    const other = await user.analyse(upload);
    const deleted = await startShare(user, other.id, null);
    await user.call('deleteAnalysis', { params: other });

    const unknown = ['a'.repeat(32), 'a'.repeat(300), '%00', ''].map(
        (token) => `${backend.url}/s/${token}`,
    );
    const responses = await Promise.all(
        [
            revoked.url,
            `${revoked.url}/video`,
            `${revoked.url}/frames/${upload.keyFrames[0].tSec}`,
            deleted.url,
            ...unknown,
        ].map((url) => fetch(url)),
    );
    const answers = await Promise.all(
        responses.map(async (each) => `${each.status} ${await each.text()}`),
    );
    expect([...new Set(answers)]).toEqual([
        expect.stringMatching(/^404 [^]*This link is not available/),
    ]);
});

test('after 30 days the video has expired, job or no job, and the job deletes it', async () => {
    const share = await user.shareVideo(analysisId, TAGGED_CLIP);
    backend.clock.advance({ days: 29.99 });
    await backend.runDailyJob();
    expect((await fetch(`${share.url}/video`)).status).toBe(200);

    backend.clock.advance({ days: 0.01 });
    const page = await textAt(share.url);
    expect(page).toMatch(/Video expired[^]*drops right after jab/);
    expect((await fetch(`${share.url}/video`)).status).toBe(404);

    await backend.runDailyJob();
    expect(await user.files()).toEqual(['0.jpg']);
    expect((await findLink(backend.services.db, share.id)).share.videoFileHandle).toBeNull();
    expect(await textAt(share.url)).toBe(page);
});

test('the daily job sweeps an abandoned upload, and sharing again restarts it', async () => {
    const share = await startShare(user, analysisId, clip.length);
    await sendPiece(share, 0, 1000);
    backend.clock.advance({ days: 6.9 });
    await backend.runDailyJob();
    expect(await user.files()).toEqual(['0.jpg', 'upload']);
    backend.clock.advance({ days: 0.1 });
    await backend.runDailyJob();
    expect(await user.files()).toEqual(['0.jpg']);
    expect(await user.shareVideo(analysisId, TAGGED_CLIP)).toMatchObject({
        url: share.url,
        video: 'ready',
    });
});

test('a file that is no video is never served or kept', async () => {
    const { url, video } = await user.shareVideo(analysisId, __filename);
    expect([video, (await fetch(`${url}/video`)).status, await user.files()]).toEqual([
        'failed',
        404,
        ['0.jpg'],
    ]);
    expect(await textAt(url)).toContain('Video unavailable');
});

test('size and quota are checked before any upload, and revoking frees the room', async () => {
    await expect(startShare(user, analysisId, 4 * GB + 1)).rejects.toMatchObject({ status: 400 });
    const large = await startShare(user, analysisId, 4 * GB);
    expect((await user.call('getAccount', {})).storage).toEqual({
        usedBytes: 4 * GB,
        quotaBytes: 5 * GB,
    });
    const { id } = await user.analyse(upload);
    await expect(startShare(user, id, GB + 1)).rejects.toMatchObject({ code: 'quota_exceeded' });
    await expect(sendPiece(await startShare(user, id, 10), 0, 11)).rejects.toMatchObject({
        code: 'too_large',
    });
    await sendPiece(await startShare(user, id, 10), 0, 5);
    await expect(startShare(user, id, 2 * GB)).rejects.toMatchObject({ code: 'quota_exceeded' });
    expect(await user.files()).toContain('upload');
    await user.call('revokeShare', { params: large });
    expect((await startShare(user, id, 4 * GB)).videoBytes).toBe(4 * GB);
});
