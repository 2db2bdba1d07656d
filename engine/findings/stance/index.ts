import type { AspectRule } from '../rule';
import { blading } from './blading';
import { change } from './change';
import { stanceCharts } from './charts';
import { crossingFeet, squaringUp } from './foot-faults';
import { footwork } from './footwork';
import { leadHand } from './lead-hand';
import { stanceLength } from './length';
import { mainStance } from './main-stance';
import { matchup } from './matchup';
import { FEET_IN_VIEW } from './stance-time';
import { switches } from './switches';
import { weight } from './weight';

export const stanceAspect: AspectRule = {
    ...FEET_IN_VIEW,
    findings: [
        mainStance,
        switches,
        leadHand,
        matchup,
        weight('rest'),
        weight('attack'),
        weight('retreat'),
        footwork,
        stanceLength,
        blading,
        squaringUp,
        crossingFeet,
        change,
    ],
    pinned: 1,
    charts: stanceCharts,
};
