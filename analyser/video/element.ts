import pLimit from 'p-limit';

import { createCanvas, type Size } from './pixels';
import { unlessStalled } from './stall';

/** Frames from a `<video>` element: one seek each, so several times slower than the decoder. */
export interface ElementFrames {
    frameAt(playerSec: number, size: Size): Promise<ImageBitmap>;
    close(): void;
}

const until = (element: HTMLVideoElement, event: 'onloadedmetadata' | 'onseeked') =>
    unlessStalled(
        new Promise((resolve, reject) => {
            element[event] = resolve;
            element.onerror = () => reject(new Error(element.error?.message));
        }),
    );

const SAME_FRAME_SEC = 0.004;
/** A page that is out of sight is told of no frames, so the wait for one has an end. */
const PRESENT_MS = 400;

/** `seeked` can come before its frame does, and drawing then would give the previous one. */
const seek = async (element: HTMLVideoElement, playerSec: number) => {
    let request = 0;
    const presented = new Promise<void>((resolve) => {
        const watch = () => {
            request = element.requestVideoFrameCallback((_now, { mediaTime }) =>
                Math.abs(mediaTime - playerSec) < SAME_FRAME_SEC ? resolve() : watch(),
            );
        };
        watch();
    });
    // Chromium ends an MP4 with a late first frame too early, and learns better with each seek.
    let believedEndSec: number;
    do {
        believedEndSec = element.duration;
        element.currentTime = playerSec;
        await until(element, 'onseeked');
    } while (believedEndSec < playerSec && element.duration > believedEndSec);
    await Promise.race([presented, new Promise((resolve) => setTimeout(resolve, PRESENT_MS))]);
    element.cancelVideoFrameCallback(request);
};

/** Needs the page: workers have no elements. */
export const createElementFrames = (url: string | null): ElementFrames => {
    const oneAtATime = pLimit(1);
    let element: HTMLVideoElement | null = null;

    const close = () => {
        element?.removeAttribute('src');
        element?.load();
        element?.remove();
        element = null;
    };

    const load = async () => {
        if (!url) throw new Error('This video has no address to play it from');
        const created = Object.assign(document.createElement('video'), {
            muted: true,
            playsInline: true,
            preload: 'auto',
            src: url,
        });
        element = document.documentElement.appendChild(created);
        await until(created, 'onloadedmetadata');
        // With a codec that it lacks, an element plays the sound and reports no error.
        if (created.videoWidth === 0) throw new Error('The element shows no picture');
        return created;
    };

    const grab = async (playerSec: number, size: Size) => {
        try {
            const loaded = element ?? (await load());
            await seek(loaded, playerSec);
            const context = createCanvas(size);
            context.drawImage(loaded, 0, 0, size.width, size.height);
            return context.canvas.transferToImageBitmap();
        } catch (error) {
            close();
            throw error;
        }
    };

    return { frameAt: (playerSec, size) => oneAtATime(grab, playerSec, size), close };
};
