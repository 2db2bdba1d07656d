import { Directory, File } from 'expo-file-system';

import type { AnalysisFiles, Files } from '../types';
import { analysesFolder, discard, made, needingRoom, videosFolder } from './folders';

const filesOf = (analysisId: string): AnalysisFiles => {
    const folder = new Directory(analysesFolder(), analysisId);

    // Moving over a file deletes it first. A finished copy waits under this name meanwhile.
    const finished = (name: string) => new File(folder, `${name}_finished`);

    const find = (name: string) =>
        [new File(folder, name), finished(name)].find((file) => file.exists);

    const write = (name: string, content: string | Uint8Array, encoding?: 'base64') =>
        needingRoom(() => {
            const draft = new File(made(folder), `${name}_draft`);
            draft.write(content, { encoding: encoding ?? 'utf8' });
            draft.moveSync(finished(name), { overwrite: true });
            draft.moveSync(new File(folder, name), { overwrite: true });
        });

    return {
        track: { read: async (name) => find(name)?.bytes() ?? null, write, folderUrl: folder.uri },
        readText: async (name) => find(name)?.text() ?? null,
        writeText: write,
        writeImage: (name, jpegBase64) => write(name, jpegBase64, 'base64'),
        imageUri: async (name) => find(name)?.uri ?? null,
        remove: async (name) => [finished(name), new File(folder, name)].forEach(discard),
        removeAll: async () => discard(folder),
    };
};

const sizeOf = (folder: Directory) => (folder.exists ? (folder.size ?? 0) : 0);

export const files: Files = {
    of: filesOf,
    usedBytes: async () => sizeOf(videosFolder()) + sizeOf(analysesFolder()),
};
