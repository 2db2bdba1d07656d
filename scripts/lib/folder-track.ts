import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { TrackStore } from '~/engine/track/store';

/** A pose track as files in a folder. An interrupted run leaves no half-written piece. */
export const folderTrack = (folder: string): TrackStore => ({
    folderUrl: pathToFileURL(folder + path.sep).href,
    read: async (name) => {
        const file = path.join(folder, name);
        return existsSync(file) ? new Uint8Array(await readFile(file)) : null;
    },
    write: async (name, bytes) => {
        const file = path.join(folder, name);
        const draft = `${file}.${process.pid}.draft`;
        await mkdir(folder, { recursive: true });
        await writeFile(draft, bytes);
        await rename(draft, file);
    },
});

/** Lends an empty pose track, and deletes it afterwards. */
export const withScratchTrack = async <Result>(
    work: (track: TrackStore) => Promise<Result>,
): Promise<Result> => {
    const folder = await mkdtemp(path.join(tmpdir(), 'tapework-track-'));
    return work(folderTrack(folder)).finally(() => rm(folder, { recursive: true, maxRetries: 3 }));
};
