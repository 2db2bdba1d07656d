import { createBirpc } from 'birpc';

import { stringChannel } from './channel';
import { createAnalyserHost } from './host';
import { memoryTrack } from './memory-track';
import { BEAT_MS, IDLE_BEATS, SILENT_BEATS } from './page-session';
import { Refusal, refuse } from './refusal';

const forever = () => new Promise(() => {});
const beats = (count) => jest.advanceTimersByTimeAsync(count * BEAT_MS);

/** A host whose pages answer with `callsOf(page, pageNumber)`. */
const hostWith = (callsOf) => {
    const pages = [];
    const host = createAnalyserHost(async ({ receive, died }) => {
        let deliver;
        const page = { died, frozen: false, closed: false };
        const calls = { ping: () => {}, ...callsOf(page, pages.push(page)) };
        page.host = createBirpc(
            calls,
            stringChannel(receive, (listener) => void (deliver = listener)),
        );
        page.host.ready.asEvent();
        return {
            send: (text) => page.frozen || deliver(text),
            offer: async (name) => ({ name, sizeBytes: 1, url: null }),
            close: () => (page.closed = true),
        };
    });
    return { host, pages };
};

const jobWith = (signal = new AbortController().signal) => ({
    setup: {},
    track: memoryTrack(),
    signal,
    onProgress: () => {},
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a refusal crosses with its code and message, and is not tried again', async () => {
    const { host, pages } = hostWith(() => ({ inspect: () => Promise.reject(refuse.tooShort(3)) }));
    const error = await host.inspect('a').catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error).toMatchObject({ code: 'too_short', message: refuse.tooShort(3).message });
    expect(pages).toHaveLength(1);
});

test('an analysis outlasts any number of deaths while each page gets further', async () => {
    const { host } = hostWith((page, number) => ({
        analyse: async (_video, jobId) => {
            if (number === 8) return page.host.readTrack(jobId, 'chunk-1');
            await page.host.writeTrack(jobId, `chunk-${number}`, 'AP8=');
            page.died();
        },
    }));
    const job = jobWith();
    expect(await host.analyse('a', job)).toBe('AP8=');
    expect([...(await job.track.read('chunk-7'))]).toEqual([0, 255]);
});

test('gives up on pages that keep dying at the same place', async () => {
    const { host, pages } = hostWith((page) => ({
        analyse: (_video, jobId) => page.host.writeTrack(jobId, 'same', '').then(page.died),
    }));
    await expect(host.analyse('a', jobWith())).rejects.toThrow('Close other apps');
    expect(pages).toHaveLength(4);
});

const slowThenQuick = (_page, number) => ({ analyse: number === 1 ? forever : () => 'report' });

test('leaves a slow page alone, and replaces a silent one', async () => {
    const { host, pages } = hostWith(slowThenQuick);
    const result = host.analyse('a', jobWith());
    await beats(IDLE_BEATS * 2);
    pages[0].frozen = true;
    await beats(SILENT_BEATS);
    expect(pages).toHaveLength(1);

    await beats(1);
    expect(await result).toBe('report');
    expect(pages[0].closed).toBe(true);
});

test('waits less for a silent page after a return to the foreground', async () => {
    const { host, pages } = hostWith(slowThenQuick);
    const result = host.analyse('a', jobWith());
    host.wake();
    await beats(5);
    expect(pages).toHaveLength(1);

    pages[0].frozen = true;
    host.wake();
    await beats(4);
    expect(await result).toBe('report');
});

test.each([
    ['a report that was cut short', () => ({ report: { brokeAtSec: 40 } })],
    ['a refusal', () => Promise.reject(refuse.cannotDecode('HEVC'))],
])('does not believe %s while the phone was locked', async (_what, failure) => {
    const whole = { report: {} };
    const { host, pages } = hostWith((_page, number) => ({
        analyse: number === 1 ? failure : () => whole,
    }));
    const result = host.analyse('a', jobWith());
    host.leave();
    await beats(2);
    expect(pages).toHaveLength(1);

    host.wake();
    expect(await result).toEqual(whole);
});

test('surveys again when the survey was cut short while the phone was locked', async () => {
    const { host } = hostWith((_page, number) => ({ survey: () => ({ cutShort: number === 1 }) }));
    const result = host.survey('a', 'boxing');
    host.leave();
    await beats(2);
    host.wake();
    expect(await result).toEqual({ cutShort: false });
});

test('believes damage that is still there in the foreground', async () => {
    const { host, pages } = hostWith(() => ({ analyse: () => ({ report: { brokeAtSec: 40 } }) }));
    const result = host.analyse('a', jobWith());
    host.leave();
    host.wake();
    expect(await result).toEqual({ report: { brokeAtSec: 40 } });
    expect(pages).toHaveLength(2);
});

test('cancels without waiting for the page, and takes no more of its writes', async () => {
    const cancel = jest.fn();
    const { host, pages } = hostWith(() => ({ analyse: forever, cancel }));
    const controller = new AbortController();
    const job = jobWith(controller.signal);
    const result = host.analyse('a', job);
    await beats(0);

    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    await beats(0);
    const [[jobId]] = cancel.mock.calls;
    await expect(pages[0].host.writeTrack(jobId, 'late', 'AA==')).rejects.toThrow('Cancelled');
    expect(await job.track.read('late')).toBeNull();
});

test('starts a page only when needed, and closes it when idle', async () => {
    const { host, pages } = hostWith((_page, number) => ({ inspect: () => number }));
    expect(pages).toEqual([]);
    expect(await Promise.all([host.inspect('a'), host.inspect('b')])).toEqual([1, 1]);
    await beats(IDLE_BEATS + 1);
    expect(pages[0].closed).toBe(true);
    expect(await host.inspect('a')).toBe(2);
});

test('passes on why a page could not be loaded', async () => {
    const host = createAnalyserHost(() => Promise.reject(refuse.noRoom()));
    await expect(host.inspect('a')).rejects.toMatchObject({ code: 'no_room' });
});
