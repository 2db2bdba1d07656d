import type { ChartOf } from '~/contract/charts';

import type { Evidence } from './evidence';
import { isFairSample, isStrongHabit, isUsual } from './habit';
import { hasStrikes, sidewaysMoves } from './needs';
import type { FindingRule, Observation, Statement } from './rule';
import { listed } from './words';

/** One of the things that a fighter may do in a situation. */
interface Choice {
    /** As in "backs away". */
    does: string;
    label: string;
    /** How much it matters for a game plan if the fighter always does it. */
    importance: number;
    idea?: string;
    /** It would also be read if the fighter stepped aside and the camera did not show it. */
    isNoSidestep?: boolean;
}

export type Choices<Value extends string> = Record<Value, Choice>;

type Chosen<Value> = Observation & { value: Value };

/** A habit is also done this many times as often as anything else. */
const CLEAR_LEAD = 1.5;

const LOW_CAMERA = 'No sideways move was seen at all, and a low camera can hide them.';

/** Every choice, even one never made, commonest first. */
const countChoices = <Value extends string>(rows: Chosen<Value>[], choices: Choices<Value>) =>
    Object.entries<Choice>(choices)
        .map(([value, choice]) => {
            const examples = rows.filter((row) => row.value === value);
            return { ...choice, examples, count: examples.length };
        })
        .sort((a, b) => b.count - a.count);

interface Wording {
    /** Opens the sentence, as in "Under pressure". */
    situation: string;
    /** What is counted, as in "times". */
    unit: string;
    evidence: Evidence;
}

/** Names the fighter's habit among the choices, or says that there is none. */
export const stateChoice = <Value extends string>(
    rows: Chosen<Value>[],
    choices: Choices<Value>,
    { situation, unit, evidence }: Wording,
): Statement => {
    const [most, ...rest] = countChoices(rows, choices).filter(({ count }) => count > 0);
    const share = most.count / rows.length;
    const outOf = `${most.count} of ${rows.length}`;
    const others = listed(rest.map(({ does, count }) => `${does} (${count})`));
    const leads = most.count >= CLEAR_LEAD * (rest.at(0)?.count ?? 0);
    if (!leads || !isStrongHabit(most.count, rows.length)) {
        const verdict = isFairSample(rows.length)
            ? 'shows no clear habit'
            : 'seen too few times to tell a habit';
        return {
            text: `${situation}, ${verdict}: ${most.does} (${outOf} ${unit}), but also ${others}.`,
            examples: most.examples,
            importance: 0,
        };
    }
    const doubted = most.isNoSidestep && sidewaysMoves(evidence).length === 0;
    const habit = isUsual(most.count, rows.length) ? `usually ${most.does}` : most.does;
    return {
        text: `${situation}, ${habit}: ${outOf} ${unit}.${others && ` Also ${others}.`}${doubted ? ` ${LOW_CAMERA}` : ''}`,
        examples: most.examples,
        importance: doubted ? 0 : most.importance * share,
        figures: [{ value: outOf, label: most.label }],
        // The ideas are about striking.
        idea: hasStrikes(evidence) && !doubted ? most.idea : undefined,
    };
};

export const chartChoices = <Value extends string>(
    { name, title }: FindingRule,
    rows: Chosen<Value>[],
    choices: Choices<Value>,
): ChartOf<'shares'> => ({
    kind: 'shares',
    title,
    restsOn: [name],
    rows: countChoices(rows, choices).map(({ label, count }) => ({
        label,
        share: count / rows.length,
        figure: `${count} of ${rows.length}`,
    })),
});
