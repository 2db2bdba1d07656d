import type { HostCalls, VideoHandOver, VideoRef } from '../protocol/messages';
import type { VideoFile } from '../video/video-file';
import { createRangedBytes } from './ranged-bytes';

/** Finds the video that the host names: a Blob that it handed over, or else ranges that it reads. */
export const createShelf = (readRange: HostCalls['readRange']) => {
    const handedOver = new Map<string, VideoFile>();
    // Only the latest, because it holds blocks of the file in memory.
    let ranged: VideoFile | null = null;

    return {
        hold: ({ name, blob }: VideoHandOver): void => {
            const id = `${name}:${blob.size}`;
            if (handedOver.get(name)?.id === id) return;
            handedOver.set(name, { id, bytes: blob, playableUrl: URL.createObjectURL(blob) });
        },
        find: ({ name, sizeBytes, url }: VideoRef): VideoFile => {
            const held = handedOver.get(name);
            if (held) return held;
            const id = `${name}:${sizeBytes}`;
            if (ranged?.id !== id) {
                const ask = (start: number, end: number) => readRange(name, start, end);
                ranged = { id, bytes: createRangedBytes(sizeBytes, ask), playableUrl: url };
            }
            return ranged;
        },
    };
};
