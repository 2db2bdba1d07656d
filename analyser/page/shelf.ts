import { toUint8Array } from 'js-base64';

import type { HostCalls, VideoHandOver, VideoRef } from '../protocol/messages';
import type { VideoFile } from '../video/video-file';
import { readLocalFile } from './local-file';
import { createRangedBytes, type ByteRange } from './ranged-bytes';

/** Finds the video that the host names: a Blob that it handed over, or else a file to read in ranges. */
export const createShelf = (readRange: HostCalls['readRange']) => {
    const handedOver = new Map<string, VideoFile>();
    // Only the latest, because it holds blocks of the file in memory.
    let ranged: VideoFile | null = null;
    let readsRanges = true;

    const readFrom = async ({ name, url, direct }: VideoRef, [start, end]: ByteRange) => {
        const bytes = direct && url && readsRanges ? await readLocalFile(url, [start, end]) : null;
        if (bytes?.length === end - start) return bytes;
        readsRanges = false;
        return toUint8Array(await readRange(name, start, end));
    };

    return {
        hold: ({ name, blob }: VideoHandOver): void => {
            const id = `${name}:${blob.size}`;
            if (handedOver.get(name)?.id === id) return;
            handedOver.set(name, { id, bytes: blob, playableUrl: URL.createObjectURL(blob) });
        },
        find: (video: VideoRef): VideoFile => {
            const { name, sizeBytes, url } = video;
            const held = handedOver.get(name);
            if (held) return held;
            const id = `${name}:${sizeBytes}`;
            if (ranged?.id !== id) {
                const ask = (...range: ByteRange) => readFrom(video, range);
                ranged = { id, bytes: createRangedBytes(sizeBytes, ask), playableUrl: url };
            }
            return ranged;
        },
    };
};
