import { PICTURE_LIFE_FRAMES, type FrameSource, type Picture } from '~/engine/pose/models';

import { discard } from '../models/discard';

/** The same frames, with each picture freed as soon as the engine may no longer use it. */
export const discardingPictures = (source: FrameSource): FrameSource => {
    const alive: Picture[][] = [];
    return {
        aspectRatio: source.aspectRatio,
        async *framesAt(times) {
            for await (const frame of source.framesAt(times)) {
                if (alive.length > PICTURE_LIFE_FRAMES)
                    alive.shift()?.forEach(({ data }) => discard(data));
                const pictures: Picture[] = [];
                alive.push(pictures);
                const read = (longSidePx: number) => {
                    const picture = frame.read(longSidePx);
                    pictures.push(picture);
                    return picture;
                };
                yield { tSec: frame.tSec, read };
            }
        },
    };
};
