import type { Measure } from '../scene';
import { blading } from './blading';
import { footFaults } from './foot-faults';
import { footwork } from './footwork';
import { stanceLength } from './length';
import { stanceSpans, stanceWindows } from './stance-windows';
import { switches } from './switches';
import { weight } from './weight';

export const STANCE_MEASURES: Measure[] = [
    stanceSpans,
    stanceWindows,
    switches,
    stanceLength,
    blading,
    weight,
    footwork,
    footFaults,
];
