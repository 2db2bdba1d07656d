import { hasStrikes, HIDES_STRIKES } from '../needs';
import type { AspectRule } from '../rule';
import { combinations } from './combinations';
import { favourite } from './favourite';
import { output } from './output';
import { pace } from './pace';
import { countedStrikes } from './strikes';
import { targets, targetsChart } from './targets';

export const punchesAspect: AspectRule = {
    ruledOut: (evidence) =>
        hasStrikes(evidence)
            ? null
            : {
                  state: 'not_applicable',
                  reason: `${evidence.rules.label} has no strikes to count.`,
              },
    needs: 'strikes seen',
    blockedBy: HIDES_STRIKES,
    chances: countedStrikes,
    findings: [output, favourite, targets, combinations, pace],
    pinned: 1,
    charts: (evidence) => [targetsChart(evidence)],
};
