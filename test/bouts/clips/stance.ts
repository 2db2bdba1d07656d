import { repeat } from '../script';
import { fromRoot, RINGSIDE, type Clip } from './clip';

/** A southpaw with another weight and footwork in each third, whose rear hand is never in view. */
export const STANCE_CLIP: Clip = {
    name: 'stance',
    path: fromRoot('test/bouts/clips/stance.mp4'),
    discipline: 'boxing',
    camera: RINGSIDE,
    script: {
        durationSec: 42,
        gapMetres: 1.25,
        target: [
            { at: 0, stance: 'southpaw', rear: 'tucked', weight: 'front', footwork: 'bouncing' },
            { at: 14, weight: 'centred', footwork: 'stepping' },
            { at: 28, weight: 'back', footwork: 'planted' },
            ...repeat({ from: 5.5, every: 7, count: 6 }, (at) => ({ at, strike: 'jab' })),
        ],
        opponent: [{ at: 0, stance: 'southpaw' }],
    },
};
