import type { Measure } from '../scene';
import { afterStriking } from './after-striking';
import { moves } from './moves';
import { retreats } from './retreats';

export const MOVEMENT_MEASURES: Measure[] = [moves, retreats, afterStriking];
