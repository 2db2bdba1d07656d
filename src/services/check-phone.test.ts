import { createPhoneCheck } from './check-phone';

const checkWith = async (faults = {}) => {
    let nowMs = 0;
    const remove = jest.fn();
    const importSample = async () => ({ name: 'sample', facts: { durationSec: 75 } });
    const analyser = {
        stills: async (_name, times) => times.map((tSec) => ({ jpegBase64: `frame ${tSec}` })),
        pickFrame: async () => ({ people: [{ tSec: 1 }, { tSec: 1 }] }),
        analyse: async (_name, { setup: { stretch } }) =>
            (nowMs += (stretch.endSec - stretch.startSec) * 500),
        ...faults,
    };
    const updates = [];
    const check = createPhoneCheck({ importSample, remove }, analyser, () => nowMs);
    await check((update) => updates.push(update), new AbortController().signal);
    expect(remove).toHaveBeenCalledWith('sample');
    return updates.filter(({ state }) => state !== 'running');
};

test('passes each step and gives the speed', async () => {
    const updates = await checkWith();
    expect(updates.map(({ state }) => state)).toEqual(Array(4).fill('passed'));
    expect(updates.at(-1)).toMatchObject({ step: 'speed', videoSecPerSec: 2 });
});

test.each([
    ['frames', { stills: async () => Array(2).fill({ jpegBase64: 'black' }) }, 'same picture'],
    ['models', { pickFrame: async () => ({ people: [] }) }, 'found 0'],
    ['speed', { analyse: () => Promise.reject(new Error('Out of memory')) }, 'Out of memory'],
])('stops at a fault in %s and says what it was', async (step, faults, reason) => {
    expect((await checkWith(faults)).at(-1)).toEqual({
        step,
        state: 'failed',
        reason: expect.stringContaining(reason),
    });
});
