import { expect } from '@playwright/test';

import { DECODER_FAULTS } from './faults';
import { clipBytes, test } from './probe-fixture';

const TIMES = [0, 0.11, 0.5, 0.9, 1.5];
const FRAMES = [0, 3, 15, 27, 45].map((number) => ({ number, tSec: expect.closeTo(number / 30) }));

for (const [fault, script] of Object.entries(DECODER_FAULTS)) {
    test(`a video element takes over when the decoder ${fault}`, async ({ probe, tab }) => {
        await tab.evaluate(`${script}; true`);
        for (const file of ['rotated-90.mp4', 'late-start.mp4', 'non-square.mp4']) {
            expect((await probe('decode', clipBytes(file), [TIMES])).frames).toEqual(FRAMES);
        }
    });
}

test('a video element takes over when the decoder stalls', async ({ probe, tab }) => {
    await tab.evaluate(() => {
        VideoDecoder.prototype.decode = () => {};
        VideoDecoder.prototype.flush = () => new Promise(() => {});
        // Only the waits for the decoder are cut short. The element keeps its full time.
        const wait = setTimeout;
        window.setTimeout = (work, ms) => wait(work, document.querySelector('video') ? ms : 20);
    });
    const { frames } = await probe('decode', clipBytes('one-key-frame.mp4'), [[0, 1, 2]]);
    expect(frames.map(({ number }) => number)).toEqual([0, 10, 20]);
});
