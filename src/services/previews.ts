import pLimit from 'p-limit';

import type { Previews } from './types';

/** A drag asks for many more pictures than can be made, so only the newest request is served. */
export const createPreviews = (
    make: (videoName: string, tSec: number) => Promise<string>,
): Previews => {
    const oneAtATime = pLimit(1);
    let newest = 0;
    return {
        near: (videoName, tSec) => {
            const request = ++newest;
            return oneAtATime(() => (request === newest ? make(videoName, tSec) : null));
        },
    };
};
