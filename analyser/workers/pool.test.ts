import { range } from 'd3-array';

import { createPool } from './pool';

const setUp = (size = 2) => {
    const lanes = [];
    const pool = createPool(size, async () => {
        const id = lanes.length;
        const lane = {
            run: ({ input }) =>
                new Promise((resolve, reject) => {
                    lane.close.mockImplementation(() => reject(new Error('stopped')));
                    if (input !== 'endless') setTimeout(resolve, 10, id);
                }),
            close: jest.fn(),
        };
        lanes.push(lane);
        return lane;
    });
    const lanesFor = async (...starts) => {
        const runs = starts.map((startSec) => pool.run({}, { startSec, endSec: startSec + 4 }));
        await jest.advanceTimersByTimeAsync(100);
        return Promise.all(runs);
    };
    return { pool, lanes, lanesFor };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gives a chunk to the worker whose decoder stopped just before it', async () => {
    const { lanesFor } = setUp();
    expect(await lanesFor(0, 60)).toEqual([0, 1]);
    expect(await lanesFor(64, 4)).toEqual([1, 0]);
});

it('opens no more workers than its size, and ends idle ones', async () => {
    const { lanes, lanesFor } = setUp();
    await lanesFor(0, 4, 8, 12, 16);
    await jest.runAllTimersAsync();
    expect(lanes.map(({ close }) => close.mock.calls.length)).toEqual([1, 1]);
});

it.each([
    [2, 2],
    [4, 8],
])('in a pool of %d, uses %d workers in all for twelve rounds', async (size, expected) => {
    const { lanes, lanesFor } = setUp(size);
    for (const round of range(12)) await lanesFor(...range(size).map((at) => 100 * at + 4 * round));
    expect(lanes).toHaveLength(expected);
    expect(lanes.filter(({ close }) => close.mock.calls.length === 0)).toEqual(lanes.slice(-size));
});

it('ends the worker of a stopped task at once, and carries on with a new one', async () => {
    const { pool, lanesFor } = setUp();
    const stopper = new AbortController();
    const running = pool.run({ input: 'endless', signal: stopper.signal });
    await jest.advanceTimersByTimeAsync(1);
    stopper.abort();
    await expect(running).rejects.toThrow('stopped');
    expect(await lanesFor(0)).toEqual([1]);
});
