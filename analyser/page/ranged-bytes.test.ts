import fc from 'fast-check';

import { MAX_RANGE_BYTES } from '../protocol/messages';
import { createRangedBytes } from './ranged-bytes';

const FILE = Buffer.alloc(2.5 * MAX_RANGE_BYTES, 'a pattern whose length divides no block');
const serve = () => jest.fn(async (start, end) => FILE.subarray(start, end));

test('any range gives its bytes, and no block is asked for twice', async () => {
    const ask = serve();
    const { read } = createRangedBytes(FILE.length, ask);
    const nearAnEdge = fc
        .tuple(fc.constantFrom(0, 1, 2, 2.5), fc.integer({ min: -3, max: 3 }))
        .map(([blocks, off]) => Math.max(0, Math.min(FILE.length, blocks * MAX_RANGE_BYTES + off)));
    await fc.assert(
        fc.asyncProperty(nearAnEdge, nearAnEdge, async (a, b) => {
            const [start, end] = [Math.min(a, b), Math.max(a, b)];
            return FILE.subarray(start, end).equals(await read(start, end));
        }),
        { seed: 7 },
    );
    expect(ask).toHaveBeenCalledTimes(3);
});

test('asks again for a block that failed', async () => {
    const { read } = createRangedBytes(
        FILE.length,
        serve().mockRejectedValueOnce(new Error('Busy')),
    );
    await expect(read(2, 9)).rejects.toThrow('Busy');
    expect(String(Buffer.from(await read(2, 9)))).toBe('pattern');
});
