import { z } from 'zod';

import { defineKind } from '../kind';

/** The target's first answer, at the time when the opponent's advance or attack began. */
export const pressureAnswerKind = defineKind(
    'pressure_answer',
    z.enum(['back', 'angle', 'clinch', 'counter', 'stays']),
    {},
);
