import { momentAt } from '@/helpers/moment-at';
import type { KeyFrame } from '~/contract/analysis';
import type { PictureBox } from '~/contract/setup';
import { clamp } from '~/engine/pose/geometry';
import { momentPageAt, readMomentPage } from '~/engine/track/kept-moments';

type Track = Parameters<typeof readMomentPage>[0];

/** Adds where the fighter is, for the readers of a link or a PDF, who have no pose track. */
export const markFrames = (frames: readonly KeyFrame[], track: Track): Promise<KeyFrame[]> =>
    Promise.all(
        frames.map(async (frame) => {
            const moments = await readMomentPage(track, momentPageAt(frame.tSec));
            const box = momentAt(moments, frame.tSec)?.box;
            return box
                ? { ...frame, box: box.map((edge) => clamp(edge, 0, 1)) as PictureBox }
                : frame;
        }),
    );
