import { mean } from 'd3-array';

import type { Aspect } from '~/contract/disciplines';
import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { Finding } from '~/contract/report';

import { clamp } from '../pose/geometry';
import { chooseChips } from './chips';
import type { Evidence } from './evidence';
import { explain, type Withheld } from './obstacles';
import { rateReliability } from './reliability';
import type { FindingRule, Observation } from './rule';

export interface Assessment {
    finding: Finding;
    /** `null` when not assessed. */
    confidence: number | null;
}

type Heading = Pick<Finding, 'id' | 'aspect' | 'title' | 'focus'>;

export const findingId = (aspect: Aspect, name: string): string => `${aspect}.${name}`;

export const notAssessed = (heading: Heading, { reason, advice }: Withheld): Assessment => ({
    confidence: null,
    finding: {
        ...heading,
        text: 'Not assessed.',
        reliability: 'not_assessed',
        reliabilityReason: reason,
        timestamps: [],
        figures: [],
        importance: 0,
        ...(advice && { advice }),
    },
});

export const tooFew = (
    { needs, blockedBy }: Pick<FindingRule, 'needs' | 'blockedBy'>,
    evidence: Evidence,
): Withheld => explain(`Too few ${needs}.`, blockedBy, evidence);

// Rounded, so that readings which all meet a threshold have a mean that meets it too.
export const meanConfidence = (observations: readonly Pick<Observation, 'confidence'>[]): number =>
    Math.round((mean(observations, ({ confidence }) => confidence) ?? 0) * 1e6) / 1e6;

export const assessFinding = (
    rule: FindingRule,
    aspect: Aspect,
    evidence: Evidence,
): Assessment | null => {
    if (rule.applies && !rule.applies(evidence)) return null;
    const heading = {
        id: findingId(aspect, rule.name),
        aspect,
        title: rule.title,
        focus: rule.focus,
    };

    const chances = rule.chances(evidence);
    if (chances.length < EVIDENCE_FLOOR.events) return notAssessed(heading, tooFew(rule, evidence));
    const statement = rule.state(chances, evidence);
    if (!statement) return null;
    if ('reason' in statement) return notAssessed(heading, statement);

    const { text, examples, importance, figures = [], idea } = statement;
    const chips = chooseChips(examples.length > 0 ? examples : chances, evidence.tracked);
    if (chips.length === 0) return notAssessed(heading, tooFew(rule, evidence));
    const captions = chips.flatMap(({ caption }) => caption ?? []);
    const confidence = statement.confidence ?? meanConfidence(chances);
    const { coverage, cuts } = evidence;
    return {
        confidence,
        finding: {
            ...heading,
            text,
            ...rateReliability({ confidence, coverage, cuts: cuts.length }),
            timestamps: chips.map(({ tSec }) => tSec),
            ...(captions.length > 0 && { captions }),
            figures,
            importance: clamp(importance),
            ...(idea && { idea }),
        },
    };
};
