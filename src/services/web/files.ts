import { toUint8Array } from 'js-base64';

import { jpegUri } from '~/report/jpeg-uri';

import type { AnalysisFiles, Files } from '../types';
import { toBase64 } from './encoding';
import { folderAt } from './folders';

const ANALYSES = 'analyses';

const filesOf = (analysisId: string): AnalysisFiles => {
    const folder = folderAt([ANALYSES, analysisId]);

    // A browser fails a read or a removal that a write overlaps, from this tab or another.
    const locked = async <T>(mode: LockMode, work: () => Promise<T>): Promise<T> =>
        await navigator.locks.request(`${ANALYSES}/${analysisId}`, { mode }, work);

    const read = <T>(name: string, convert: (file: File) => Promise<T>) =>
        locked('shared', async () => {
            const file = await folder.read(name);
            return file && convert(file);
        });
    const write = (name: string, content: string | Uint8Array) =>
        locked('exclusive', () =>
            folder.write(name, typeof content === 'string' ? content : new Uint8Array(content)),
        );

    return {
        track: {
            read: (name) => read(name, async (file) => new Uint8Array(await file.arrayBuffer())),
            write,
        },
        readText: (name) => read(name, (file) => file.text()),
        writeText: write,
        writeImage: (name, jpegBase64) => write(name, toUint8Array(jpegBase64)),
        imageUri: (name) => read(name, async (file) => jpegUri(await toBase64(file))),
        remove: (name) => locked('exclusive', () => folder.remove(name)),
        removeAll: () => locked('exclusive', () => folderAt([ANALYSES]).remove(analysisId)),
    };
};

export const files: Files = {
    of: filesOf,
    usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
};
