import type { Measure } from '../scene';
import { pressureAnswers } from './answers';

export const PRESSURE_MEASURES: Measure[] = [pressureAnswers];
