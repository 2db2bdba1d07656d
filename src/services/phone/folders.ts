import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { refuse } from '~/analyser/protocol/refusal';

/** With less than this free, a long fight's pose track might not fit. */
const RESERVE_BYTES = 100 * 1024 ** 2;

/** All that iOS lets the web view read: its page and the videos. The app config keeps it out of backups. */
export const mediaFolder = (): Directory => new Directory(Paths.document, 'media');

export const videosFolder = (): Directory => new Directory(mediaFolder(), 'videos');

export const analysesFolder = (): Directory => new Directory(Paths.document, 'analyses');

/** Where the gallery's picker makes its copy, and leaves it when the copy fails. */
export const pickerFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

export const videoFile = (name: string): File => new File(videosFolder(), name);

export const made = (folder: Directory): Directory => {
    folder.create({ intermediates: true, idempotent: true });
    return folder;
};

export const discard = (entry: File | Directory): void => {
    if (entry.exists) entry.delete();
};

export const isDiskFull = (): boolean => Paths.availableDiskSpace < RESERVE_BYTES;

/** Neither system's error says in a common way that the disk is full. */
export const needingRoom = async (write: () => void | Promise<void>): Promise<void> => {
    try {
        await write();
    } catch (error) {
        throw isDiskFull() ? refuse.noRoom() : error;
    }
};

/** In a release build this only unpacks the asset from the app, so it works offline. */
export const assetFile = async (asset: number): Promise<File> => {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri);
};
