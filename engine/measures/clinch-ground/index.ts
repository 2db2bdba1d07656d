import type { Measure } from '../scene';
import { clinchEntries } from './clinch-entries';
import { clinchTime, groundTime } from './contact-time';
import { takedowns } from './takedowns';

export const CLINCH_GROUND_MEASURES: Measure[] = [clinchTime, clinchEntries, groundTime, takedowns];
