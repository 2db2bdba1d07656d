import type { VideoSample } from 'mediabunny';

import { createCanvasReader, fitLongSide, type ReadPixels, type Size } from './pixels';
import { type YuvFrame, yuvToPicture } from './yuv';

const PLAIN_FORMATS: unknown[] = ['I420', 'NV12'];
/** These need the tone mapping that a canvas does. */
const HDR_TRANSFERS: unknown[] = ['hlg', 'pq'];
/** A stream is padded to whole blocks, which its frames leave out. */
const MACROBLOCK_PX = 16;

/**
 * Reads ordinary frames from a copy of their planes. A canvas would convert the whole frame for even
 * a small picture, and Chromium then holds on to hundreds of megabytes of converted frames.
 */
export const createSampleReader = (displayed: Size, coded: Size) => {
    const readCanvas = createCanvasReader(displayed);
    let bytes = new Uint8Array();
    let canCopy = true;

    const copyPlanes = async (sample: VideoSample): Promise<YuvFrame | null> => {
        const { format, colorSpace, visibleRect, rotation, flip } = sample;
        const { matrix, transfer, fullRange } = colorSpace;
        if (!canCopy || !PLAIN_FORMATS.includes(format) || HDR_TRANSFERS.includes(transfer))
            return null;
        const { width, height } = visibleRect;
        // WebKit can size a frame by its pixels' shape, and then copies only part of it.
        if (Math.max(coded.width - width, coded.height - height) >= MACROBLOCK_PX) return null;
        try {
            if (bytes.length < sample.allocationSize())
                bytes = new Uint8Array(sample.allocationSize());
            const planes = await sample.copyTo(bytes);
            return {
                bytes,
                planes,
                width,
                height,
                rotation,
                flip,
                matrix,
                fullRange: fullRange ?? false,
            };
        } catch {
            // Some decoders name a plain format for 10-bit frames, and then cannot copy them.
            canCopy = false;
            return null;
        }
    };

    return async (sample: VideoSample): Promise<ReadPixels> => {
        const frame = await copyPlanes(sample);
        return frame
            ? (longSidePx) => yuvToPicture(frame, fitLongSide(displayed, longSidePx))
            : readCanvas((context, { width, height }) => sample.draw(context, 0, 0, width, height));
    };
};
