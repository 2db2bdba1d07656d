import type { Measure } from '../scene';

export const MOVEMENT_MEASURES: Measure[] = [];
