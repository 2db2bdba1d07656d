import type { AspectRule } from '../rule';

export const clinchGroundAspect: AspectRule = {
    chances: () => [],
    needs: 'moments in contact',
    blockedBy: [],
    findings: [],
};
