import { z } from 'zod';

import { disciplineSchema } from '~/contract/disciplines';

export const FIGHTERS = ['a', 'b'] as const;
export type FighterName = (typeof FIGHTERS)[number];

export const otherFighter = (name: FighterName): FighterName => (name === 'a' ? 'b' : 'a');

const pair = z.tuple([z.number(), z.number()]);

const fighterSchema = z.object({
    mainStance: z.string().nullish(),
    pick: z.tuple([z.number(), z.number(), z.number()]),
});

/** `null` is a fighter who is off-frame or almost hidden. `at` is the chest. */
const sightingSchema = z
    .object({ at: pair, stance: z.string(), lead: z.string(), rear: z.string() })
    .partial()
    .or(z.literal('unclear').transform(() => undefined))
    .nullish();

const eventSchema = z.object({
    tSec: z.number(),
    fighter: z.enum(FIGHTERS),
    family: z.string(),
    sure: z.boolean(),
    otherHand: z.string().optional(),
});

export const labelsSchema = z.object({
    discipline: disciplineSchema,
    fighters: z.object({ a: fighterSchema, b: fighterSchema }),
    cuts: z.array(z.number()),
    samples: z.array(
        z.object({ tSec: z.number(), range: z.string(), a: sightingSchema, b: sightingSchema }),
    ),
    strikes: z
        .object({
            fromSec: z.number(),
            toSec: z.number(),
            unreadable: z.array(pair),
            events: z.array(eventSchema),
        })
        .nullish(),
});
export type Labels = z.infer<typeof labelsSchema>;
