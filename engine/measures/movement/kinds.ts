import { z } from 'zod';

import { defineKind } from '../kind';

/** Left and right are the target's own. */
export const moveKind = defineKind('move', z.enum(['forward', 'back', 'left', 'right']), {});

/** A long way back, and the side that it bent to. */
export const retreatKind = defineKind('retreat', z.enum(['straight', 'left', 'right']), {});

/** What came next, at the time of an attack's last strike. */
export const afterStrikingKind = defineKind(
    'after_striking',
    z.enum(['stays', 'back', 'angle', 'follows', 'clinch']),
    {},
);
