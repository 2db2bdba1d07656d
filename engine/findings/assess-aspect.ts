import { ASPECT_LABELS, type Aspect } from '~/contract/disciplines';
import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { Tab } from '~/contract/report';

import { assessFinding, findingId, notAssessed, tooFew, type Assessment } from './assess-finding';
import type { Evidence } from './evidence';
import { explain, type Withheld } from './obstacles';
import type { AspectRule } from './rule';

/** Why nothing at all can be assessed, or `null` when the fighter was tracked for long enough. */
export const tooLittleTracked = (evidence: Evidence): Withheld | null => {
    const { trackedSec } = EVIDENCE_FLOOR;
    if (evidence.trackedSec >= trackedSec) return null;
    const seen = Math.floor(evidence.trackedSec);
    return explain(
        `The fighter was tracked for ${seen} s, and ${trackedSec} s are needed.`,
        [],
        evidence,
    );
};

const tooFewEvents = (rule: AspectRule, evidence: Evidence): Withheld | null =>
    rule.chances(evidence).length < EVIDENCE_FLOOR.events ? tooFew(rule, evidence) : null;

/** Above the standing of any other finding. */
const PINNED = 3;

const standing = ({ finding, confidence }: Assessment) =>
    confidence === null ? -1 : finding.importance + (finding.reliability === 'low' ? 0 : 1);

export const assessAspect = (
    rule: AspectRule,
    aspect: Aspect,
    evidence: Evidence,
): { tab: Tab; assessments: Assessment[] } => {
    const withhold = (why: Withheld) => ({
        tab: { ...why, state: 'not_assessed', aspect } as const,
        assessments: [
            notAssessed(
                { id: aspect, aspect, title: ASPECT_LABELS[aspect], focus: 'fighter' },
                why,
            ),
        ],
    });

    const ruledOut = rule.ruledOut?.(evidence);
    if (ruledOut?.state === 'not_applicable') {
        return { tab: { state: ruledOut.state, aspect, reason: ruledOut.reason }, assessments: [] };
    }
    const withheld = ruledOut ?? tooLittleTracked(evidence) ?? tooFewEvents(rule, evidence);
    if (withheld) return withhold(withheld);

    const assessed = new Set<string>();
    const ranked = rule.findings.flatMap((finding, index) => {
        const assessment = assessFinding(finding, aspect, evidence);
        if (!assessment) return [];
        if (assessment.confidence !== null) assessed.add(finding.name);
        const pinned = assessment.confidence !== null && index < (rule.pinned ?? 0);
        return [{ assessment, rank: pinned ? PINNED : standing(assessment) }];
    });
    if (assessed.size === 0) {
        return withhold(tooFew(rule, evidence));
    }
    const charts = (rule.charts?.(evidence, assessed) ?? [])
        .filter(({ restsOn }) => restsOn.every((name) => assessed.has(name)))
        .map((chart) => ({
            ...chart,
            restsOn: chart.restsOn.map((name) => findingId(aspect, name)),
        }));
    return {
        tab: { state: 'assessed', aspect, charts },
        assessments: ranked.sort((a, b) => b.rank - a.rank).map(({ assessment }) => assessment),
    };
};
