import type { Chart } from '~/contract/charts';
import type { Figure, Focus, Tab, View } from '~/contract/report';

import type { Evidence } from './evidence';
import type { Withheld } from './obstacles';

export interface Observation {
    tSec: number;
    confidence: number;
}

export interface Example extends Observation {
    /** Shown beside its chip. Give all of a finding's examples one, or none. */
    caption?: string;
}

export interface Statement {
    /** The situation, the habit and n of N, with no pronoun for the fighter. */
    text: string;
    /**
     * Moments that show what the text says; the highest `confidence` is the first chip. For a
     * measured zero leave it empty, and the chips show the chances.
     */
    examples: readonly Example[];
    /** 0 for what is ordinary or said by another finding, which keeps it out of the top habits. */
    importance: number;
    figures?: Figure[];
    idea?: string;
    /** Set where the examples, not the chances, decide how likely the claim is to be right. */
    confidence?: number;
}

/** What must have been seen for something to be assessed. */
interface Needs<Chance> {
    /** The chances to observe it: the N of "n of N". */
    chances(evidence: Evidence): Chance[];
    /** Reads after "Too few", as in "jabs with the rear hand in view". */
    needs: string;
    /** The views, besides a lost fighter, that take such chances away. */
    blockedBy: readonly View[];
}

/** One claim of the report. */
export interface FindingRule<Chance extends Observation = Observation> extends Needs<Chance> {
    /** Unique within its aspect. Hidden findings are kept by it, so it never changes. */
    name: string;
    title: string;
    focus: Focus;
    /** False leaves the finding out, where even "not assessed" would be noise. */
    applies?(evidence: Evidence): boolean;
    /** Called only with enough chances. `null` when there is nothing worth saying. */
    state(chances: Chance[], evidence: Evidence): Statement | Withheld | null;
}

/** One tab of the report. */
export interface AspectRule extends Needs<Observation> {
    /** Set where the discipline, not the footage, rules the aspect out. */
    ruledOut?(
        evidence: Evidence,
    ): { state: Exclude<Tab['state'], 'assessed'>; reason: string } | null;
    /** The first `pinned` stay in front; the rest are ordered by importance. */
    findings: readonly FindingRule[];
    pinned?: number;
    /** `assessed` and `restsOn` hold findings' names. A chart goes when one it rests on is not assessed. */
    charts?(evidence: Evidence, assessed: ReadonlySet<string>): Chart[];
}

/** Infers the type of a rule's chances. */
export const defineFinding = <Chance extends Observation>(rule: FindingRule<Chance>): FindingRule =>
    rule;
