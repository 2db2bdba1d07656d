import { advance, angleOff, circle, retreat, type Move } from '../script';
import { fromRoot, RINGSIDE, type Clip } from './clip';

const JABS_WITH_A_DROP = [2.5, 11.5, 23, 33.8, 47.5, 64];
const ONE_TWOS = [4.5, 24.5, 53.2, 69.5];
const CROSS_HOOKS = [35.3, 71.3];
/** The opponent walks the target straight back, and both then return to the centre. */
const WALKED_BACK = [7, 18.5, 29.5, 49.2, 65.5, 73.2];
const RETURN_AFTER_SEC = 2.2;

/** The animated bout that newcomers are offered. */
export const SAMPLE_CLIP: Clip = {
    name: 'sample',
    path: fromRoot('assets/sample/sample-bout.mp4'),
    discipline: 'boxing',
    // Turned towards the target's chest, which keeps its two arms apart on the picture.
    camera: { ...RINGSIDE, yawDegrees: 18 },
    script: {
        durationSec: 75,
        gapMetres: 1.27,
        target: [
            ...JABS_WITH_A_DROP.map((at): Move => ({ at, strike: 'jab', otherHand: 'dropped' })),
            ...ONE_TWOS.flatMap((at): Move[] => [
                { at, strike: 'jab' },
                { at: at + 0.5, strike: 'cross' },
            ]),
            ...CROSS_HOOKS.flatMap((at): Move[] => [
                { at, strike: 'cross' },
                { at: at + 0.5, strike: 'hook' },
            ]),
            ...WALKED_BACK.flatMap((at) => [
                retreat(at + 0.15, 1, 1.1),
                advance(at + RETURN_AFTER_SEC + 0.1, 1, 1.2),
            ]),
            { at: 13, lead: 'low' },
            { at: 16, lead: 'chin' },
            { at: 16.8, strike: 'hook' },
            // Too short to be a switch.
            { at: 26.5, stance: 'southpaw' },
            { at: 28, stance: 'orthodox' },
            { at: 37.5, stance: 'southpaw' },
            { at: 42, strike: 'cross' },
            { at: 44, strike: 'hook' },
            { at: 46, stance: 'orthodox' },
            { at: 55, lead: 'low' },
            { at: 59, lead: 'chin' },
            angleOff(60, 'left'),
            circle(61.8, 'right', 0.7, 1.2),
        ],
        opponent: [
            { at: 0, stance: 'southpaw', shoulders: 'bladed' },
            ...WALKED_BACK.flatMap((at): Move[] => [
                advance(at, 0.9, 1.1),
                { at: at + 1.4, strike: 'jab' },
                retreat(at + RETURN_AFTER_SEC, 0.9, 1.2),
            ]),
            // Out and in again: the first is countered, and the second meets an angle.
            ...[41, 59.6].flatMap((at) => [retreat(at - 2, 0.75), advance(at, 0.75)]),
        ],
    },
};
