import { refuse } from '../protocol/refusal';
import { chooseDecoder } from './choose-decoder';

/** What comes out for eight frames, with a key frame at every other one. */
const outputs = async (fast, fallback = () => 'slow') => {
    const decode = chooseDecoder({
        fast: async ({ atSec }) => fast(atSec),
        fallback: async ({ atSec }) => fallback(atSec),
        isBlack: (frame) => frame === 'black',
    });
    const frames = [];
    for (let atSec = 0; atSec < 8; atSec++)
        frames.push(await decode({ atSec, keySec: atSec - (atSec % 2) }));
    return frames.join(' ');
};
const failingAt = (times) => (atSec) =>
    times.includes(atSec) ? Promise.reject(new Error()) : 'fast';

test('returns to the fast decoder at the key frame after a failure', async () => {
    expect(await outputs(failingAt([0, 4]))).toBe('slow slow fast fast slow slow fast fast');
});

test('gives up on a decoder that fails from two key frames running', async () => {
    expect(await outputs(failingAt([1, 2]))).toBe('fast slow slow slow slow slow slow slow');
});

test('keeps the fast decoder for a video that really starts black', async () => {
    const fadingIn = (name) => (atSec) => (atSec < 3 ? 'black' : name);
    expect(await outputs(fadingIn('fast'), fadingIn('slow'))).toBe(
        'black black black fast fast fast fast fast',
    );
});

test('does not take a missing file for a fault of the decoder', async () => {
    await expect(outputs(() => Promise.reject(refuse.missing()))).rejects.toThrow('not found');
});
