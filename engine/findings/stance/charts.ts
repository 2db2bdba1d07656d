import type { Chart } from '~/contract/charts';

import { stanceKind } from '../../measures/stance/stance-windows';
import type { Evidence } from '../evidence';
import { drawStrip } from '../strip';
import { lengthRows } from './length';
import { LEAD_SIDE, mainStanceOf } from './main-stance';
import { usualClass } from './posture';
import { weightRows } from './weight';

export const stanceCharts = (evidence: Evidence, assessed: ReadonlySet<string>): Chart[] => {
    const main = mainStanceOf(evidence);
    if (!main) return [];
    const spans = drawStrip(evidence.rows(stanceKind), evidence.stretch).map(
        ({ value, ...span }) => ({
            ...span,
            stance: value,
        }),
    );
    const length = assessed.has('length') ? usualClass(lengthRows(evidence)) : null;
    const weight = assessed.has('weight-rest') ? usualClass(weightRows(evidence, 'rest')) : null;
    return [
        { kind: 'stance_ribbon', spans, restsOn: ['main', 'switches'] },
        {
            kind: 'feet',
            leadSide: LEAD_SIDE[main],
            length: length?.value ?? null,
            weight: weight?.value ?? null,
            restsOn: ['main', ...(length ? ['length'] : []), ...(weight ? ['weight-rest'] : [])],
        },
    ];
};
