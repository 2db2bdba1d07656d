import { roundTimeLeft } from './time-left';

test.each([
    [null, 'unknown', 0, 0],
    [0, 'seconds', 0, 5],
    [43, 'seconds', 0, 45],
    [58, 'minutes', 1, 0],
    [100, 'both', 1, 45],
    [1290, 'minutes', 22, 0],
])('%s s left', (secondsLeft, wording, minutes, seconds) => {
    expect(roundTimeLeft(secondsLeft)).toEqual({ wording, minutes, seconds });
});
