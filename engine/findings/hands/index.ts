import { groups } from 'd3-array';

import { guardHeightKind } from '../../measures/hands/guard-height';
import { LOOK_SEC } from '../../measures/runs';
import type { AspectRule } from '../rule';
import { handsCharts } from './charts';
import { drift } from './drift';
import { guardDown } from './guard-down';
import { guardHeight } from './guard-height';
import { guardStyle } from './guard-style';
import { HAND_BLOCKERS } from './naming';
import { otherHandByStrike, otherHandOnPunches } from './other-hand';
import { lowReturn, slowReturn } from './punch-return';
import { retreatGuard } from './retreat-guard';

export const handsAspect: AspectRule = {
    ruledOut: ({ rules }) =>
        rules.strikes.length > 0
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
    blockedBy: HAND_BLOCKERS,
    findings: [
        ...otherHandByStrike,
        otherHandOnPunches,
        guardDown('lead'),
        guardDown('rear'),
        guardDown('both'),
        guardHeight('lead'),
        guardHeight('rear'),
        guardStyle,
        lowReturn,
        slowReturn,
        retreatGuard,
        drift,
    ],
    charts: handsCharts,
};
