import type { AspectRule } from '../rule';

export const pressureAspect: AspectRule = {
    chances: () => [],
    needs: 'advances or attacks by the opponent',
    blockedBy: [],
    findings: [],
};
