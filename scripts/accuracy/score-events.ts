import { range } from 'd3-array';
import { randomLcg, randomUniform } from 'd3-random';

import { otherFighter, type FighterName, type Labels } from './labels';
import { matchTimes } from './match-times';
import type { Answers, Subject, Verdict } from './verdict';

const CUT_REACH_SEC = 0.3;
const STRIKE_REACH_SEC = 0.25;
const RANDOM_DRAWS = 50;
const RANDOM_SEED = 0.5;

const FAMILIES: Record<string, string | null> = {
    jab: 'straight',
    cross: 'straight',
    overhand: 'hook',
    other: null,
    unclear: null,
};

type Timed = { tSec: number };
type StrikeLabels = NonNullable<Labels['strikes']>;

const familyOf = (type: string) => (type in FAMILIES ? FAMILIES[type] : type);

const timed = (times: number[]): Timed[] => times.map((tSec) => ({ tSec }));

const judge = (
    subject: Subject,
    { matched, missed, extra }: ReturnType<typeof matchTimes<Timed, Timed>>,
): Verdict[] => [
    ...matched.map(([{ tSec }]) => ({ subject, tSec, truth: subject, said: subject })),
    ...missed.map(({ tSec }) => ({ subject, tSec, truth: subject, said: null })),
    ...extra.map(({ tSec }) => ({ subject, tSec, truth: null, said: subject })),
];

export const scoreCuts = (labels: Labels, answers: Answers): Verdict[] =>
    judge('cut', matchTimes(timed(labels.cuts), timed(answers.cuts), CUT_REACH_SEC));

/** Ours that match only an unsure event, or lie where the labels say nothing, count neither way. */
const matchStrikes = <Ours extends Timed>(
    { fromSec, toSec, unreadable, events }: StrikeLabels,
    name: FighterName,
    ours: Ours[],
) => {
    const thrown = (sure: boolean) =>
        events.filter((event) => event.fighter === name && event.sure === sure);
    const result = matchTimes(thrown(true), ours, STRIKE_REACH_SEC);
    const extra = matchTimes(thrown(false), result.extra, STRIKE_REACH_SEC).extra.filter(
        ({ tSec }) =>
            tSec >= fromSec &&
            tSec <= toSec &&
            !unreadable.some(([from, to]) => tSec >= from && tSec <= to),
    );
    return { ...result, extra };
};

export const scoreStrikes = (
    { strikes }: Labels,
    name: FighterName,
    answers: Answers,
): Verdict[] => {
    if (!strikes) return [];
    const { fromSec, toSec } = strikes;
    const own = matchStrikes(strikes, name, answers.strikes);
    const details = own.matched.flatMap(([{ tSec, family, otherHand }, ours]): Verdict[] => [
        { subject: 'family', tSec, truth: familyOf(family), said: familyOf(ours.type) },
        {
            subject: 'other hand',
            tSec,
            truth: otherHand === 'up' || otherHand === 'down' ? otherHand : null,
            said: ours.otherHand,
        },
    ]);

    const randomTime = randomUniform.source(randomLcg(RANDOM_SEED))(fromSec, toSec);
    const labelled = answers.strikes.filter(({ tSec }) => tSec >= fromSec && tSec <= toSec);
    const byChance = range(RANDOM_DRAWS).flatMap(() =>
        judge('random strike', matchStrikes(strikes, name, timed(labelled.map(randomTime)))),
    );
    const opponents = matchStrikes(strikes, otherFighter(name), timed(answers.opponentStrikes));
    return [
        ...judge('strike', own),
        ...details.filter(({ truth }) => truth !== null),
        ...byChance,
        ...judge('opponent strike', opponents),
    ];
};
