import { analysedSpans, planPhases } from './phases';

const stretch = { startSec: 30, endSec: 480 };
const rounds = { firstBellSec: 10, roundSec: 180, restSec: 60 };

test('without rounds the phases are thirds of the stretch', () => {
    expect(planPhases({ stretch, rounds: null })).toEqual([
        { index: 0, label: 'early', startSec: 30, endSec: 180 },
        { index: 1, label: 'middle', startSec: 180, endSec: 330 },
        { index: 2, label: 'late', startSec: 330, endSec: 480 },
    ]);
});

test('rounds keep their numbers when the stretch starts late', () => {
    expect(planPhases({ stretch: { startSec: 200, endSec: 500 }, rounds })).toEqual([
        { index: 0, label: 2, startSec: 250, endSec: 430 },
        { index: 1, label: 3, startSec: 490, endSec: 500 },
    ]);
});

test('rests and left-out parts are not analysed', () => {
    const corrections = [{ kind: 'leave_out', startSec: 100, endSec: 120 }];
    expect(analysedSpans({ stretch, rounds, corrections })).toEqual([
        { startSec: 30, endSec: 100 },
        { startSec: 120, endSec: 190 },
        { startSec: 250, endSec: 430 },
    ]);
});

test('the last third ends exactly where the stretch does', () => {
    const phases = planPhases({ stretch: { startSec: 0, endSec: 120.1 }, rounds: null });
    expect(phases[2].endSec).toBe(120.1);
});
