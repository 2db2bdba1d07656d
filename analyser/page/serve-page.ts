import { type BirpcReturn, createBirpc } from 'birpc';

import type { Analyser } from '../protocol/analyser';
import { stringChannel } from '../protocol/channel';
import type { HostCalls, PageCalls, VideoHandOver, VideoRef } from '../protocol/messages';
import { refuse } from '../protocol/refusal';
import type { VideoFile } from '../video/video-file';
import { hostedTrack } from './hosted-track';
import { createShelf } from './shelf';

declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(text: string): void };
    }
}

const sendToHost = (text: string) => {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
    else window.parent.postMessage(text, '*');
};

/** Answers the host's messages with this analyser. */
export const servePage = (analyser: Analyser<VideoFile>): void => {
    const jobs = new Map<number, AbortController>();
    const shelf = createShelf((name, start, end) => host.readRange(name, start, end));

    const open = (video: VideoRef) => {
        if (typeof WebAssembly === 'undefined') throw refuse.noEngine();
        return shelf.find(video);
    };

    const calls: PageCalls = {
        ping: () => {},
        inspect: (video, anyLength) => analyser.inspect(open(video), { anyLength }),
        pickFrame: (video, tSec, needsBoth) =>
            analyser.pickFrame(open(video), tSec ?? undefined, { needsBoth }),
        survey: (video, discipline) => analyser.survey(open(video), discipline),
        stills: (video, times, longSidePx) => analyser.stills(open(video), times, longSidePx),
        analyse: async (video, jobId, setup, trackUrl) => {
            const controller = new AbortController();
            jobs.set(jobId, controller);
            try {
                return await analyser.analyse(open(video), {
                    setup,
                    track: hostedTrack(host, jobId, trackUrl),
                    signal: controller.signal,
                    onProgress: (progress) => void host.progress.asEvent(jobId, progress),
                });
            } finally {
                jobs.delete(jobId);
            }
        },
        cancel: (jobId) => jobs.get(jobId)?.abort(),
    };

    const listen = (receive: (text: string) => void) =>
        window.addEventListener('message', (event: MessageEvent<string | VideoHandOver>) => {
            // In a web view the page is its own parent.
            if (event.source !== window.parent) return;
            if (typeof event.data === 'string') receive(event.data);
            else shelf.hold(event.data);
        });

    const host: BirpcReturn<HostCalls, PageCalls> = createBirpc(
        calls,
        stringChannel(sendToHost, listen),
    );
    void host.ready.asEvent();
};
