import type { FrameSource } from '~/engine/pose/models';

import { VideoBroke } from '../protocol/video-broke';

/** For sampling a whole video: where a file is damaged, its frames just end. */
export const upToDamage = (source: FrameSource, onDamage?: () => void): FrameSource => ({
    aspectRatio: source.aspectRatio,
    async *framesAt(times) {
        try {
            yield* source.framesAt(times);
        } catch (error) {
            if (!(error instanceof VideoBroke)) throw error;
            onDamage?.();
        }
    },
});
