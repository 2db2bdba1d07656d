import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { discard } from './folders';
import { existingVideo } from './ranges';

const QUALITY = 0.5;
/** Each is a full-size JPEG in the cache, and a drag makes hundreds. */
const KEPT = 8;

export const createThumbnails = () => {
    const newestFirst: File[] = [];
    return async (name: string, tSec: number): Promise<string> => {
        const options = { time: Math.round(tSec * 1000), quality: QUALITY };
        const { uri } = await getThumbnailAsync(existingVideo(name).uri, options);
        newestFirst.unshift(new File(uri));
        newestFirst.splice(KEPT).forEach(discard);
        return uri;
    };
};
