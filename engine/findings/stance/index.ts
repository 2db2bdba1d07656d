import { stanceWindowKind } from '../../measures/stance/stance-windows';
import type { AspectRule } from '../rule';

export const stanceAspect: AspectRule = {
    chances: (evidence) => evidence.rows(stanceWindowKind),
    needs: 'moments with both feet in view',
    blockedBy: ['feet_out', 'bad_angle', 'clinch_ground'],
    findings: [],
};
