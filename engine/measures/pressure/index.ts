import type { Measure } from '../scene';

export const PRESSURE_MEASURES: Measure[] = [];
