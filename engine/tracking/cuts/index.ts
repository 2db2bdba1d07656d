import type { Glance } from '../scan';
import type { Step } from '../summary';
import { findDissolves, LONGEST_HALF_SEC } from './dissolves';
import { findSuddenCuts } from './sudden';

/** The times at which another shot begins. Flashes and fast pans are not cuts; dissolves are. */
export const findCuts = (glances: readonly Glance[], steps: readonly Step[]): number[] => {
    const sudden = findSuddenCuts(glances, steps);
    const gradual = findDissolves(steps).filter((tSec) =>
        sudden.every((cutSec) => Math.abs(cutSec - tSec) > LONGEST_HALF_SEC),
    );
    return [...sudden, ...gradual].sort((a, b) => a - b);
};
