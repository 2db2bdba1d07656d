import { unlessStalled } from './stall';

const SAME_FRAME_SEC = 0.004;
/** Engines apply an edit list in their own ways, so the time they report for a frame is a little off. */
const REPORTED = { earlySec: 0.045, lateSec: 0.25 };
const FRAME_WAIT_MS = 3000;
/** A page that is out of sight is told of no frames, and can only give one time to come. */
const BLIND_WAIT_MS = 150;

const until = (element: HTMLVideoElement, event: 'onloadedmetadata' | 'onseeked') =>
    unlessStalled(
        new Promise((resolve, reject) => {
            element[event] = resolve;
            element.onerror = () => reject(new Error(element.error?.message));
        }),
    );

const within = <T>(ms: number, work: Promise<T>) =>
    Promise.race([work, new Promise<null>((resolve) => setTimeout(() => resolve(null), ms))]);

const moveTo = (element: HTMLVideoElement, playerSec: number) => {
    element.currentTime = playerSec;
    return until(element, 'onseeked');
};

/** Chromium ends an MP4 with a late first frame too early, and learns better with each seek. */
const reachFor = async (element: HTMLVideoElement, playerSec: number) => {
    while (element.duration < playerSec - SAME_FRAME_SEC) {
        const believedEndSec = element.duration;
        await moveTo(element, playerSec);
        if (element.duration <= believedEndSec)
            throw new Error('The element ends before this time');
    }
};

/**
 * Loads an element, and gives a seek that ends with the right frame showing or else fails. `seeked`
 * alone can come before its frame does.
 */
export const loadSeekable = async (element: HTMLVideoElement, url: string) => {
    let request = 0;
    const nextShown = (isWanted: (shownSec: number) => boolean) =>
        new Promise<number>((resolve) => {
            element.cancelVideoFrameCallback(request);
            request = element.requestVideoFrameCallback((_now, { mediaTime }) =>
                resolve(isWanted(mediaTime) ? mediaTime : nextShown(isWanted)),
            );
        });

    Object.assign(element, { muted: true, playsInline: true, preload: 'auto', src: url });
    const firstShown = nextShown(() => true);
    await until(element, 'onloadedmetadata');
    // With a codec that it lacks, an element plays the sound and reports no error.
    if (element.videoWidth === 0) throw new Error('The element shows no picture');
    const reportsFrames = (await within(FRAME_WAIT_MS, firstShown)) !== null;

    return async (playerSec: number): Promise<void> => {
        await reachFor(element, playerSec);
        const shown = nextShown(
            (sec) => sec > playerSec - REPORTED.earlySec && sec < playerSec + REPORTED.lateSec,
        );
        await moveTo(element, playerSec);
        const blind = !reportsFrames || document.hidden;
        const shownSec = await within(blind ? BLIND_WAIT_MS : FRAME_WAIT_MS, shown);
        if (shownSec === null && !blind) throw new Error('The element did not show this frame');
    };
};
