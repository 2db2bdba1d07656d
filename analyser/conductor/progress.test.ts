import { createProgress } from './progress';

it('takes its pace from new work only, and never falls back', () => {
    let nowSec = 0;
    const progressOf = createProgress(1, () => nowSec);
    const stage = 'scan';
    nowSec = 3;
    expect(progressOf({ stage, made: 0, kept: 50, left: 50 }).secondsLeft).toBeNull();
    nowSec = 23;
    const { done, secondsLeft } = progressOf({ stage, made: 10, kept: 50, left: 40 });
    expect(secondsLeft).toBe(66);
    expect(done).toBeCloseTo(0.6, 1);
    expect(progressOf({ stage, made: 11, kept: 50, left: 90 }).done).toBe(done);
});

/** Two lanes finish one unit of work at each of these times, out of twenty. */
const promisesAt = (timesByStage) => {
    let [nowSec, made] = [0, 0];
    const progressOf = createProgress(2, () => nowSec);
    return Object.entries(timesByStage).flatMap(([stage, times]) =>
        times.map((atSec) => {
            nowSec = atSec;
            return progressOf({ stage, made: ++made, kept: 0, left: 20 - made }).secondsLeft;
        }),
    );
};

it('forgets a slow start, and is not misled by lanes that finish together', () => {
    expect(promisesAt({ scan: [9, 9, 11, 11, 13] }).slice(3)).toEqual([18, 17]);
});

it('does not take the wait between the passes for a slower pace', () => {
    const promises = promisesAt({ scan: [2, 2, 4, 4], refine: [16, 16, 18, 18] });
    expect(promises.slice(3)).toEqual([18, 17, 16, 15, 14]);
});
