import { ApiError } from '@/api/error';
import { systemClock } from '@/services/clock';

import { createRunner } from './runner';

/** Fails with each of these in turn, then succeeds. `runs` has the second of each try. */
const runnerFailingWith = (...errors) => {
    const life = new AbortController();
    const began = Date.now();
    const runs = [];
    const faults = [];
    const context = { clock: systemClock, signal: life.signal, onError: (e) => faults.push(e) };
    const runner = createRunner(context, async () => {
        runs.push((Date.now() - began) / 1000);
        if (errors.length > 0) throw errors.shift();
    });
    return { ...runner, runs, faults, life };
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('with no reply it waits twice as long each time, up to 30 s, and ends by itself', async () => {
    const { wake, waiting, runs } = runnerFailingWith(...Array(7).fill(new ApiError()));
    await wake();
    expect(waiting.getState()).toBe(true);

    await jest.runAllTimersAsync();
    [1, 2, 4, 8, 16, 30, 30].forEach((longest, index) => {
        expect(runs[index + 1] - runs[index]).toBeLessThanOrEqual(longest);
        expect(runs[index + 1] - runs[index]).toBeGreaterThan(longest * 0.7);
    });
    expect(waiting.getState()).toBe(false);
});

test('a wake cuts the backoff short', async () => {
    const { wake, runs } = runnerFailingWith(new ApiError({ status: 503, body: '' }));
    await wake();
    await wake();
    await jest.runAllTimersAsync();
    expect(runs).toEqual([0, 0]);
});

test.each(['90', 'Fri, 01 Jan 2027 00:01:30 GMT'])(
    'no wake cuts Retry-After: %s short',
    async (retryAfter) => {
        const { wake, runs } = runnerFailingWith(
            new ApiError({ status: 429, body: '', retryAfter }),
        );
        await wake();
        await wake();
        await jest.runAllTimersAsync();
        expect(runs).toEqual([0, 90]);
    },
);

test('a fault of our own is reported, and is not called a lost connection', async () => {
    const bug = new TypeError('bug');
    const { wake, waiting, faults } = runnerFailingWith(bug);
    await wake();
    expect([faults, waiting.getState()]).toEqual([[bug], false]);
});

test('nothing runs after sign-out', async () => {
    const { wake, runs, life } = runnerFailingWith(new ApiError());
    await wake();
    life.abort();
    await wake();
    await jest.runAllTimersAsync();
    expect(runs).toEqual([0]);
});
