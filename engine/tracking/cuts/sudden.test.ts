import { findSuddenCuts } from './sudden';

it.each([
    ['a cut when the picture is calm again', [0.24, 0.09, 0.03, 0.03], [1]],
    ['a pan when the picture goes on changing', [0.24, 0.09, 0.16, 0.17], []],
])('takes a faint jolt for %s', (_, changes, cuts) => {
    const calm = new Array(15).fill(0.03);
    const glances = [...calm, ...changes, ...calm].map((change, index) => ({
        tSec: index / 15,
        change,
        brighter: 0,
    }));
    expect(findSuddenCuts(glances, [])).toEqual(cuts);
});
