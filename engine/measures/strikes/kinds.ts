import { z } from 'zod';

import { roleSchema, sideSchema } from '~/contract/charts';
import { strikeTypeSchema } from '~/contract/disciplines';

import { defineKind } from '../kind';

export const aimSchema = z.enum(['head', 'body', 'legs']);

/** A strike of the target's that the discipline counts, at full extension. */
export const strikeKind = defineKind('strike', strikeTypeSchema, {
    side: sideSchema,
    limb: roleSchema.nullable(),
    aim: aimSchema.nullable(),
    otherHand: z.enum(['up', 'down']).nullable(),
});

/** The opponent is looked at less closely, so only the kind of limb is told. */
export const opponentStrikeKind = defineKind('opponent_strike', z.enum(['arm', 'leg']), {});
