import { randomUUID } from 'node:crypto';

import { errorSchema } from '~/contract/errors';
import { routePath, ROUTES } from '~/contract/routes';
import { VIDEO_PIECE_MAX_BYTES } from '~/contract/share';
import { createClient } from '~/dev/server/client';
import { startTestBackend } from '~/dev/server/test-backend';
import { makeUpload, newNote, newUser, startShare } from '~/test/server/fixtures';

const routes = Object.entries(ROUTES);
const privateRoutes = routes.filter(([, route]) => !route.public).map(([name]) => name);
const namesAnId = (route) => route.params || route.body?.shape?.analysisId;

let backend, owner, stranger, requests;

beforeAll(async () => {
    backend = await startTestBackend();
    [owner, stranger] = [await newUser(backend), await newUser(backend)];
    const upload = await makeUpload();
    const { id } = await owner.analyse(upload);
    const note = newNote(id, 'Mine');
    await owner.call('saveNote', note);
    const share = { params: { id: (await startShare(owner, id, 10)).id } };
    const [params, revision] = [{ id }, 2];
    // A well-formed request for each route that names a record.
    requests = {
        createAnalysis: { params, body: upload.details },
        changeAnalysis: { params, body: { opponentName: 'Changed' } },
        getAnalysis: { params },
        sendMeasurements: { params, body: { revision, batch: 0, measurements: [] } },
        sendKeyFrame: { params, body: { revision, index: 0, ...upload.keyFrames[0] } },
        getKeyFrames: { params },
        generate: {
            params,
            body: { revision, bout: upload.bout, batchCount: 0, keyFrameCount: 0 },
        },
        listNotes: { params },
        saveNote: { ...note, body: { ...note.body, text: 'Changed', sequence: 2 } },
        deleteNote: { params: note.params, query: { ...note.body, sequence: 3 } },
        createShare: { body: { id: randomUUID(), analysisId: id, consent: true, videoBytes: 10 } },
        getShare: share,
        sendVideoPiece: { ...share, query: { offset: 0 }, body: Buffer.alloc(4) },
        revokeShare: share,
        deleteAnalysis: { params },
    };
});
afterAll(() => backend.close());

const refusalOf = async (response) => ({
    status: response.status,
    ...errorSchema.parse(await response.json()),
});

const sendRaw = (name, body, type = 'application/json') =>
    fetch(`${backend.url}${routePath(ROUTES[name], requests[name]?.params)}?offset=0`, {
        method: ROUTES[name].method,
        headers: { authorization: `Bearer ${owner.token}`, 'content-type': type },
        body,
    });

test('only asking for a code and verifying it are public', () => {
    expect(Object.keys(ROUTES).filter((name) => !privateRoutes.includes(name))).toEqual([
        'requestCode',
        'verifyCode',
    ]);
});

test.each(privateRoutes)('%s gives 401 without a valid token', async (name) => {
    for (const token of [undefined, 'not-a-token']) {
        const response = await createClient(backend.url, token).send(name, requests[name]);
        expect(await refusalOf(response)).toMatchObject({ status: 401, code: 'signed_out' });
    }
});

test.each(routes.filter(([, route]) => namesAnId(route)))(
    '%s gives 404 for another user’s ids, and changes nothing',
    async (name) => {
        const before = await owner.call('getAnalysis', requests.getAnalysis);
        const response = await stranger.send(name, requests[name]);
        expect(await refusalOf(response)).toMatchObject({ status: 404, code: 'not_found' });
        expect(await owner.call('getAnalysis', requests.getAnalysis)).toEqual(before);
    },
);

test('another user’s note or link cannot be claimed under an analysis of one’s own', async () => {
    const { id: analysisId } = await stranger.analyse(await makeUpload());
    const { saveNote, getShare, createShare } = requests;
    const note = { ...saveNote, body: { ...saveNote.body, analysisId } };
    const share = { body: { ...createShare.body, ...getShare.params, analysisId } };
    expect((await stranger.send('saveNote', note)).status).toBe(404);
    expect((await stranger.send('createShare', share)).status).toBe(404);
    expect((await stranger.call('listAnalyses', {})).analyses.map(({ id }) => id)).toEqual([
        analysisId,
    ]);
});

describe.each(routes.filter(([, route]) => route.body))('%s', (name, route) => {
    test('refuses malformed bodies with a reason', async () => {
        for (const body of ['', '{"a":', 'null', '[]', '"text"', '{"__proto__":{"a":1}}']) {
            expect(await refusalOf(await sendRaw(name, body))).toMatchObject({ status: 400 });
        }
        expect(await refusalOf(await sendRaw(name, '<a/>', 'text/xml'))).toMatchObject({
            status: 415,
        });
    });

    test('refuses an oversized body', async () => {
        const response = route.binary
            ? await sendRaw(
                  name,
                  Buffer.alloc(VIDEO_PIECE_MAX_BYTES + 1),
                  'application/octet-stream',
              )
            : await sendRaw(name, JSON.stringify({ filler: 'x'.repeat(1024 ** 2) }));
        expect(await refusalOf(response)).toMatchObject({ status: 413, code: 'too_large' });
    });
});

test('a field that breaks a rule is named, or explained in the form’s own words', async () => {
    const { params, body } = requests.saveNote;
    await expect(owner.call('saveNote', { params, body: { ...body, tSec: -1 } })).rejects.toThrow(
        /tSec/,
    );
    await expect(
        owner.call('saveNote', { params, body: { ...body, text: 'x'.repeat(501) } }),
    ).rejects.toThrow('Use 500 characters or fewer.');
    await expect(owner.call('getAnalysis', { params: { id: '1' } })).rejects.toMatchObject({
        status: 400,
    });
});

test('no odd value in any field gives a 500, and the owner may use every route', async () => {
    const odd = [null, 2 ** 53 - 1, 0.5, 'a\u0000\ud800', '0000-01-01', '0000-01-01T00:00:00Z'];
    for (const [name, request] of Object.entries(requests)) {
        for (const field of Object.keys(ROUTES[name].body?.shape ?? {})) {
            for (const value of odd) {
                const { status } = await owner.send(name, {
                    ...request,
                    body: { ...request.body, [field]: value },
                });
                expect([name, field, value, status < 500]).toEqual([name, field, value, true]);
            }
        }
        expect([name, (await owner.send(name, request)).status]).toEqual([
            name,
            ROUTES[name].status ?? 200,
        ]);
    }
});
