import { momentAt } from './moment-at';

const at = (tSec, x, change = {}) => ({
    tSec,
    box: [x, 0.1, x + 0.2, 0.9],
    torso: [x + 0.1, 0.4],
    lead: 'up',
    joints: { leftWrist: [x, 0.3] },
    ...change,
});

test('marks move between two readings, and the reading is the nearer one', () => {
    const moment = momentAt([at(1, 0.2), at(1.2, 0.28, { lead: 'down' })], 1.05);
    expect(moment.box[0]).toBeCloseTo(0.22);
    expect(moment.joints.leftWrist[0]).toBeCloseTo(0.22);
    expect(moment.lead).toBe('up');
});

test('marks do not slide across a cut or into untracked time', () => {
    const first = at(1, 0.2);
    expect(momentAt([first, at(1.2, 0.7)], 1.09)).toBe(first);
    expect(momentAt([first, at(1.2, 0.2, { box: null, torso: null })], 1.09)).toBe(first);
});

test('a time with no reading near it has none', () => {
    expect(momentAt([at(1, 0.2), at(3, 0.2)], 1.2)).toBeNull();
    expect(momentAt([], 1)).toBeNull();
});
