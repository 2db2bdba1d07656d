import type { Span } from '~/contract/time';

import type { Strike } from '../scene';
import { isLegStrike } from '../strikes/strike-type';

const UNSETTLED_SEC = { arm: 0.3, leg: 0.7 };

/** The time around a strike in which the body is not in its stance. */
export const unsettledBy = (strike: Strike): Span => {
    const reachSec = UNSETTLED_SEC[isLegStrike(strike) ? 'leg' : 'arm'];
    return { startSec: strike.tSec - reachSec, endSec: strike.tSec + reachSec };
};
