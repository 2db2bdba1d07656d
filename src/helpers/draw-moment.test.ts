import { circlePath } from '~/report/pictures/picture';

import { drawMoment } from './draw-moment';

const southpaw = {
    box: [0.2, 0.1, 0.5, 0.9],
    stance: 'southpaw',
    leadSide: 'right',
    lead: 'up',
    rear: 'down',
    lines: { chinY: 0.25, downY: 0.32 },
    joints: {
        rightWrist: [0.45, 0.3],
        leftWrist: [0.3, 0.5],
        rightAnkle: [0.45, 0.85],
        leftAnkle: [0.25, 0.85],
    },
};
const marksOf = (moment, focus) =>
    drawMoment(moment, focus, { width: 1000, height: 1000 }).marks.filter(
        ({ stroke }) => stroke !== 'stage',
    );
const ringsOf = (moment, focus) =>
    marksOf(moment, focus)
        .filter(({ d }) => d.includes('a'))
        .map(({ d, stroke }) => [d, stroke]);

test('a hands chip rings the hand in question and draws the real threshold', () => {
    expect(ringsOf(southpaw, 'rear_hand')).toEqual([[circlePath(300, 500, 22), 'accent']]);
    expect(ringsOf(southpaw, 'lead_hand')).toEqual([[circlePath(450, 300, 22), 'onStage']]);
    expect(marksOf(southpaw, 'rear_hand').find(({ dash }) => dash).d).toMatch(/ 320H/);
});

test('a stance chip rings the lead foot', () => {
    expect(ringsOf(southpaw, 'lead_foot')).toEqual([[circlePath(450, 850, 22), 'accent']]);
});

test('what was not read is not marked', () => {
    expect(ringsOf({ ...southpaw, rear: null }, 'rear_hand')).toEqual([]);
    expect(ringsOf({ ...southpaw, stance: null }, 'lead_foot')).toEqual([]);
    expect(marksOf({ ...southpaw, box: null }, 'both_hands')).toEqual([]);
});
