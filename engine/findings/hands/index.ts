import type { AspectRule } from '../rule';

export const handsAspect: AspectRule = {
    chances: () => [],
    needs: 'moments with the head and a hand in view',
    blockedBy: ['hands_hidden', 'clinch_ground'],
    findings: [],
};
