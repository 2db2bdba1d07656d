import { groups } from 'd3-array';

import { guardHeightKind } from '../../measures/hands/guard-height';
import { LOOK_SEC } from '../../measures/runs';
import { hasStrikes, HIDES_HANDS } from '../needs';
import type { AspectRule } from '../rule';
import { handsCharts } from './charts';
import { drift } from './drift';
import { guardDown } from './guard-down';
import { guardHeight } from './guard-height';
import { guardStyle } from './guard-style';
import { otherHandByStrike, otherHandOnPunches } from './other-hand';
import { lowReturn, slowReturn } from './punch-return';
import { retreatGuard } from './retreat-guard';

export const handsAspect: AspectRule = {
    ruledOut: (evidence) =>
        hasStrikes(evidence)
            ? null
            : {
                  state: 'not_assessed',
                  reason: 'A striking guard is not assessed in grappling, where “guard” means a leg position.',
              },
    // A window is one chance, whether it shows one hand or both.
    chances: (evidence) =>
        groups(evidence.rows(guardHeightKind), ({ tSec }) => Math.floor(tSec / LOOK_SEC)).map(
            ([, [first]]) => first,
        ),
    needs: 'moments with the head and a hand in view',
    blockedBy: HIDES_HANDS,
    findings: [
        ...otherHandByStrike,
        otherHandOnPunches,
        guardDown('lead'),
        guardDown('rear'),
        guardDown('both'),
        guardStyle,
        guardHeight('lead'),
        guardHeight('rear'),
        lowReturn,
        slowReturn,
        retreatGuard,
        drift,
    ],
    charts: handsCharts,
};
