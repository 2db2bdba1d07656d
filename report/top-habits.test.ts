import fc from 'fast-check';

import { aspectSchema } from '~/contract/disciplines';
import { reliabilitySchema } from '~/contract/report';
import { aFinding } from '~/test/reports/finding';

import { splitClaim, topHabits } from './top-habits';

const idsOf = (findings) => topHabits(findings).map(({ id }) => id);

test('another tab comes before a second habit of about the same weight', () => {
    const findings = [
        aFinding('hands.a', { importance: 0.9 }),
        aFinding('hands.b', { importance: 0.8 }),
        aFinding('pressure.a', { importance: 0.7 }),
    ];
    expect(idsOf(findings)).toEqual(['hands.a', 'pressure.a', 'hands.b']);
});

test('an opening with an idea comes before a plain fact of about the same weight', () => {
    const findings = [
        aFinding('stance.a', { importance: 0.9 }),
        aFinding('hands.a', { importance: 0.8, idea: 'Hook.' }),
    ];
    expect(idsOf(findings)).toEqual(['hands.a', 'stance.a']);
});

test('small habits fill three places and no more, and big ones up to five', () => {
    const all = (importance) => aspectSchema.options.map((tab) => aFinding(tab, { importance }));
    expect(idsOf(all(0.39))).toHaveLength(3);
    expect(idsOf(all(0.4))).toHaveLength(5);
});

test('only habits are chosen, and a Low one never while a better-supported one is behind it', () => {
    const finding = fc.record({
        aspect: fc.constantFrom(...aspectSchema.options),
        reliability: fc.constantFrom(...reliabilitySchema.options),
        importance: fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10),
    });
    const holds = (parts) => {
        const findings = parts.map((part, index) => aFinding(`${part.aspect}.${index}`, part));
        const habits = findings.filter((f) => f.importance > 0 && f.reliability !== 'not_assessed');
        const chosen = topHabits(findings);

        expect(habits).toEqual(expect.arrayContaining(chosen));
        expect(chosen.length).toBeGreaterThanOrEqual(Math.min(3, habits.length));
        const firstLow = chosen.findIndex(({ reliability }) => reliability === 'low');
        const better = habits.filter(({ reliability }) => reliability !== 'low');
        expect([-1, better.length]).toContain(firstLow);
    };
    fc.assert(fc.property(fc.array(finding, { maxLength: 12 }), holds), { seed: 6 });
});

test.each([
    ['Drops the right hand: 6 of 10 jabs.', 'Drops the right hand', '6 of 10 jabs.'],
    [
        'Guard down for 1:10, 0.6 s at a time. Most in range.',
        'Guard down for 1:10, 0.6 s at a time',
        'Most in range.',
    ],
    ['Bounces.', 'Bounces', ''],
])('“%s” splits after its habit, never inside a number', (text, headline, evidence) => {
    expect(splitClaim(text)).toEqual({ headline, evidence });
});
