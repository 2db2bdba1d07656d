import { expect } from '@playwright/test';
import { range } from 'd3-array';

import { FORMS, scatteredFrames, shownFrames } from './forms';
import { clipBytes, test } from './probe-fixture';

const numbersOf = (frames) => frames.map(({ number }) => number);
const timesOf = (frames) => frames.map(({ tSec }) => Number(tSec.toFixed(3)));

for (const form of FORMS) {
    test(`${form.file} decodes upright and on time, and a player shows the same frames`, async ({
        probe,
    }) => {
        const bytes = clipBytes(form.file);
        const shown = shownFrames(form);

        const facts = await probe('inspect', bytes, true);
        expect([facts.width, facts.height]).toEqual(form.size);
        expect(facts.durationSec - shown.at(-1).tSec).toBeGreaterThan(-0.002);
        expect(facts.durationSec - shown.at(-1).tSec).toBeLessThan(0.11);

        const { frames } = await probe('decode', bytes, [timesOf(shown)]);
        expect(frames).toEqual(
            shown.map(({ number, tSec }) => ({ number, tSec: expect.closeTo(tSec, 2.6) })),
        );

        const jumps = scatteredFrames(form);
        const loops = timesOf(jumps).map((tSec) => [tSec]);
        expect(numbersOf((await probe('decode', bytes, loops)).frames)).toEqual(numbersOf(jumps));
        expect(await probe('play', bytes, timesOf(jumps))).toEqual(numbersOf(jumps));
    });
}

test('gives the frame that is showing, once, with its own time', async ({ probe }) => {
    const { frames } = await probe('decode', clipBytes('20-s.mp4'), [[-1, 0.05, 0.11, 0.19, 99]]);
    expect(numbersOf(frames)).toEqual([0, 1, 199]);
    expect(timesOf(frames)).toEqual([0, 0.1, 19.9]);
});

test('starts on frames that lean on the key frames both before and after them', async ({
    probe,
}) => {
    const numbers = [35, 24, 23, 12, 11];
    const loops = numbers.map((number) => [number / 30]);
    expect(numbersOf((await probe('decode', clipBytes('open-gop.mp4'), loops)).frames)).toEqual(
        numbers,
    );
});

const countDecodes = () => {
    const { decode } = VideoDecoder.prototype;
    window.decodes = 0;
    VideoDecoder.prototype.decode = function (chunk) {
        window.decodes++;
        decode.call(this, chunk);
    };
};

test('decodes no frame twice over chunks that share one key frame', async ({ probe, tab }) => {
    await tab.evaluate(countDecodes);
    const chunks = range(0, 24, 4).map((start) => range(start, start + 5));
    const { frames } = await probe('decode', clipBytes('one-key-frame.mp4'), chunks);
    expect(frames).toHaveLength(30);
    expect(await tab.evaluate('decodes')).toBe(240);
});

test('jumps over a long gap instead of decoding through it', async ({ probe, tab }) => {
    await tab.evaluate(countDecodes);
    const { frames } = await probe('decode', clipBytes('20-s.mp4'), [[0, 19]]);
    expect(numbersOf(frames)).toEqual([0, 190]);
    expect(await tab.evaluate('decodes')).toBeLessThan(60);
});
