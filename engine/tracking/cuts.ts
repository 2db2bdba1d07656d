import { median } from 'd3-array';

import { between } from '../spans';
import type { Glance } from './scan';
import type { Step } from './summary';

const SPIKE = { least: 0.2, overUsual: 2, nearbySec: 0.6 };
const FLASH_SEC = 0.15;

export const findCuts = (glances: readonly Glance[], _steps: readonly Step[]): number[] => {
    const spikes = glances.filter(({ tSec, change }) => {
        if (change < SPIKE.least) return false;
        const nearby = between(glances, tSec - SPIKE.nearbySec, tSec + SPIKE.nearbySec);
        return change >= SPIKE.overUsual * (median(nearby, (other) => other.change) ?? 0);
    });
    return spikes
        .map(({ tSec }) => tSec)
        .filter((tSec) => between(spikes, tSec - FLASH_SEC, tSec + FLASH_SEC).length === 1);
};
