import type { Files, KeyValueStore, TokenStore, Videos } from '@/services/types';
import type { VideoFacts } from '~/analyser/protocol/analyser';

/** All that outlasts a kill, by path. */
export type Disk = Map<string, string | Uint8Array>;

export const VIDEO_FACTS: VideoFacts = {
    durationSec: 75,
    width: 640,
    height: 360,
    framesPerSec: 30,
    sizeBytes: 1000,
    firstFrameSec: 0,
    fingerprint: 'sample',
};

/** A device's storage in memory. `beforeWrite` may throw, which stands for a kill or a full disk. */
export const memoryDevice = (disk: Disk, beforeWrite: () => void = () => {}) => {
    const under = (folder: string) => [...disk.keys()].filter((path) => path.startsWith(folder));
    const read = <Content = string>(path: string) => (disk.get(path) ?? null) as Content | null;
    const write = (path: string, content: string | Uint8Array) => {
        beforeWrite();
        disk.set(path, content);
    };
    const erase = (path: string) => {
        beforeWrite();
        disk.delete(path);
    };

    const openStore = (id: string): KeyValueStore => {
        const folder = `stores/${id}/`;
        return {
            get: (key) => read(folder + key),
            set: (key, value) => write(folder + key, value),
            remove: (key) => erase(folder + key),
            keys: () => under(folder).map((path) => path.slice(folder.length)),
        };
    };

    const token: TokenStore = {
        read: async () => read('token'),
        write: async (secret) => write('token', secret),
        clear: async () => erase('token'),
    };

    const files: Files = {
        of: (id) => {
            const at = (name: string) => `analyses/${id}/${name}`;
            const readText = async (name: string) => read(at(name));
            const writeText = async (name: string, text: string) => write(at(name), text);
            return {
                track: {
                    read: async (name) => read<Uint8Array>(at(name)),
                    write: async (name, bytes) => write(at(name), bytes),
                },
                readText,
                writeText,
                writeImage: writeText,
                imageUri: async (name) => (disk.has(at(name)) ? `memory:${at(name)}` : null),
                remove: async (name) => erase(at(name)),
                removeAll: async () => under(at('')).forEach(erase),
            };
        },
        usedBytes: async () => [...disk.values()].reduce((sum, { length }) => sum + length, 0),
    };

    const keepVideo = (content: Uint8Array = new Uint8Array(VIDEO_FACTS.sizeBytes)) => {
        const name = crypto.randomUUID();
        write(`videos/${name}`, content);
        return { name, label: 'bout.mp4', facts: { ...VIDEO_FACTS, sizeBytes: content.length } };
    };

    const videos: Videos = {
        pick: async () => ({ kind: 'picked', video: keepVideo() }),
        importSample: async () => keepVideo(),
        openSettings: async () => {},
        playableUri: async (name) => (disk.has(`videos/${name}`) ? `memory:${name}` : null),
        remove: async (name) => erase(`videos/${name}`),
        uploadPiece: async (name, { url, headers, startByte, endByte }) => {
            const body = read<Uint8Array>(`videos/${name}`)?.slice(startByte, endByte);
            const reply = await fetch(url, { method: 'PUT', headers, body });
            return { status: reply.status, headers: {}, body: await reply.text() };
        },
    };

    return { openStore, token, files, videos, keepVideo, claimStorage: () => {} };
};
