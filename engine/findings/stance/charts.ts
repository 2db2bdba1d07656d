import type { Chart } from '~/contract/charts';

import { stanceKind } from '../../measures/stance/stance-windows';
import type { Evidence } from '../evidence';
import { drawStrip } from '../strip';
import { lengthRows } from './length';
import { mainStanceOf } from './main-stance';
import { usualClass } from './posture';
import { LEAD_SIDE, standsSquare } from './stance-time';
import { weightRows } from './weight';

export const stanceCharts = (evidence: Evidence, assessed: ReadonlySet<string>): Chart[] => {
    const spans = drawStrip(evidence.rows(stanceKind), evidence.stretch).map(
        ({ value, ...span }) => ({
            ...span,
            stance: value,
        }),
    );
    const ribbon: Chart = { kind: 'stance_ribbon', spans, restsOn: ['main', 'switches'] };
    const main = mainStanceOf(evidence);
    if (!main || standsSquare(evidence)) return [ribbon];

    const length = assessed.has('length') ? usualClass(lengthRows(evidence)) : null;
    const weight = assessed.has('weight-rest') ? usualClass(weightRows(evidence, 'rest')) : null;
    return [
        ribbon,
        {
            kind: 'feet',
            leadSide: LEAD_SIDE[main],
            length: length?.value ?? null,
            weight: weight?.value ?? null,
            restsOn: ['main', ...(length ? ['length'] : []), ...(weight ? ['weight-rest'] : [])],
        },
    ];
};
