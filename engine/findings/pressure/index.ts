import type { AspectRule } from '../rule';
import { answersChart, firstAnswer } from './first-answer';

export const pressureAspect: AspectRule = {
    chances: firstAnswer.chances,
    needs: firstAnswer.needs,
    blockedBy: firstAnswer.blockedBy,
    findings: [firstAnswer],
    charts: (evidence) => [answersChart(evidence)],
};
