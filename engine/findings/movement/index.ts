import type { AspectRule } from '../rule';

export const movementAspect: AspectRule = {
    chances: () => [],
    needs: 'moves',
    blockedBy: [],
    findings: [],
};
