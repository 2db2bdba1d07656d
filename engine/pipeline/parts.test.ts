import fc from 'fast-check';

import { joinParts, splitIntoParts, withoutMargins } from './parts';

const stretch = { startSec: 5, endSec: 200 };

/** What a measure sees of the rows inside one part and its margins. */
const seenFrom = ({ startSec, endSec }, rows) =>
    rows
        .filter((row) => row.tSec < endSec && (row.tSec >= startSec || row.endSec > startSec))
        .map((row) => ({
            ...row,
            tSec: Math.max(row.tSec, startSec),
            ...(row.endSec && { endSec: Math.min(row.endSec, endSec) }),
        }));

it('joins the parts into exactly the rows of the whole', () => {
    const starts = fc.integer({ min: 5, max: 199 });
    const spans = fc.array(fc.tuple(starts, fc.option(fc.integer({ min: 1, max: 120 }))));
    const check = (drawn) => {
        const rows = drawn.map(([tSec, length], id) => ({
            kind: 'guard',
            value: 'down',
            confidence: 1,
            detail: { id },
            tSec,
            ...(length && { endSec: Math.min(stretch.endSec, tSec + length) }),
        }));
        const parts = splitIntoParts(stretch, 36).map((part) => ({
            ...part,
            measurements: withoutMargins(seenFrom(part.withMargins, rows), part),
        }));
        expect(joinParts(parts).sort((a, b) => a.detail.id - b.detail.id)).toEqual(rows);
    };
    fc.assert(fc.property(spans, check), { seed: 11 });
});

it('lets no second count twice where two parts disagree', () => {
    const row = { kind: 'view', confidence: 1, tSec: 8, endSec: 15 };
    const joined = joinParts([
        { startSec: 0, endSec: 12, measurements: [{ ...row, value: 'usable' }] },
        { startSec: 12, endSec: 24, measurements: [{ ...row, value: 'hidden' }] },
    ]);
    expect(joined).toMatchObject([
        { value: 'usable', tSec: 8, endSec: 12 },
        { value: 'hidden', tSec: 12, endSec: 15 },
    ]);
});
