import { refuse } from '~/analyser/protocol/refusal';

/** Names from the root of the origin's private file system. */
type Path = readonly string[];

const isError = (error: unknown, name: string) =>
    error instanceof DOMException && error.name === name;

const unlessMissing = <T>(work: Promise<T>): Promise<T | null> =>
    work.catch((error: unknown) => {
        if (isError(error, 'NotFoundError')) return null;
        throw error;
    });

const openFolder = async (path: Path, create: boolean) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of path) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
};

export const folderAt = (path: Path) => {
    const openFile = async (name: string, create: boolean) =>
        (await openFolder(path, create)).getFileHandle(name, { create });

    return {
        read: async (name: string): Promise<File | null> => {
            const file = await unlessMissing(
                openFile(name, false).then((found) => found.getFile()),
            );
            // A file is empty until its first write has finished.
            return file?.size ? file : null;
        },
        write: async (name: string, content: FileSystemWriteChunkType): Promise<void> => {
            try {
                const stream = await (await openFile(name, true)).createWritable();
                await stream.write(content);
                await stream.close();
            } catch (error) {
                throw isError(error, 'QuotaExceededError') ? refuse.noRoom() : error;
            }
        },
        remove: async (name: string): Promise<void> => {
            await unlessMissing(
                openFolder(path, false).then((folder) =>
                    folder.removeEntry(name, { recursive: true }),
                ),
            );
        },
    };
};
