import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/error';

import type { SyncContext } from './context';

const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 30_000;
/** Spreads out the phones that all lost the server at once. */
const JITTER = 0.25;

const backoffMs = (failures: number) =>
    Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures) * (1 - JITTER * Math.random());

/**
 * Does all that is due. It calls `gotThrough` whenever the server takes something, and may return
 * the milliseconds after which it wants to run again.
 */
type Work = (gotThrough: () => void) => Promise<number | void>;

/** Runs `work` when woken, never twice at once, and again with backoff while it fails. */
export const createRunner = (
    { clock, signal, onError }: Pick<SyncContext, 'clock' | 'signal' | 'onError'>,
    work: Work,
) => {
    const waiting = createStore(() => false);
    let running: Promise<void> | null = null;
    let due = false;
    /** The server asked for a pause, which no wake cuts short. */
    let paused = false;
    let failures = 0;
    let cancelTimer = () => {};

    const gotThrough = () => {
        failures = 0;
        waiting.setState(false);
    };

    const runOnce = async (): Promise<number | void> => {
        try {
            const againMs = await work(gotThrough);
            gotThrough();
            return againMs;
        } catch (error) {
            if (signal.aborted) return;
            const fromApi = error instanceof ApiError;
            if (!fromApi) onError(error);
            waiting.setState(fromApi);
            const pauseMs = fromApi ? error.pauseMs(clock.now()) : 0;
            paused = pauseMs > 0;
            return Math.max(pauseMs, backoffMs(failures++));
        }
    };

    const drain = async () => {
        let againMs: number | void = undefined;
        while (due && !paused && !signal.aborted) {
            due = false;
            cancelTimer();
            againMs = await runOnce();
        }
        running = null;
        if (againMs === undefined || signal.aborted) return;
        cancelTimer = clock.after(againMs, () => {
            paused = false;
            void wake();
        });
    };

    /** Resolves, and never rejects, when the work is done or has to wait. */
    const wake = (): Promise<void> => {
        due = true;
        return (running ??= Promise.resolve().then(drain));
    };

    signal.addEventListener('abort', () => cancelTimer());

    return { wake, waiting };
};
