import { randomUUID } from 'node:crypto';

import { notesSchema } from '~/contract/note';
import { startTestBackend } from '~/dev/server/test-backend';
import { AWKWARD_TEXT, makeUpload, newUser } from '~/test/server/fixtures';

let backend, user, upload, analysisId, params;

beforeAll(async () => {
    [backend, upload] = await Promise.all([startTestBackend(), makeUpload()]);
    user = await newUser(backend);
});
beforeEach(async () => {
    [analysisId, params] = [randomUUID(), { id: randomUUID() }];
    await user.call('createAnalysis', { params: { id: analysisId }, body: upload.details });
});
afterAll(() => backend.close());

/** Each write is prepared once, and can then be sent late or more than once. */
const device = () => {
    const deviceId = randomUUID();
    let sequence = 0;
    const stamp = (baseRevision) => ({ analysisId, deviceId, baseRevision, sequence: ++sequence });
    return {
        edit: (baseRevision, text) => {
            const body = { ...stamp(baseRevision), tSec: 83, text };
            return () => user.call('saveNote', { params, body });
        },
        remove: (baseRevision) => {
            const query = stamp(baseRevision);
            return () => user.call('deleteNote', { params, query });
        },
    };
};
const [phone, laptop] = [device(), device()];

/** The texts that stand once these writes have arrived, in this order. */
const textsAfter = async (...writes) => {
    for (const write of writes) await write();
    const { notes } = notesSchema.parse(
        await user.call('listNotes', { params: { id: analysisId } }),
    );
    return notes
        .filter(({ deleted }) => !deleted)
        .map(({ text }) => text)
        .sort();
};

test('a note is kept as typed, however often it is resent', async () => {
    const write = phone.edit(0, `${AWKWARD_TEXT}\n'); drop table notes; --`);
    const [first, again] = await Promise.all([write(), write()]);
    expect(again).toEqual(first);
    expect(await textsAfter()).toEqual([`${AWKWARD_TEXT}\n'); drop table notes; --`]);
});

test('an edit of the latest revision replaces it, from any device', async () => {
    expect(await textsAfter(phone.edit(0, 'a'), laptop.edit(1, 'b'), phone.edit(2, 'c'))).toEqual([
        'c',
    ]);
});

test('a device that missed its replies never conflicts with itself, and stragglers lose', async () => {
    const [a, b, c] = ['a', 'b', 'c'].map((text) => phone.edit(0, text));
    expect(await textsAfter(a, c, b, a)).toEqual(['c']);
});

test('a resend does not undo or double what another device made of it', async () => {
    const first = phone.edit(0, 'a');
    expect(await textsAfter(first, laptop.edit(1, 'b'), first)).toEqual(['b']);
});

test('when both sides edited, both texts are kept, once', async () => {
    await textsAfter(phone.edit(0, 'a'), laptop.edit(1, 'laptop'));
    const late = phone.edit(1, 'phone');
    expect((await late()).notes).toMatchObject([
        { ...params, text: 'laptop' },
        { text: 'phone', tSec: 83 },
    ]);
    expect(await textsAfter(late)).toEqual(['laptop', 'phone']);
    expect(await textsAfter(phone.edit(1, 'phone again'))).toEqual(['laptop', 'phone again']);
    expect(await textsAfter(phone.remove(1))).toEqual(['laptop']);
});

test('the same edit on both sides is one note', async () => {
    expect(await textsAfter(phone.edit(0, 'a'), laptop.edit(1, 'b'), phone.edit(1, 'b'))).toEqual([
        'b',
    ]);
});

test('a delete leaves a tombstone with no text', async () => {
    await textsAfter(phone.edit(0, 'a'), laptop.remove(1));
    const { notes } = await user.call('listNotes', { params: { id: analysisId } });
    expect(notes).toMatchObject([{ ...params, deleted: true, text: '', revision: 2 }]);
});

test('an edit beats a delete that did not know of it, whichever comes first', async () => {
    expect(await textsAfter(phone.edit(0, 'a'), phone.edit(1, 'b'), laptop.remove(1))).toEqual([
        'b',
    ]);
    expect(await textsAfter(laptop.remove(2), phone.edit(2, 'c'))).toEqual(['c']);
});

test('a note that arrives after its own delete stays deleted', async () => {
    const slow = phone.edit(0, 'a');
    expect(await textsAfter(phone.remove(0), slow)).toEqual([]);
});
