import { groups } from 'd3-array';

import type { StrikeType } from '~/contract/disciplines';
import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { Focus } from '~/contract/report';

import { otherHandKind } from '../../measures/hands/other-hand';
import type { RowOf } from '../../measures/kind';
import type { Evidence } from '../evidence';
import { cautiousShare, isHabit, isRare, isStrongHabit } from '../habit';
import { HIDES_HANDS } from '../needs';
import { explain, type Withheld } from '../obstacles';
import { countedStrikes } from '../punches/strikes';
import { defineFinding, type Statement } from '../rule';
import { listed, times } from '../words';
import { handName, punchOver } from './naming';
import { rearDoubt } from './rear-doubt';

type Thrown = RowOf<typeof otherHandKind>;

interface Occasion {
    name: string;
    /** "when jabbing". */
    when: string;
    many: string;
    types: readonly StrikeType[];
    focus: Focus;
}

const thrownOn = (occasion: Occasion) => ({
    name: `other-hand-${occasion.name}`,
    title: `Other hand ${occasion.when}`,
    focus: occasion.focus,
    needs: `${occasion.many} with the other hand in view`,
    blockedBy: HIDES_HANDS,
});

const countThrown = (evidence: Evidence, { types }: Occasion) =>
    countedStrikes(evidence).filter(({ value }) => types.includes(value)).length;

/** The count is out of all the rows, so a hand is named only when they all speak of one role. */
const nameHand = (rows: Thrown[], shown: Thrown[], { types }: Occasion): string => {
    const { role } = rows[0].detail;
    if (rows.every(({ detail }) => detail.role === role)) return handName(role, shown);
    return types.includes('kick') ? 'hand opposite the kick' : 'other hand';
};

const stateOtherHand = (
    rows: Thrown[],
    occasion: Occasion,
    evidence: Evidence,
): Statement | Withheld => {
    const { name, when, many } = occasion;
    const outOf = `of the ${rows.length} ${many} where it was visible`;
    const down = rows.filter(({ value }) => value !== 'up');
    const dropped = down.filter(({ value }) => value === 'dropped');
    const alreadyLow = down.filter(({ value }) => value === 'already_low');
    const figure = (count: number, label: string) => [
        { value: `${count} of ${rows.length}`, label },
    ];

    if (isRare(down.length, rows.length)) {
        const up = rows.filter(({ value }) => value === 'up');
        // A dropped hand is harder to see than a raised one, so a thin sample flatters it.
        if (rows.length * 2 < countThrown(evidence, occasion)) {
            return explain(`The other hand was hidden on most ${many}.`, HIDES_HANDS, evidence);
        }
        const doubt = up.some(({ detail }) => detail.role === 'rear') && rearDoubt(evidence);
        if (doubt) return doubt;
        return {
            text: `Keeps the ${nameHand(rows, up, occasion)} up ${when}: ${up.length} ${outOf}.`,
            examples: up,
            figures: figure(up.length, `${many} with the hand up`),
            importance: 0,
        };
    }
    if (!isHabit(down.length, rows.length)) {
        return {
            text: `No clear habit ${when}: the ${nameHand(rows, down, occasion)} was down on ${down.length} ${outOf}.`,
            examples: down,
            importance: 0,
        };
    }
    const drops = isHabit(dropped.length, rows.length) && dropped.length * 2 >= down.length;
    const examples = drops ? dropped : down;
    const hand = nameHand(rows, examples, occasion);
    const parts = [
        alreadyLow.length > 0 &&
            `was already low ${drops ? `on ${alreadyLow.length} more` : times(alreadyLow.length)}`,
        !drops && dropped.length > 0 && `dropped ${times(dropped.length)}`,
    ].filter((part) => part !== false);
    const allTold = drops || alreadyLow.length + dropped.length === down.length;
    const opening = allTold ? ' It' : ' Where the moment before was seen, it';
    return {
        text:
            `${drops ? `Drops the ${hand}` : `Has the ${hand} down`} ${when}: ${examples.length} ${outOf}.` +
            (parts.length > 0 ? `${opening} ${listed(parts)}.` : ''),
        examples,
        figures: figure(examples.length, `${many} with the hand ${drops ? 'dropped' : 'down'}`),
        idea: isStrongHabit(examples.length, rows.length)
            ? `Meet the ${name} with a ${punchOver(examples)}.`
            : undefined,
        importance: (drops ? 0.65 : 0.3) + 0.4 * cautiousShare(examples.length, rows.length),
    };
};

const ofTypes = (rows: Thrown[], { types }: Occasion) =>
    rows.filter(({ detail }) => types.includes(detail.strike));

const BY_STRIKE: Occasion[] = [
    { name: 'jab', when: 'when jabbing', many: 'jabs', types: ['jab'], focus: 'rear_hand' },
    { name: 'cross', when: 'on the cross', many: 'crosses', types: ['cross'], focus: 'lead_hand' },
    { name: 'hook', when: 'when hooking', many: 'hooks', types: ['hook'], focus: 'both_hands' },
    {
        name: 'overhand',
        when: 'on the overhand',
        many: 'overhands',
        types: ['overhand'],
        focus: 'both_hands',
    },
    {
        name: 'uppercut',
        when: 'on the uppercut',
        many: 'uppercuts',
        types: ['uppercut'],
        focus: 'both_hands',
    },
    { name: 'kick', when: 'when kicking', many: 'kicks', types: ['kick'], focus: 'both_hands' },
];

/** One finding for each strike that the fighter throws often enough to ask the question. */
export const otherHandByStrike = BY_STRIKE.map((occasion) =>
    defineFinding({
        ...thrownOn(occasion),
        applies: (evidence) => countThrown(evidence, occasion) >= EVIDENCE_FLOOR.events,
        chances: (evidence) => ofTypes(evidence.rows(otherHandKind), occasion),
        state: (rows, evidence) => stateOtherHand(rows, occasion, evidence),
    }),
);

const ANY_PUNCH: Occasion = {
    name: 'punch',
    when: 'when punching',
    many: 'punches',
    types: ['jab', 'cross', 'hook', 'overhand', 'uppercut', 'other'],
    focus: 'both_hands',
};

/** All punches together, so that a fighter who throws few of each kind is still assessed. */
export const otherHandOnPunches = defineFinding({
    ...thrownOn(ANY_PUNCH),
    chances: (evidence) => ofTypes(evidence.rows(otherHandKind), ANY_PUNCH),
    state: (rows, evidence) => {
        const statement = stateOtherHand(rows, ANY_PUNCH, evidence);
        if ('reason' in statement) return statement;
        const toldApart = groups(rows, ({ detail }) => detail.strike)
            .filter(([type, same]) => type !== 'other' && same.length >= EVIDENCE_FLOOR.events)
            .flatMap(([, same]) => same);
        const told = new Set<unknown>(toldApart);
        const untold = statement.examples.filter((example) => !told.has(example));
        if (told.size > 0 && untold.length < EVIDENCE_FLOOR.events) return null;
        return { ...statement, importance: statement.importance * 0.8 };
    },
});
