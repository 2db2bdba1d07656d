import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';

interface Owned {
    id: string;
    userId: string;
}

interface Shared {
    analysis: Owned;
    share: { id: string };
}

// Folders nest as their records do, so deleting a record is removing one folder.
export const userFolder = (userId: string) => userId;
export const analysisFolder = ({ id, userId }: Owned) => `${userFolder(userId)}/${id}`;
export const framesFolder = (analysis: Owned, revision: number) =>
    `${analysisFolder(analysis)}/frames-${revision}`;
export const videoFolder = ({ analysis, share }: Shared) =>
    `${analysisFolder(analysis)}/${share.id}`;
export const uploadHandle = (link: Shared) => `${videoFolder(link)}/upload`;

/** The volume. A handle is a path inside it. Write only while holding the analysis's row. */
export const openFiles = (root: string) => {
    mkdirSync(root, { recursive: true });
    accessSync(root, constants.W_OK);
    const pathOf = (handle: string) => path.join(root, handle);

    return {
        pathOf,
        /** The file ends with these bytes, and they are on the disk before a row says so. */
        write: async (handle: string, bytes: Uint8Array, offset = 0) => {
            await mkdir(path.dirname(pathOf(handle)), { recursive: true, mode: 0o750 });
            const file = await open(pathOf(handle), 'a');
            try {
                await file.truncate(offset);
                await file.appendFile(bytes);
                await file.datasync();
            } finally {
                await file.close();
            }
        },
        remove: (handle: string) =>
            rm(pathOf(handle), { recursive: true, force: true, maxRetries: 3 }),
    };
};
export type Files = ReturnType<typeof openFiles>;
