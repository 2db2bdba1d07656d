import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TrackStore } from '~/engine/track/store';

/** A pose track as files in a folder. An interrupted run leaves no half-written piece. */
export const folderTrack = (folder: string): TrackStore => ({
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
