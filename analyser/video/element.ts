import pLimit from 'p-limit';

import { createCanvas, type Size } from './pixels';
import { loadSeekable } from './seekable-element';

/** Frames from a `<video>` element: one seek each, so several times slower than the decoder. */
export interface ElementFrames {
    frameAt(playerSec: number, size: Size): Promise<ImageBitmap>;
    close(): void;
}

const capture = (element: HTMLVideoElement, size: Size): ImageBitmap => {
    const context = createCanvas(size);
    context.drawImage(element, 0, 0, size.width, size.height);
    // An element that holds no frame draws nothing, and does not say so.
    const [, , , opacity] = context.getImageData(size.width / 2, size.height / 2, 1, 1).data;
    if (opacity === 0) throw new Error('The element drew no frame');
    return context.canvas.transferToImageBitmap();
};

/** Needs the page: workers have no elements. */
export const createElementFrames = (url: string | null): ElementFrames => {
    const oneAtATime = pLimit(1);
    let loaded: { element: HTMLVideoElement; seeker: ReturnType<typeof loadSeekable> } | null =
        null;

    const load = () => {
        if (!url) throw new Error('This video has no address to play it from');
        const element = document.documentElement.appendChild(document.createElement('video'));
        // The page is a speck, and an element outside it would be given no frames.
        element.style.cssText = 'position:fixed;top:0;left:0;width:2px;height:2px';
        return { element, seeker: loadSeekable(element, url) };
    };

    const close = () => {
        loaded?.element.removeAttribute('src');
        loaded?.element.load();
        loaded?.element.remove();
        loaded = null;
    };

    const grab = async (playerSec: number, size: Size) => {
        const { element, seeker } = (loaded ??= load());
        try {
            await (
                await seeker
            )(playerSec);
            return capture(element, size);
        } catch (error) {
            close();
            throw error;
        }
    };

    return {
        // Twice, because a wait that the app was suspended in runs out as it returns.
        frameAt: (playerSec, size) =>
            oneAtATime(() => grab(playerSec, size).catch(() => grab(playerSec, size))),
        close,
    };
};
