import { majority } from '../../commonest';
import type { Evidence } from '../evidence';
import { isUsual } from '../habit';
import { defineFinding, type Observation } from '../rule';
import { SIDE_ON } from './stance-time';

export interface Classed<Class> extends Observation {
    kind: Class;
}

interface Posture<Class extends string> {
    name: string;
    title: string;
    needs?: string;
    rows(evidence: Evidence): Classed<Class>[];
    /** Reads after "of the 12". */
    outOf?: string;
    classes: Record<Class, { label: string; habit: string; importance: number; idea?: string }>;
}

export const usualClass = <Class>(rows: Classed<Class>[]) => majority(rows, ({ kind }) => kind);

/** Sorts a measure into three classes by two bounds. The plainest cases make the first chips. */
export const classify = <Class>(
    rows: readonly (Observation & { value: number })[],
    [low, middle, high]: readonly [Class, Class, Class],
    [from, to]: readonly [number, number],
): Classed<Class>[] =>
    rows.map(({ tSec, value, confidence }) => {
        const fromBound = Math.min(Math.abs(value - from), Math.abs(value - to)) / (to - from);
        return {
            tSec,
            kind: value < from ? low : value > to ? high : middle,
            confidence: confidence * Math.min(1, 0.6 + 1.2 * fromBound),
        };
    });

/** A finding that names the fighter's usual class of some posture. */
export const postureFinding = <Class extends string>({
    rows,
    classes,
    outOf = 'moments checked',
    ...heading
}: Posture<Class>) =>
    defineFinding({
        ...SIDE_ON,
        ...heading,
        chances: rows,
        state: (seen) => {
            const usual = usualClass(seen);
            if (!usual) {
                const counts = Object.entries<{ label: string }>(classes).flatMap(
                    ([kind, { label }]) => {
                        const count = seen.filter((row) => row.kind === kind).length;
                        return count > 0 ? [`${label.toLowerCase()} in ${count}`] : [];
                    },
                );
                const text = `No fixed habit. Of the ${seen.length} ${outOf}: ${counts.join(', ')}.`;
                return { text, examples: [], importance: 0 };
            }
            const { label, habit, importance, idea } = classes[usual.value];
            const strong = isUsual(usual.items.length, seen.length);
            return {
                text: `${habit}: ${usual.items.length} of the ${seen.length} ${outOf}.`,
                examples: usual.items,
                figures: [{ value: label, label: 'most often' }],
                idea: strong ? idea : undefined,
                importance: strong ? importance : importance / 2,
            };
        },
    });
