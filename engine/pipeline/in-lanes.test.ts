import { setImmediate } from 'node:timers/promises';

import { range } from 'd3-array';

import { mapInLanes } from './in-lanes';

it.each([0, 1, 3, 17])('maps %i items once each, keeping their order', async (count) => {
    const work = jest.fn((item) => setImmediate(item * 2));
    expect(await mapInLanes(range(count), 4, work)).toEqual(range(0, count * 2, 2));
    expect(work).toHaveBeenCalledTimes(count);
});

it('takes neighbours in order, then the rest of a lane that is held up', async () => {
    const order = [];
    await mapInLanes(range(8), 2, async (item) => {
        order.push(item);
        if (item === 0) await setImmediate();
    });
    expect(order).toEqual([0, 4, 5, 6, 7, 2, 3, 1]);
});

it('starts nothing more after a failure', async () => {
    const work = jest.fn((item) =>
        item === 0 ? Promise.reject(new Error('broke')) : setImmediate(),
    );
    await expect(mapInLanes(range(20), 2, work)).rejects.toThrow('broke');
    expect(work).toHaveBeenCalledTimes(2);
});
