import { type BirpcReturn, createBirpc } from 'birpc';

import type { Carrier, PageLink } from './carrier';
import { stringChannel } from './channel';
import type { HostCalls, PageCalls } from './messages';

export const BEAT_MS = 5000;
/** Generous, because the page answers nothing while it measures a long fight. */
export const SILENT_BEATS = 18;
/** An idle page is closed, which gives its models' memory back to the phone. */
export const IDLE_BEATS = 36;
const BEATS_AFTER_WAKING = 3;

export class PageDied extends Error {
    override readonly name = 'PageDied';
    override readonly message =
        'The analyser keeps stopping. Close other apps to free memory, then try again.';
}

export type Page = BirpcReturn<PageCalls, HostCalls>;

export type JobCalls = Pick<HostCalls, 'readTrack' | 'writeTrack' | 'progress'>;

export interface PageSession {
    isOver(): boolean;
    /** Waits for the page to load. Rejects with `PageDied` when it goes first. */
    use<T>(work: (page: Page, link: PageLink) => Promise<T>): Promise<T>;
    /** Shortens the wait for the page's next sign of life. */
    doubt(): void;
    end(reason: Error): void;
}

/** The life of one page. Silence is counted in beats, so time spent suspended is not held against it. */
export const startPageSession = (carrier: Carrier, jobCalls: JobCalls): PageSession => {
    let [users, silentBeats, idleBeats] = [0, 0, 0];
    let ending: Error | null = null;
    let deliver: (text: string) => void;
    let settle: { resolve(): void; reject(error: unknown): void };
    const ready = new Promise<void>((resolve, reject) => (settle = { resolve, reject }));

    const page: Page = createBirpc<PageCalls, HostCalls>(
        {
            ...jobCalls,
            ready: () => settle.resolve(),
            readRange: async (name, start, end) => {
                const { readRange } = await link;
                if (!readRange) throw new Error(`${name} was not handed over`);
                return readRange(name, start, end);
            },
        },
        stringChannel(
            (text) => withLink(({ send }) => ending ?? send(text)),
            (receive) => void (deliver = receive),
        ),
    );

    // A link that failed to open has already ended the session.
    const withLink = (work: (link: PageLink) => unknown) => void link.then(work, () => {});

    const end = (reason: Error) => {
        if (ending) return;
        ending = reason;
        clearInterval(heartbeat);
        settle.reject(reason);
        page.$close(reason);
        withLink(({ close }) => close());
    };

    const heartbeat = setInterval(() => {
        idleBeats = users > 0 ? 0 : idleBeats + 1;
        silentBeats += 1;
        if (silentBeats > SILENT_BEATS || idleBeats > IDLE_BEATS) end(new PageDied());
        else ready.then(() => page.ping()).catch(() => {});
    }, BEAT_MS);

    const link = carrier({
        receive: (text) => {
            silentBeats = 0;
            if (!ending) deliver(text);
        },
        died: () => end(new PageDied()),
    });
    link.catch(end);

    return {
        isOver: () => ending !== null,
        use: async (work) => {
            users += 1;
            idleBeats = 0;
            try {
                await ready;
                return await work(page, await link);
            } catch (error) {
                throw ending ?? error;
            } finally {
                users -= 1;
            }
        },
        doubt: () => {
            silentBeats = Math.max(silentBeats, SILENT_BEATS - BEATS_AFTER_WAKING);
        },
        end,
    };
};
