import type { Aspect } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import { REPORT_FORMAT, type Report } from '~/contract/report';
import type { Bout } from '~/contract/setup';

import { viewKind } from '../measures/view/kinds';
import { assessAspect, tooLittleTracked } from './assess-aspect';
import { meanConfidence, type Assessment } from './assess-finding';
import { clinchGroundAspect } from './clinch-ground';
import { gatherEvidence, type Evidence } from './evidence';
import { handsAspect } from './hands';
import { movementAspect } from './movement';
import { explain } from './obstacles';
import { pressureAspect } from './pressure';
import { punchesAspect } from './punches';
import { countPunchStats } from './punches/punch-stats';
import { rateReliability } from './reliability';
import type { AspectRule } from './rule';
import { stanceAspect } from './stance';
import { drawStrip } from './strip';

const ASPECTS: Record<Aspect, AspectRule> = {
    stance: stanceAspect,
    hands: handsAspect,
    punches: punchesAspect,
    movement: movementAspect,
    pressure: pressureAspect,
    clinch_ground: clinchGroundAspect,
};

const rateAnalysis = (
    assessments: Assessment[],
    evidence: Evidence,
): Pick<Report, 'reliability' | 'reliabilityReason'> => {
    const assessed = assessments.flatMap(({ confidence }) =>
        confidence === null ? [] : [{ confidence }],
    );
    if (assessed.length === 0) {
        const { reason } =
            tooLittleTracked(evidence) ??
            explain('Too little of the fight was seen.', [], evidence);
        return { reliability: 'not_assessed', reliabilityReason: reason };
    }
    const { reliability, reliabilityReason } = rateReliability({
        confidence: meanConfidence(assessed),
        coverage: evidence.coverage,
        cuts: evidence.cuts.length,
    });
    return { reliability, reliabilityReason: explain(reliabilityReason, [], evidence).reason };
};

/** The whole report, from Measurements alone. The device and the server both run it. */
export const buildReport = (measurements: readonly Measurement[], bout: Bout): Report => {
    const evidence = gatherEvidence(measurements, bout);
    const aspects = evidence.rules.tabs.map((tab) => assessAspect(ASPECTS[tab], tab, evidence));
    const assessments = aspects.flatMap((aspect) => aspect.assessments);
    const tabs = aspects.map(({ tab }) => tab);
    const counted = tabs.some(({ aspect, state }) => aspect === 'punches' && state === 'assessed');
    const { stretch, brokeAtSec } = evidence;
    return {
        format: REPORT_FORMAT,
        discipline: bout.discipline,
        stretch,
        ...(brokeAtSec !== undefined && { brokeAtSec }),
        ...rateAnalysis(assessments, evidence),
        views: drawStrip(evidence.rows(viewKind), stretch).map(({ value, ...span }) => ({
            ...span,
            view: value,
        })),
        viewSec: evidence.viewSec,
        cuts: evidence.cuts,
        slowMotion: evidence.slowMotion,
        tabs,
        findings: assessments.map(({ finding }) => finding),
        phases: evidence.phases,
        punchStats: counted ? countPunchStats(evidence) : [],
    };
};
