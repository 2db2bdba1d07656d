import { walkOut, type Move } from '../script';
import { fromRoot, RINGSIDE, type Clip } from './clip';

/** The target is in the picture for the first 10 s and the last 10 s. */
export const WALKS_OUT_CLIP: Clip = {
    name: 'walks-out',
    path: fromRoot('test/bouts/clips/walks-out.mp4'),
    discipline: 'boxing',
    camera: RINGSIDE,
    script: {
        durationSec: 40,
        gapMetres: 1.25,
        target: [
            ...[2, 4, 6, 33, 35, 37].map((at): Move => ({ at, strike: 'jab' })),
            ...walkOut(9, 20),
        ],
        opponent: [{ at: 0, stance: 'southpaw' }],
    },
};
