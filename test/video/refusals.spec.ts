import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { range } from 'd3-array';

import { clipBytes, test } from './probe-fixture';

const firstPart = (bytes, share) => bytes.subarray(0, Math.floor(bytes.length * share));

const REFUSED = [
    ['a clip under 20 s', clipBytes('19.9-s.mp4'), 'too_short', /19\.9 s.*20 seconds/],
    ['a video over 3 h', clipBytes('over-three-hours.mp4'), 'too_long', /3:00:01.*3 hours/],
    ['text', readFileSync(__filename), 'not_a_video', /not a video/],
    ['sound with no picture', clipBytes('sound-only.mp4'), 'not_a_video', /not a video/],
    ['an empty file', Buffer.alloc(0), 'damaged', /not saved completely/],
    ['a recording with no index', firstPart(clipBytes('clean.mp4'), 0.3), 'damaged', /damaged/],
];

for (const [what, bytes, code, message] of REFUSED) {
    test(`refuses ${what}`, async ({ probe }) => {
        expect(await probe('inspect', bytes, false)).toEqual({
            code,
            message: expect.stringMatching(message),
        });
    });
}

test('names a codec that it cannot decode, and says what to do', async ({ probe }) => {
    expect(await probe('inspect', clipBytes('prores.mov'), true)).toEqual({
        code: 'cannot_decode',
        message: expect.stringMatching(/ProRes.*H\.264 MP4/i),
    });
});

test('accepts exactly 20 s, and tells the same file from another', async ({ probe }) => {
    const facts = await probe('inspect', clipBytes('20-s.mp4'), false);
    expect(facts).toMatchObject({ durationSec: 20, framesPerSec: 10 });

    const fingerprintOf = async (bytes) => (await probe('inspect', bytes, false)).fingerprint;
    const sameSize = clipBytes('20-s.mp4');
    sameSize[sameSize.length - 1] ^= 1;
    expect(await fingerprintOf(clipBytes('20-s.mp4'))).toBe(facts.fingerprint);
    expect(await fingerprintOf(sameSize)).not.toBe(facts.fingerprint);
});

const blankFrom = (bytes, share) => bytes.fill(0, Math.floor(bytes.length * share));

const DAMAGED = [
    ['an MP4 that is cut short', firstPart(clipBytes('20-s.mp4'), 0.7)],
    ['an MKV that is cut short', firstPart(clipBytes('20-s.mkv'), 0.6)],
    ['an MP4 whose download stopped at zeros', blankFrom(clipBytes('20-s.mp4'), 0.7)],
];

for (const [what, bytes] of DAMAGED) {
    test(`${what} gives its good frames, then says where it broke`, async ({ probe }) => {
        expect(await probe('inspect', bytes, false)).toMatchObject({ durationSec: 20 });
        const { frames, brokeAtSec } = await probe('decode', bytes, [range(0, 20, 0.5)]);
        expect(brokeAtSec).toBeGreaterThan(8);
        expect(brokeAtSec).toBeLessThan(14);
        expect(frames.map(({ number }) => number)).toEqual(range(0, brokeAtSec * 10 - 0.5, 5));
    });
}
