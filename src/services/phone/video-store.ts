import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { refuse } from '~/analyser/protocol/refusal';

import type { Candidate, VideoStore } from '../platform-parts';
import { assetFile, discard, isDiskFull, made, videoFile, videosFolder } from './folders';
import { chooseFromGallery } from './gallery';
import { existingVideo, withRange } from './ranges';

const THUMBNAIL_QUALITY = 0.5;

/** iOS tells a video's container by its extension. */
const placeFor = (source: File) =>
    new File(made(videosFolder()), `${randomUUID()}${source.extension.toLowerCase()}`);

const candidateAt = (file: File, label: string | null): Candidate => ({
    name: file.name,
    label,
    sizeBytes: file.size,
    keep: async () => {
        if (isDiskFull()) throw refuse.noRoom();
        return file.name;
    },
    discard: () => discard(file),
});

export const createVideoStore = (sampleAsset: number): VideoStore => ({
    fromGallery: async () => {
        const choice = await chooseFromGallery();
        if (typeof choice === 'string') return choice;
        // The system may empty the cache. Moving out of it copies nothing.
        const picked = new File(choice.uri);
        const place = placeFor(picked);
        await picked.move(place);
        return candidateAt(place, choice.fileName ?? null);
    },
    fromSample: async () => {
        if (isDiskFull()) throw refuse.noRoom();
        const sample = await assetFile(sampleAsset);
        const place = placeFor(sample);
        await sample.copy(place);
        return candidateAt(place, null);
    },
    playableUri: async (name) => (videoFile(name).exists ? videoFile(name).uri : null),
    remove: async (name) => discard(videoFile(name)),
    uploadPiece: (name, { url, headers, startByte, endByte, signal }) =>
        withRange(name, [startByte, endByte], async (piece) => {
            const reply = await piece.upload(url, { httpMethod: 'PUT', headers, signal });
            const lowered = Object.entries(reply.headers).map(([key, value]) => [
                key.toLowerCase(),
                value,
            ]);
            return { ...reply, headers: Object.fromEntries(lowered) };
        }),
});

export const thumbnailOf = async (name: string, tSec: number): Promise<string> => {
    const options = { time: Math.round(tSec * 1000), quality: THUMBNAIL_QUALITY };
    return (await getThumbnailAsync(existingVideo(name).uri, options)).uri;
};
