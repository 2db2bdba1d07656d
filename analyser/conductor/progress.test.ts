import { createProgress } from './progress';

it('takes its pace from new work only, and never falls back', () => {
    let nowSec = 0;
    const progressOf = createProgress(1, () => nowSec);
    nowSec = 3;
    expect(progressOf({ made: 0, kept: 50, left: 50 }).secondsLeft).toBeNull();
    nowSec = 23;
    const { done, secondsLeft } = progressOf({ made: 10, kept: 50, left: 40 });
    expect(secondsLeft).toBe(83);
    expect(done).toBeCloseTo(0.6, 1);
    expect(progressOf({ made: 11, kept: 50, left: 90 }).done).toBe(done);
});

it('forgets a slow start, and is not misled by lanes that finish together', () => {
    let nowSec = 0;
    const progressOf = createProgress(2, () => nowSec);
    const promises = [9, 9, 11, 11, 13].map((atSec, index) => {
        nowSec = atSec;
        return progressOf({ made: index + 1, kept: 0, left: 19 - index }).secondsLeft;
    });
    expect(promises.slice(3)).toEqual([19, 18]);
});
