import type { FrameSource, Picture } from '~/engine/pose/models';

import type { Still } from '../protocol/analyser';

const JPEG_QUALITY = 0.82;

/** For the page. A worker could only encode to a Blob, which WebKit does not let it read. */
export const toStill = ({ width, height, data }: Picture, tSec: number): Still => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const image = new ImageData(new Uint8ClampedArray(data), width, height);
    canvas.getContext('2d', { willReadFrequently: true })?.putImageData(image, 0, 0);
    const [, jpegBase64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
    // iOS limits the memory of all canvases together, and is slow to collect them.
    canvas.width = 0;
    return { tSec, width, height, jpegBase64 };
};

/** One still for each time, in the order given, carrying the time that was asked for. */
export const stillsAt = async (
    frames: FrameSource,
    times: readonly number[],
    longSidePx: number,
): Promise<Still[]> => {
    const stills: Still[] = [];
    for (const [index, tSec] of [...times.entries()].sort(([, a], [, b]) => a - b)) {
        for await (const frame of frames.framesAt([tSec])) {
            stills[index] = toStill(frame.read(longSidePx), tSec);
        }
    }
    return stills;
};
