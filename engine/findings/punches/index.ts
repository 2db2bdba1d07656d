import type { AspectRule } from '../rule';
import { combinations } from './combinations';
import { favourite } from './favourite';
import { output } from './output';
import { pace } from './pace';
import { countedStrikes, HIDES_STRIKES } from './strikes';
import { targets, targetsChart } from './targets';

export const punchesAspect: AspectRule = {
    ruledOut: ({ rules }) =>
        rules.strikes.length === 0
            ? { state: 'not_applicable', reason: `${rules.label} has no strikes to count.` }
            : null,
    needs: 'strikes seen',
    blockedBy: HIDES_STRIKES,
    chances: countedStrikes,
    findings: [output, favourite, targets, combinations, pace],
    pinned: 1,
    charts: (evidence, assessed) => (assessed.has(targets.name) ? [targetsChart(evidence)] : []),
};
