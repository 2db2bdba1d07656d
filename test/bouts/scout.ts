import type { Bout } from '~/contract/setup';
import { buildReport } from '~/engine/findings';
import { gatherEvidence } from '~/engine/findings/evidence';
import { measureFight } from '~/engine/measures';

import { film, type Filming } from './film';
import { openReport } from './report-on';
import type { BoutScript } from './script';

/** From a script to its report, with no pixels. */
export const scout = (
    script: BoutScript,
    {
        discipline = 'boxing',
        rounds = null,
        ...filming
    }: Filming & Partial<Omit<Bout, 'stretch'>> = {},
) => {
    const bout = { discipline, rounds, stretch: { startSec: 0, endSec: script.durationSec } };
    const { measurements, moments } = measureFight(film(script, filming), discipline);
    return {
        measurements,
        moments,
        ...openReport(buildReport(measurements, bout)),
        rows: gatherEvidence(measurements, bout).rows,
    };
};
