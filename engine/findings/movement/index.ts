import type { AspectRule } from '../rule';
import { afterStriking, afterStrikingChart } from './after-striking';
import { circling } from './circling';
import { direction, directionChart } from './direction';
import { straightRetreats } from './straight-retreats';

export const movementAspect: AspectRule = {
    chances: direction.chances,
    needs: direction.needs,
    blockedBy: direction.blockedBy,
    findings: [direction, circling, straightRetreats, afterStriking],
    charts: (evidence) => [directionChart(evidence), afterStrikingChart(evidence)],
};
