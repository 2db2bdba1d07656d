import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

import { FORMS } from '~/test/video/forms';

import { remux } from './remux';

let folder;
beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'tapework-'));
});
afterAll(() => rm(folder, { recursive: true }));

const describeVideo = async (file) => {
    const input = new Input({
        source: new BufferSource(await readFile(file)),
        formats: ALL_FORMATS,
    });
    const track = await input.getPrimaryVideoTrack();
    const times = [];
    for await (const { timestamp } of new EncodedPacketSink(track).packets()) times.push(timestamp);
    return {
        looks: [
            await track.getDisplayWidth(),
            await track.getDisplayHeight(),
            await track.getRotation(),
        ],
        sound: (await input.getAudioTracks()).length,
        firstFrameSec: Math.max(0, await track.getFirstTimestamp()),
        times: times.filter((tSec) => tSec >= 0).sort((a, b) => a - b),
    };
};

test.each(FORMS.map(({ file }) => file))(
    '%s keeps its shape and sound, and its times count from zero',
    async (file) => {
        const upload = path.join(folder, 'upload');
        await copyFile(path.join(__dirname, '../../test/video/clips', file), upload);
        const { times, firstFrameSec, ...rest } = await describeVideo(upload);
        expect(await describeVideo(path.join(folder, await remux(upload)))).toEqual({
            ...rest,
            firstFrameSec: 0,
            times: times.map((tSec) => expect.closeTo(tSec - firstFrameSec, 2)),
        });
    },
);
