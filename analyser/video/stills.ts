import { fromUint8Array } from 'js-base64';

import type { FrameSource, Picture } from '~/engine/pose/models';

import type { Still } from '../protocol/analyser';
import { createCanvas } from './pixels';

const JPEG = { type: 'image/jpeg', quality: 0.82 };

/** For the page. In WebKit, the workers of a page loaded from a file cannot read a Blob. */
export const toStill = async (picture: Picture, tSec: number): Promise<Still> => {
    const { width, height } = picture;
    const context = createCanvas(picture);
    const image = context.createImageData(width, height);
    image.data.set(picture.data);
    context.putImageData(image, 0, 0);
    const jpeg = await (await context.canvas.convertToBlob(JPEG)).arrayBuffer();
    return { tSec, width, height, jpegBase64: fromUint8Array(new Uint8Array(jpeg)) };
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
            stills[index] = await toStill(frame.read(longSidePx), tSec);
        }
    }
    return stills;
};
