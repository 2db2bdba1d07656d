import { rateReliability } from './reliability';

const GOOD = { confidence: 0.9, coverage: 0.9, cuts: 0 };

test.each([
    [{ confidence: 0.75 }, 'high'],
    [{ confidence: 0.749 }, 'medium'],
    [{ confidence: 0.5 }, 'medium'],
    [{ confidence: 0.499 }, 'low'],
    [{ coverage: 0.7 }, 'high'],
    [{ coverage: 0.699 }, 'medium'],
    [{ cuts: 2 }, 'high'],
    [{ cuts: 3 }, 'medium'],
    [{ cuts: 5 }, 'medium'],
    [{ cuts: 6 }, 'low'],
    [{ cuts: 40, confidence: 0.1, coverage: 0.1 }, 'low'],
])('%o is %s', (support, level) => {
    expect(rateReliability({ ...GOOD, ...support }).reliability).toBe(level);
});

test('the reason names what held the level down, and nothing else', () => {
    expect(rateReliability({ ...GOOD, coverage: 0.699, cuts: 4 }).reliabilityReason).toBe(
        'The fighter had to be found again after 4 cuts and tracking covered only 69% of the fight.',
    );
});
