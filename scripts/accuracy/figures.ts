import { max, sum } from 'd3-array';

import { isRight, type Subject, type Verdict } from './verdict';

type Figure = (verdicts: Verdict[]) => string;

const count = (verdicts: Verdict[], test: (verdict: Verdict) => boolean) =>
    verdicts.filter(test).length;

const isAnswered = ({ said }: Verdict) => said !== null;

const share = (part: number, whole: number) =>
    whole > 0 ? `${((100 * part) / whole).toFixed(1)}% (${part}/${whole})` : '-';

const answered: Figure = (verdicts) => share(count(verdicts, isAnswered), verdicts.length);

const rightOfAll: Figure = (verdicts) => share(count(verdicts, isRight), verdicts.length);

const rightOfAnswered: Figure = (verdicts) => rightOfAll(verdicts.filter(isAnswered));

const raisedCalledDown: Figure = (verdicts) => {
    const raised = verdicts.filter((verdict) => verdict.truth === 'up' && isAnswered(verdict));
    return share(raised.length - count(raised, isRight), raised.length);
};

const kappa: Figure = (verdicts) => {
    const given = verdicts.filter(isAnswered);
    const rate = (test: (verdict: Verdict) => boolean) => count(given, test) / given.length;
    const byChance = sum(
        new Set(given.map(({ truth }) => truth)),
        (value) => rate(({ truth }) => truth === value) * rate(({ said }) => said === value),
    );
    const value = (rate(isRight) - byChance) / (1 - byChance);
    return Number.isFinite(value) ? value.toFixed(2) : '-';
};

const f1: Figure = (verdicts) => {
    const found = count(verdicts, isRight);
    return verdicts.length > 0 ? ((2 * found) / (verdicts.length + found)).toFixed(2) : '-';
};

/** With the events found, of the true ones, and the false alarms. */
const f1WithCounts: Figure = (verdicts) => {
    const truths = count(verdicts, ({ truth }) => truth !== null);
    const counts = `${count(verdicts, isRight)}/${truths} +${verdicts.length - truths}`;
    return verdicts.length > 0 ? `${f1(verdicts)} (${counts})` : '-';
};

const FIGURES: [label: string, subjects: Subject[], figure: Figure][] = [
    ['Right fighter', ['fighter', 'nobody'], rightOfAnswered],
    ['Coverage', ['fighter'], rightOfAll],
    ['Hidden fighter claimed', ['hidden fighter'], answered],
    ['Cuts, F1', ['cut'], f1WithCounts],
    ['Main stance right', ['main stance'], rightOfAll],
    ['Stance answered', ['stance'], answered],
    ['Stance right', ['stance'], rightOfAnswered],
    ['Guard answered', ['guard'], answered],
    ['Guard, kappa', ['guard'], kappa],
    ['Raised hands called down', ['guard'], raisedCalledDown],
    ['Strikes, F1', ['strike'], f1WithCounts],
    ['Random times, F1', ['random strike'], f1],
    ['Strike family answered', ['family'], answered],
    ['Strike family right', ['family'], rightOfAnswered],
    ['Other hand answered', ['other hand'], answered],
    ['Other hand right', ['other hand'], rightOfAnswered],
    ['Opponent’s strikes, F1', ['opponent strike'], f1WithCounts],
];

export const figuresOf = (verdicts: Verdict[]): Record<string, string> =>
    Object.fromEntries(
        FIGURES.map(([label, subjects, figure]) => [
            label,
            figure(verdicts.filter(({ subject }) => subjects.includes(subject))),
        ]),
    );

/** A Markdown table: the pooled figures, then a column for each clip. */
export const tabulate = (byClip: Map<string, Verdict[]>): string => {
    const pooled: [string, Verdict[]] = ['Pooled', [...byClip.values()].flat()];
    const columns = [
        ['Figure', ...FIGURES.map(([label]) => label)],
        ...[pooled, ...byClip].map(([clip, own]) => [clip, ...Object.values(figuresOf(own))]),
    ].map(([head, ...cells]) => {
        const width = max([head, ...cells], (cell) => cell.length) ?? 0;
        return [head, '-'.repeat(width), ...cells].map((cell) => cell.padEnd(width));
    });
    return columns[0]
        .map((_, row) => `| ${columns.map((column) => column[row]).join(' | ')} |`)
        .join('\n');
};
