import type { DecodedFrame, FrameSource } from '~/engine/pose/models';

import type { VideoFacts } from '../protocol/analyser';
import { fromPlayerSec, toPlayerSec } from '../protocol/player-time';
import { Refusal } from '../protocol/refusal';
import { VideoBroke } from '../protocol/video-broke';
import { chooseDecoder } from './choose-decoder';
import { type IndexedFrame, openContainer } from './container';
import { createDecoder } from './decoder';
import { createElementFrames, type ElementFrames } from './element';
import { createCanvasReader, fitLongSide, isBlack, type ReadPixels } from './pixels';
import { createSampleReader } from './sample-reader';
import type { VideoFile } from './video-file';

/** Run one `framesAt` loop on it at a time. The loop throws `VideoBroke` where a file is damaged. */
export interface OpenVideo extends FrameSource {
    facts: VideoFacts;
    /** As a user would know it. */
    codecName: string;
    close(): void;
}

const FALLBACK_LONG_SIDE_PX = 1280;
const GLANCE_PX = 32;

export const openBytes = async (
    bytes: VideoFile['bytes'],
    element: ElementFrames,
): Promise<OpenVideo> => {
    const { track, facts, locate, close } = await openContainer(bytes);
    const decoder = createDecoder(track);
    const coded = { width: await track.getCodedWidth(), height: await track.getCodedHeight() };
    const readSample = createSampleReader(facts, coded);
    const readCanvas = createCanvasReader(facts);
    let bitmap: ImageBitmap | null = null;

    const fromElement = async ({ atSec }: IndexedFrame): Promise<ReadPixels> => {
        const playerSec = toPlayerSec(fromPlayerSec(atSec, facts), facts);
        const grabbed = await element.frameAt(playerSec, fitLongSide(facts, FALLBACK_LONG_SIDE_PX));
        bitmap?.close();
        bitmap = grabbed;
        return readCanvas((context, { width, height }) =>
            context.drawImage(grabbed, 0, 0, width, height),
        );
    };

    const decode = chooseDecoder({
        fast: (frame) => decoder.frameAt(frame).then(readSample),
        fallback: fromElement,
        isBlack: (read) => isBlack(read(GLANCE_PX)),
    });

    const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
    return {
        facts,
        codecName: codec === 'avc' ? 'H.264' : codec.toUpperCase(),
        aspectRatio: facts.width / facts.height,
        async *framesAt(times): AsyncGenerator<DecodedFrame> {
            let lastSec = -Infinity;
            for (const time of times) {
                const frame = await locate(time);
                if (frame.atSec <= lastSec) continue;
                lastSec = frame.atSec;
                const tSec = fromPlayerSec(frame.atSec, facts);
                const read = await decode(frame).catch((error: unknown) => {
                    throw error instanceof Refusal ? error : new VideoBroke(tSec);
                });
                yield { tSec, read };
            }
        },
        close: () => {
            decoder.stop();
            bitmap?.close();
            element.close();
            close();
        },
    };
};

/** For the page. A worker borrows the video instead. */
export const openVideo = (file: VideoFile): Promise<OpenVideo> =>
    openBytes(file.bytes, createElementFrames(file.playableUrl));
