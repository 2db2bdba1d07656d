import { greatest } from 'd3-array';

import type { Finding } from '~/contract/report';

const FEWEST = 3;
const MOST = 5;
/** Past the first three, a habit must matter this much to earn a place. */
const WORTH_A_PLACE = 0.4;
const MEDIUM_WEIGHT = 0.85;
/** A habit that can be drilled against comes before a plain fact. */
const NO_IDEA_WEIGHT = 0.75;
/** Each habit already taken from a tab discounts that tab's next one. */
const REPEAT_WEIGHT = 0.65;

const isHabit = ({ reliability, importance, timestamps }: Finding) =>
    reliability !== 'not_assessed' && importance > 0 && timestamps.length > 0;

/** At most 1 for a Low finding, and over 1 for any other. */
const standing = ({ aspect, importance, reliability, idea }: Finding, chosen: Finding[]) => {
    const repeats = chosen.filter((habit) => habit.aspect === aspect).length;
    const worth = importance * (idea ? 1 : NO_IDEA_WEIGHT) * REPEAT_WEIGHT ** repeats;
    return reliability === 'low' ? worth : 1 + worth * (reliability === 'high' ? 1 : MEDIUM_WEIGHT);
};

/** What a coach reads in fight week: three to five habits, or as many as there are. */
export const topHabits = (findings: readonly Finding[]): Finding[] => {
    const open = new Set(findings.filter(isHabit));
    const chosen: Finding[] = [];
    const earnsPlace = ({ reliability, importance }: Finding) =>
        chosen.length < FEWEST || (reliability !== 'low' && importance >= WORTH_A_PLACE);
    while (chosen.length < MOST) {
        const next = greatest([...open].filter(earnsPlace), (habit) => standing(habit, chosen));
        if (!next) break;
        chosen.push(next);
        open.delete(next);
    }
    return chosen;
};

/** A claim reads "the habit: n of N". The habit is set large, and the rest follows it. */
export const splitClaim = (text: string): { headline: string; evidence: string } => {
    const [, headline = text, rest = ''] = /^(.+?)[:.](?: (.*))?$/.exec(text) ?? [];
    return { headline, evidence: rest.charAt(0).toUpperCase() + rest.slice(1) };
};
