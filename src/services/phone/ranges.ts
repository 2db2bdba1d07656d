import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { refuse } from '~/analyser/protocol/refusal';

import { discard, needingRoom, videoFile } from './folders';

export const existingVideo = (name: string): File => {
    const video = videoFile(name);
    if (!video.exists) throw refuse.missing();
    return video;
};

/** `File.slice` would read the whole video first. */
const readRange = (video: File, start: number, end: number) => {
    const handle = video.open(FileMode.ReadOnly);
    try {
        handle.offset = start;
        return handle.readBytes(end - start);
    } finally {
        handle.close();
    }
};

/** Lends a range as a file of its own, which native code can encode or upload. */
export const withRange = async <T>(
    name: string,
    [start, end]: [number, number],
    work: (piece: File) => Promise<T>,
): Promise<T> => {
    const piece = new File(Paths.cache, `piece-${randomUUID()}`);
    try {
        const bytes = readRange(existingVideo(name), start, end);
        await needingRoom(() => piece.write(bytes));
        return await work(piece);
    } finally {
        discard(piece);
    }
};
