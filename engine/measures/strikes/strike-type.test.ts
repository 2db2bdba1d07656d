import { DISCIPLINES } from '~/contract/disciplines';

import { isCounted, limbOf, typeOf } from './strike-type';

const sceneLeading = (...sides) => ({
    frames: sides.map((_, tSec) => ({ tSec })),
    stances: sides.map((leadSide) => ({ leadSide })),
});

test('the limb is named by the stance that the strike began in', () => {
    const scene = sceneLeading('left', 'left', 'right', 'right');
    expect(limbOf(scene, { startSec: 1.2, tSec: 1.8, side: 'left' })).toBe('lead');
    expect(limbOf(scene, { startSec: 2, tSec: 2.2, side: 'left' })).toBe('rear');
});

test('a stance read more than 3 s away does not name the limb', () => {
    const scene = sceneLeading('left', null, null, null, null);
    expect(limbOf(scene, { startSec: 3, side: 'right' })).toBe('rear');
    expect(limbOf(scene, { startSec: 3.1, side: 'right' })).toBeNull();
});

test('a straight punch of an unknown hand is neither jab nor cross', () => {
    expect(['lead', 'rear', null].map((limb) => typeOf({ family: 'straight' }, limb))).toEqual([
        'jab',
        'cross',
        'other',
    ]);
});

test('boxing counts an unclear punch, but no elbow, kick or knee', () => {
    const families = ['straight', 'unclear', 'elbow', 'kick', 'knee'];
    expect(families.filter((family) => isCounted({ family }, DISCIPLINES.boxing))).toEqual([
        'straight',
        'unclear',
    ]);
});
