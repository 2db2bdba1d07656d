import { range } from 'd3-array';

import { timeScale } from './markers';

test('a place and its time agree, and a drag past an end stops there', () => {
    const { toX, toSec } = timeScale(316, 120);
    expect(toSec(toX(83))).toBeCloseTo(83);
    expect([toSec(-50), toSec(999)]).toEqual([0, 120]);
});

test('a thousand markers on three hours are drawn as no more than fit, and a lone one exactly', () => {
    const { places, toX } = timeScale(316, 10_800);
    expect(places(range(0, 10_800, 10.8))).toHaveLength(76);
    expect(places([83])).toEqual([toX(83)]);
});

test('a tap takes the nearest marker only when it is close', () => {
    const { snap, toX } = timeScale(316, 120);
    expect(snap(toX(82), [80, 83])).toBe(83);
    expect(snap(toX(70), [80, 83])).toBeUndefined();
});
