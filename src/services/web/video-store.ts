import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { refuse } from '~/analyser/protocol/refusal';

import type { Candidate, VideoStore } from '../platform-parts';
import { folderAt } from './folders';

/** A stalled connection would hold up every other upload. */
const PIECE_TIMEOUT_MS = 5 * 60_000;

const checkRoom = async (bytes: number) => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    if (bytes > quota - usage) throw refuse.noRoom();
};

/** A picked file dies with the tab, so it is copied into the origin's own storage. */
export const createVideoStore = (loadSample: () => Promise<Blob>) => {
    const folder = folderAt(['videos']);
    const candidates = new Map<string, Blob>();
    const playableUris = new Map<string, string>();

    const blobOf = async (name: string): Promise<Blob> => {
        const blob = candidates.get(name) ?? (await folder.read(name));
        if (!blob) throw refuse.missing();
        return blob;
    };

    const candidateOf = (blob: Blob, label: string | null): Candidate => {
        const keptName = randomUUID();
        const name = `candidate-${keptName}`;
        candidates.set(name, blob);
        const discard = () => void candidates.delete(name);
        const keep = async () => {
            await checkRoom(blob.size);
            await folder.write(keptName, blob);
            // Asks the browser not to clear the storage when the disk runs low.
            void navigator.storage.persist();
            discard();
            return keptName;
        };
        return { name, label, sizeBytes: blob.size, keep, discard };
    };

    const videoStore: VideoStore = {
        fromGallery: async () => {
            const { assets } = await launchImageLibraryAsync({ mediaTypes: ['videos'] }).catch(
                () => {
                    // The picker's only failure in a browser is a file of another type.
                    throw refuse.notAVideo();
                },
            );
            const [picked] = assets ?? [];
            if (!picked?.file) return 'cancelled';
            return candidateOf(picked.file, picked.file.name);
        },
        fromSample: async () => candidateOf(await loadSample(), null),
        playableUri: async (name) => {
            const file = await folder.read(name);
            if (!file) return null;
            const uri = playableUris.get(name) ?? URL.createObjectURL(file);
            playableUris.set(name, uri);
            return uri;
        },
        remove: (name) => {
            URL.revokeObjectURL(playableUris.get(name) ?? '');
            playableUris.delete(name);
            return folder.remove(name);
        },
        uploadPiece: async (name, { url, headers, startByte, endByte, signal }) => {
            const body = (await blobOf(name)).slice(startByte, endByte);
            const timeout = AbortSignal.timeout(PIECE_TIMEOUT_MS);
            const stop = signal ? AbortSignal.any([signal, timeout]) : timeout;
            const reply = await fetch(url, { method: 'PUT', headers, body, signal: stop });
            return {
                status: reply.status,
                headers: Object.fromEntries(reply.headers),
                body: await reply.text(),
            };
        },
    };
    return { videoStore, blobOf };
};
