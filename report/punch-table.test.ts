import { formatPace, punchTable } from './punch-table';

const round = (index, seenShare) => ({
    index,
    label: index + 1,
    startSec: index * 180,
    endSec: index * 180 + 120,
    seenShare,
});
const stat = (phaseIndex, type, count) => ({ phaseIndex, type, count, perMinute: count / 2 });
const phases = [round(0, 1), round(1, 0), round(2, 0.8)];

test('a round that was not seen is not a zero, and a quiet one is', () => {
    const punchStats = [
        stat(0, 'cross', 4),
        stat(0, 'jab', 10),
        stat(2, 'jab', 0),
        stat(2, 'cross', 0),
    ];
    expect(punchTable({ phases, punchStats })).toMatchObject({
        columns: [
            { label: 'Round 1', total: 14, perMinute: 7 },
            { label: 'Round 2', total: null, perMinute: null },
            { label: 'Round 3', total: 0, perMinute: 0 },
        ],
        rows: [
            { label: 'Jab', counts: [10, null, 0], total: 10 },
            { label: 'Cross', counts: [4, null, 0], total: 4 },
        ],
        total: 14,
    });
});

test('with nothing counted there is no table', () => {
    expect(punchTable({ phases, punchStats: [] })).toBeNull();
});

test('a pace has a decimal only when it is small', () => {
    expect([0, 0.33, 4, 21.6].map(formatPace)).toEqual(['0', '0.3', '4', '22']);
});
