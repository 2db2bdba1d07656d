import type { Measure } from '../scene';
import { measureStanceWindows } from './stance-windows';

export const STANCE_MEASURES: Measure[] = [measureStanceWindows];
