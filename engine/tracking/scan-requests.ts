import { range } from 'd3-array';

import type { Setup } from '~/contract/setup';

import { planPhases } from '../phases';
import type { ScanRequest } from './scan';

const CHUNK_SEC = 4;

/** The grid is fixed to the video's clock, so other picks, rounds and corrections share a scan. */
export const scanRequests = (
    { durationSec }: { durationSec: number },
    setup: Setup,
): ScanRequest[] => {
    const cells = planPhases(setup).flatMap(({ startSec, endSec }) =>
        range(Math.floor(startSec / CHUNK_SEC), Math.ceil(endSec / CHUNK_SEC)),
    );
    return [...new Set([...cells, Math.floor(setup.pick.tSec / CHUNK_SEC)])]
        .sort((a, b) => a - b)
        .map((cell) => ({
            startSec: cell * CHUNK_SEC,
            endSec: Math.min((cell + 1) * CHUNK_SEC, durationSec),
        }))
        .filter(({ startSec, endSec }) => endSec > startSec);
};
