import { createPreviews } from './previews';

test('of the requests that pile up during a drag, serves only the newest', async () => {
    const make = jest.fn(async (_name, tSec) => `picture-${tSec}`);
    const { near } = createPreviews(make);
    expect(await Promise.all([1, 2, 3].map((tSec) => near('a', tSec)))).toEqual([
        null,
        null,
        'picture-3',
    ]);
    expect(make).toHaveBeenCalledTimes(1);
});
