import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import { refuse } from '~/analyser/protocol/refusal';

import type { Candidate, VideoStore } from '../platform-parts';
import {
    assetFile,
    discard,
    isDiskFull,
    made,
    pickerFolder,
    videoFile,
    videosFolder,
} from './folders';
import { chooseFromGallery } from './gallery';
import { withRange } from './ranges';

/** Where a video waits for its checks, among the videos so that the web view can read it. */
const INCOMING = 'incoming';

const candidateAt = (file: File, label: string | null): Candidate => ({
    name: `${INCOMING}/${file.name}`,
    label,
    sizeBytes: file.size,
    keep: async () => {
        if (isDiskFull()) throw refuse.noRoom();
        await file.move(videoFile(file.name));
        return file.name;
    },
    discard: () => discard(file),
});

export const createVideoStore = (sampleAsset: number): VideoStore => {
    const incoming = new Directory(videosFolder(), INCOMING);
    // Anything here now was left by an app that was killed during the copy or the checks.
    discard(incoming);
    discard(pickerFolder());

    /** iOS tells a video's container by its extension. */
    const placeFor = (source: File) =>
        new File(made(incoming), `${randomUUID()}${source.extension.toLowerCase()}`);

    return {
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
                // Offline, the default background session of iOS would wait for days instead of failing.
                const reply = await piece.upload(url, {
                    httpMethod: 'PUT',
                    sessionType: 'foreground',
                    headers,
                    signal,
                });
                const lowered = Object.entries(reply.headers).map(([key, value]) => [
                    key.toLowerCase(),
                    value,
                ]);
                return { ...reply, headers: Object.fromEntries(lowered) };
            }),
    };
};
