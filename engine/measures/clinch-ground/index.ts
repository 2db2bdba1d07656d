import type { Measure } from '../scene';

export const CLINCH_GROUND_MEASURES: Measure[] = [];
