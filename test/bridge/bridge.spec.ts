import { cp, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { max, sum } from 'd3-array';

import { memoryTrack } from '~/analyser/protocol/memory-track';
import { MAX_RANGE_BYTES } from '~/analyser/protocol/messages';
import { VIDEO_LIMITS } from '~/contract/limits';
import { readPiece } from '~/engine/track/keep';
import { folderTrack } from '~/scripts/lib/folder-track';

import { MUAY_THAI_CLIP } from '../bouts/clips/muay-thai';
import { POSE_PIECE, trackFolderOf } from '../pose/run-tracks';
import { expect, test as scripted } from '../scripted/fixture';
import { DECODER_FAULTS, inPageAndWorkers } from '../video/faults';
import { clipPath } from '../video/forms';
import { openChromiumPhone } from './chromium-phone';
import { numbersIn } from './numbers-in';
import { writePaddedVideo } from './padded-video';
import { openWebBuild } from './web-build';

const test = scripted.extend({
    fileAccess: [true, { option: true }],
    phone: async ({ fileAccess }, provide) => {
        const phone = await openChromiumPhone({ fileAccess });
        await provide(phone);
        await phone.close();
    },
});

/** One piece in this many is made again. `npm run test:webkit` makes them all. */
const REMADE_EVERY = 3;
const PIECES_BEFORE_CRASH = 4;

const crashPage = async (context) => {
    const session = await context.newCDPSession(context.pages()[0]);
    session.send('Page.crash').catch(() => {});
};

test.describe(() => {
    test.use({ fileAccess: false });

    test('over strings alone, and through a crash, a bout gives the findings that a Blob gives', async ({
        phone,
        analyse,
    }) => {
        const expected = await analyse(MUAY_THAI_CLIP);

        const fromBlob = folderTrack(trackFolderOf(MUAY_THAI_CLIP));
        const kept = memoryTrack();
        const [asked, remade] = [[], []];
        let crashes = 0;
        phone.context.on('page', (tab) => tab.on('crash', () => crashes++));
        const read = (piece) => {
            if (POSE_PIECE.test(piece) && !asked.includes(piece)) asked.push(piece);
            return (asked.indexOf(piece) % REMADE_EVERY > 0 ? fromBlob : kept).read(piece);
        };
        const write = async (piece, bytes) => {
            await kept.write(piece, bytes);
            if (POSE_PIECE.test(piece) && remade.push(piece) === PIECES_BEFORE_CRASH)
                await crashPage(phone.context);
        };
        const progress = [];
        const { report } = await phone.host.analyse(MUAY_THAI_CLIP.path, {
            setup: expected.setup,
            track: { read, write },
            signal: new AbortController().signal,
            onProgress: ({ done }) => progress.push(done),
        });

        expect(crashes).toBe(1);
        expect(remade.length).toBeGreaterThan(PIECES_BEFORE_CRASH);
        expect(remade).toEqual([...new Set(remade)]);
        for (const piece of remade)
            expect(await readPiece(kept, piece), piece).toEqual(await readPiece(fromBlob, piece));
        expect(max(progress)).toBeGreaterThan(0.9);
        expect(report.findings.flatMap(({ timestamps }) => timestamps).length).toBeGreaterThan(10);
        expect(report.findings).toEqual(expected.findings);
    });
});

test('workers have a decoder of their own, on a phone and in the web build', async ({
    phone,
    browser,
}) => {
    expect((await phone.host.pickFrame(MUAY_THAI_CLIP.path, 1)).people).toHaveLength(2);
    expect(await phone.context.pages()[0].locator('video').count()).toBe(0);

    const web = await openWebBuild(browser, MUAY_THAI_CLIP.path);
    expect((await web.evaluate('host.pickFrame("clip", 1)')).people).toHaveLength(2);
    expect(await web.frameLocator('iframe').locator('video').count()).toBe(0);
    await web.close();
});

test('workers get their frames from the video element when there is no decoder', async ({
    phone,
}) => {
    await phone.context.addInitScript(inPageAndWorkers(DECODER_FAULTS['is missing']));
    expect((await phone.host.pickFrame(MUAY_THAI_CLIP.path, 1)).people).toHaveLength(2);
    await expect(phone.context.pages()[0].locator('video')).toHaveCount(1);

    const { still } = await phone.host.pickFrame(clipPath('rotated-90.mp4'), 0.9);
    expect(await numbersIn([still])).toEqual([27]);
});

test('a file that breaks part-way is surveyed and analysed up to the damage', async ({ phone }) => {
    const video = test.info().outputPath('cut-short.mp4');
    const whole = await readFile(clipPath('20-s.mp4'));
    await writeFile(video, whole.subarray(0, Math.round(whole.length * 0.4)));

    const { bestSec } = await phone.host.survey(video, 'boxing');
    const { report } = await phone.host.analyse(video, {
        setup: {
            discipline: 'boxing',
            stretch: { startSec: 0, endSec: 20 },
            rounds: null,
            pick: { tSec: bestSec, box: [0, 0, 1, 1], look: [] },
            mirrored: false,
            corrections: [],
        },
        track: memoryTrack(),
        signal: new AbortController().signal,
        onProgress: () => {},
    });
    expect(report.brokeAtSec).toBeGreaterThan(Math.max(2, bestSec));
    expect(report.brokeAtSec).toBeLessThan(6);
    expect(report.stretch.endSec).toBeCloseTo(report.brokeAtSec, 0);
});

for (const reader of ['page', 'host']) {
    test.describe(() => {
        test.use({ fileAccess: reader === 'page' });

        test(`the ${reader} reads a 4 GB file in a few ranges, and one byte more is refused unread`, async ({
            phone,
        }) => {
            const video = test.info().outputPath('large.mp4');
            await writePaddedVideo(clipPath('20-s.mp4'), video, VIDEO_LIMITS.maxBytes);
            expect(await phone.host.inspect(video)).toMatchObject({ durationSec: 20 });
            expect(await numbersIn(await phone.host.stills(video, [19, 3, 19], 128))).toEqual([
                190, 30, 190,
            ]);
            expect(max(phone.ranges[reader])).toBeLessThanOrEqual(MAX_RANGE_BYTES);
            expect(sum(phone.ranges[reader].splice(0))).toBeLessThan(8 * MAX_RANGE_BYTES);

            await truncate(video, VIDEO_LIMITS.maxBytes + 1);
            await expect(phone.host.inspect(video)).rejects.toMatchObject({
                code: 'too_large',
                message: expect.stringMatching(/4\.1 GB.*4 GB/),
            });
            expect(phone.ranges).toEqual({ page: [], host: [] });
            await truncate(video);
        });
    });
}

test('the page reads kept poses from their folder, without asking the host', async ({
    phone,
    analyse,
}) => {
    const expected = await analyse(MUAY_THAI_CLIP);
    const [source, folder] = [trackFolderOf(MUAY_THAI_CLIP), test.info().outputPath('poses #1')];
    const filter = (file) => file === source || POSE_PIECE.test(path.basename(file));
    await cp(source, folder, { recursive: true, filter });

    const [track, asked] = [folderTrack(folder), []];
    const { report } = await phone.host.analyse(MUAY_THAI_CLIP.path, {
        setup: expected.setup,
        track: { ...track, read: (piece) => asked.push(piece) && track.read(piece) },
        signal: new AbortController().signal,
        onProgress: () => {},
    });
    expect(asked.filter((piece) => POSE_PIECE.test(piece))).toEqual([]);
    expect(report.findings).toEqual(expected.findings);
});

test('the page says when WebAssembly is turned off', async ({ phone }) => {
    await phone.context.addInitScript('delete globalThis.WebAssembly');
    await expect(phone.host.inspect(clipPath('20-s.mp4'))).rejects.toThrow(/Lockdown Mode/);
});
