import { film } from '~/test/bouts/film';
import { advance, repeat, retreat, walkOut } from '~/test/bouts/script';

import { accountForTime } from '.';

const account = (fight, kind) =>
    accountForTime(fight, fight.shots).filter((row) => row.kind === kind);

const views = (target, filming = {}) =>
    account(film({ durationSec: 10, target }, { framesPerSec: 5, ...filming }), 'view');

it.each([
    ['usable', {}],
    ['feet_out', { crop: 'above_knees' }],
    ['hands_hidden', { hidden: [{ joints: ['leftWrist', 'rightWrist'] }] }],
    ['bad_angle', { yawDegrees: 75 }],
])('gives one row to a fight that is %s throughout', (value, filming) => {
    expect(views([], filming)).toMatchObject([{ tSec: 0, endSec: 10, value }]);
});

it('leaves no second out when the view changes', () => {
    const rows = views([{ at: 1, grapple: 'clinch', sec: 1.5 }, ...walkOut(4, 3)]);
    expect(rows.map(({ value }) => value)).toEqual(
        expect.arrayContaining(['usable', 'clinch_ground', 'off_frame']),
    );
    expect([...rows.map(({ tSec }) => tSec), 10]).toEqual([0, ...rows.map(({ endSec }) => endSec)]);
});

it.each([
    [1, []],
    [4, [{ tSec: 8, endSec: 16 }]],
])('offers a shot that is slowed %d times as %j', (slowed, expected) => {
    const target = repeat({ from: 0, every: 1.2, count: 14 }, (at) => [
        retreat(at, 0.3, 0.5),
        advance(at + 0.6, 0.3, 0.5),
    ]);
    const fight = film({ durationSec: 8 + 8 / slowed, target }, { framesPerSec: 20, cuts: [8] });
    const [live, replay] = fight.shots;
    const frames = replay.frames.map((frame) => ({
        ...frame,
        tSec: 8 + (frame.tSec - 8) * slowed,
    }));
    const edited = { ...fight, endSec: 16, shots: [live, { ...replay, endSec: 16, frames }] };
    expect(account(edited, 'slow_motion')).toMatchObject(expected);
    expect(account(edited, 'cut')).toMatchObject([{ tSec: 8 }]);
});
