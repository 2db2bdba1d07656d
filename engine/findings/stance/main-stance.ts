import { greatest, groups } from 'd3-array';

import { stanceWindowKind } from '../../measures/stance/stance-windows';
import type { Evidence } from '../evidence';

export const mainStanceOf = (evidence: Evidence): 'orthodox' | 'southpaw' | null => {
    const seen = evidence
        .rows(stanceWindowKind)
        .flatMap(({ value }) => (value === 'square' ? [] : value));
    return (
        greatest(
            groups(seen, (stance) => stance),
            ([, same]) => same.length,
        )?.[0] ?? null
    );
};
