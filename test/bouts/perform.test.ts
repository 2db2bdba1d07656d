import { greatest, range } from 'd3-array';

import { answersFor } from './answers';
import { STRIKE_SHAPES } from './figure/strike-shapes';
import { perform } from './perform';
import { magnitude, subtract } from './vector';

const STRIKES_WITH = { elbow: 'Elbow', kick: 'Ankle', knee: 'Knee' };

describe.each(['orthodox', 'southpaw'])('a figure that stands %s', (stance) => {
    it('has the lead foot nearer the opponent', () => {
        const { leftAnkle, rightAnkle } = perform({
            durationSec: 1,
            target: [{ at: 0, stance }],
        }).at(0).target;
        expect(leftAnkle[0] > rightAnkle[0]).toBe(stance === 'orthodox');
    });

    it.each(Object.keys(STRIKE_SHAPES))(
        'extends the %s at the time and on the side of the answers',
        (strike) => {
            const script = {
                durationSec: 2,
                target: [
                    { at: 0, stance, footwork: 'planted' },
                    { at: 1, strike },
                ],
            };
            const [motion, [{ side }]] = [perform(script), answersFor(script).strikes];
            const reachAt = (tSec) =>
                motion.at(tSec).target[side + (STRIKES_WITH[strike] ?? 'Wrist')][0];
            expect(Math.abs(greatest(range(0.5, 1.5, 0.02), reachAt) - 1)).toBeLessThan(0.07);
            expect(reachAt(1) - reachAt(0)).toBeGreaterThan(0.15);
        },
    );
});

it('keeps its distance while it circles', () => {
    const target = [
        { at: 0, footwork: 'planted' },
        { at: 0, go: 'left', metres: 2, sec: 2 },
    ];
    const motion = perform({ durationSec: 3, target, opponent: [target[0]] });
    const gapAt = (tSec) =>
        magnitude(subtract(motion.at(tSec).target.leftHip, motion.at(tSec).opponent.leftHip));
    expect(gapAt(3)).toBeCloseTo(gapAt(0), 1);
});
