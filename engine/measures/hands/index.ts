import type { Measure } from '../scene';

export const HANDS_MEASURES: Measure[] = [];
