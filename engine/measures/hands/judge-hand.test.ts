import { judgeHand } from './judge-hand';

const PLAIN_VIEW = {
    coarseScore: 0.6,
    visibility: 0.9,
    forearmLength: 0.5,
    forearmRise: 0.15,
    armsConfusable: 0,
    behindBody: 0,
};

it('calls a hand on either side of the line, but not on it', () => {
    const calls = [0.05, 0.005, -0.005, -0.05].map(
        (height) => judgeHand({ ...PLAIN_VIEW, height }).guard,
    );
    expect(calls).toEqual(['up', null, null, 'down']);
});
