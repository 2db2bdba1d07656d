import { repeat } from '../script';
import { fromRoot, RINGSIDE, type Clip } from './clip';

/** Four times over: a jab, a cross, a kick, a knee and an elbow. */
export const MUAY_THAI_CLIP: Clip = {
    name: 'muay-thai',
    path: fromRoot('test/bouts/clips/muay-thai.mp4'),
    discipline: 'muay_thai',
    camera: RINGSIDE,
    script: {
        durationSec: 36,
        gapMetres: 1.45,
        target: [
            { at: 0, shoulders: 'square_on' },
            ...repeat({ from: 2, every: 8.5, count: 4 }, (at) => [
                { at, strike: 'jab' },
                { at: at + 1.2, strike: 'cross' },
                { at: at + 3, strike: 'kick' },
                { at: at + 5, strike: 'knee' },
                { at: at + 6.8, strike: 'elbow' },
            ]),
        ],
        opponent: [{ at: 0, stance: 'southpaw' }],
    },
};
