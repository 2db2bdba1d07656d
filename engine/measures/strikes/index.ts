import type { Measure } from '../scene';
import { opponentStrikes, targetStrikes } from './strike-rows';

export const STRIKE_MEASURES: Measure[] = [targetStrikes, opponentStrikes];
