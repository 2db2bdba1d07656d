import { readFileSync } from 'node:fs';

import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { SETUP } from '~/test/device/scripted-analyser';
import { setUpDevices } from '~/test/device/suite';

const newDevice = setUpDevices();

const analysedOnAPhone = async (video) => {
    const phone = await newDevice();
    const id = await phone.start(video);
    await phone.act(({ notes }) => notes.add(id, 5, 'first thought'));
    await phone.untilStatus(id, 'ready');
    await phone.sync();
    return { phone, id };
};

describe('a second device', () => {
    const twoDevices = async () => {
        const { phone, id } = await analysedOnAPhone();
        const tablet = await newDevice({ email: phone.settings.email });
        const syncBoth = async () => {
            for (const app of [tablet, phone, tablet]) {
                app.settings.faults = () => undefined;
                await app.sync();
            }
        };
        return {
            id,
            phone,
            tablet,
            syncBoth,
            here: await phone.open(),
            there: await tablet.open(),
        };
    };
    const texts = ({ notes }) =>
        notes
            .all()
            .map(({ text }) => text)
            .sort();

    test('gets the report, frames and notes, and reads them offline', async () => {
        const { id, tablet, here, there } = await twoDevices();
        tablet.settings.faults = () => 'timeout';
        expect(await there.loadReport(id)).toEqual(await here.loadReport(id));
        expect(there.analyses.get(id)).toMatchObject({ status: 'ready', localVideo: null });
        expect(texts(there)).toEqual(['first thought']);
    });

    test('follows a correction, a new name and a hidden finding', async () => {
        const { id, phone, here, there, syncBoth } = await twoDevices();
        there.analyses.setDetails(id, { opponentName: 'Blue', fightDate: null });
        there.analyses.setHidden(id, 'stance.main', true);
        here.analyses.analyse(id, { ...SETUP, stretch: { startSec: 10, endSec: 70 } });
        await phone.untilStatus(id, 'ready');
        await syncBoth();
        expect((await there.loadReport(id)).report.stretch.startSec).toBe(10);
        expect(here.analyses.get(id)).toMatchObject({
            opponentName: 'Blue',
            hiddenFindingIds: ['stance.main'],
        });
    });

    test.each([
        ['edit', 'edit', ['here', 'there']],
        ['edit', 'remove', ['here']],
        ['remove', 'edit', ['there']],
        ['remove', 'remove', []],
    ])('a note’s %s offline and %s elsewhere leave %j on both', async (mine, theirs, left) => {
        const { phone, here, there, syncBoth } = await twoDevices();
        const [{ id }] = here.notes.all();
        phone.settings.faults = () => 'timeout';
        here.notes[mine](id, 'here');
        there.notes[theirs](id, 'there');
        await syncBoth();
        expect([texts(here), texts(there)]).toEqual([left, left]);
    });

    test('gets a note and a hidden finding that a firewall refused at first', async () => {
        const { id, phone, here, there, syncBoth } = await twoDevices();
        phone.settings.faults = () => 403;
        here.notes.add(id, 9, '<b>hook</b>');
        here.analyses.setHidden(id, 'stance.main', true);
        await here.send();
        await syncBoth();
        expect(texts(there)).toContain('<b>hook</b>');
        expect(there.analyses.get(id).hiddenFindingIds).toEqual(['stance.main']);
    });

    test('deletes for both, and frees the first one’s room', async () => {
        const { id, phone, here, there, syncBoth } = await twoDevices();
        there.analyses.remove(id);
        await syncBoth();
        expect([here.analyses.all(), here.notes.all()]).toEqual([[], []]);
        expect([...phone.disk.keys()].filter((path) => /^(videos|analyses)/.test(path))).toEqual(
            [],
        );
    });
});

describe('a link’s video', () => {
    /** The sample with 4 MB of padding in a `free` box, so that it takes three pieces. */
    const paddedVideo = () => {
        const padding = Buffer.alloc(4 * 1024 ** 2);
        padding.writeUInt32BE(padding.length);
        padding.write('free', 4);
        return Buffer.concat([readFileSync(SAMPLE_CLIP.path), padding]);
    };

    /** Calls `after` with the offset in MB of each piece that has reached the server. */
    const watchPieces = (app, after) => {
        const videos = app.videos();
        const { uploadPiece } = videos;
        videos.uploadPiece = async (name, piece) => {
            const reply = await uploadPiece(name, piece);
            await after(piece.startByte / 1024 ** 2);
            return reply;
        };
    };

    test('resumes after a lost reply and after a kill', async () => {
        const { phone, id } = await analysedOnAPhone(paddedVideo());
        const offsets = [];
        watchPieces(phone, (offset) => {
            if (offsets.push(offset) === 1) throw new Error('The reply was lost.');
            if (offset === 2) phone.kill();
        });
        await (await phone.open()).shares.create(id);

        await phone.until(({ analyses }) => analyses.get(id).share.video === 'ready');
        expect(offsets).toEqual([0, 0, 2]);
    });

    test('stops when the link is revoked', async () => {
        const { phone, id } = await analysedOnAPhone(paddedVideo());
        const { shares, analyses } = await phone.open();
        const offsets = [];
        watchPieces(phone, (offset) => offsets.push(offset) && shares.revoke(id));
        const url = await shares.create(id);

        await shares.wake();
        expect([offsets, analyses.get(id).share]).toEqual([[0], null]);
        expect((await fetch(url)).status).toBe(404);
    });
});
