import { pairs } from 'd3-array';
import fc from 'fast-check';

import { contains, joinSpans, spanAt, subtractSpans } from './spans';

const spans = fc.array(
    fc
        .tuple(fc.nat(100), fc.integer({ min: 1, max: 30 }))
        .map(([startSec, length]) => ({ startSec, endSec: startSec + length })),
);

test('joining and subtracting spans keep exactly the times that they should', () => {
    fc.assert(
        fc.property(spans, spans, fc.nat(130), (kept, holes, tSec) => {
            const rest = subtractSpans(joinSpans(kept), holes);
            const inside = (list) => list.some((span) => contains(span, tSec));
            expect(spanAt(rest, tSec) !== undefined).toBe(inside(kept) && !inside(holes));
            expect(pairs(rest).every(([a, b]) => a.endSec < b.startSec)).toBe(true);
        }),
        { seed: 1 },
    );
});
