import { z } from 'zod';

import { spanSchema } from './time';

const share = z.number().min(0).max(1);

export const sideSchema = z.enum(['left', 'right']);
export type Side = z.infer<typeof sideSchema>;

export const roleSchema = z.enum(['lead', 'rear']);
export type Role = z.infer<typeof roleSchema>;

export const stanceSchema = z.enum(['orthodox', 'southpaw', 'square']);
export type Stance = z.infer<typeof stanceSchema>;

/** From the top down. The guard is down in `chest` and `low`. */
export const guardBandSchema = z.enum(['high', 'chin', 'chest', 'low']);
export type GuardBand = z.infer<typeof guardBandSchema>;

/** `restsOn` holds finding ids: hiding one of those findings hides the drawing too. */
const drawing = z.object({ restsOn: z.array(z.string()) });

/** The data behind each drawing of a tab. A gap or a `null` was not seen, and is never drawn as 0. */
export const chartSchema = z.discriminatedUnion('kind', [
    drawing.extend({
        kind: z.literal('stance_ribbon'),
        spans: z.array(spanSchema.extend({ stance: stanceSchema })),
    }),
    drawing.extend({
        kind: z.literal('feet'),
        leadSide: sideSchema,
        length: z.enum(['short', 'medium', 'long']).nullable(),
        weight: z.enum(['front', 'centred', 'back']).nullable(),
    }),
    drawing.extend({
        kind: z.literal('guard_figure'),
        /** Only the hands that were seen enough. */
        hands: z.array(
            z.object({
                role: roleSchema,
                /** `null` for a fighter who leads with both. */
                side: sideSchema.nullable(),
                seenShare: share,
                usual: guardBandSchema,
                shares: z.record(guardBandSchema, share),
            }),
        ),
    }),
    drawing.extend({
        kind: z.literal('guard_timeline'),
        /** At most 90 equal steps along the analysed stretch. */
        steps: z.array(
            spanSchema.extend({
                lead: guardBandSchema.nullable(),
                rear: guardBandSchema.nullable(),
            }),
        ),
    }),
    drawing.extend({
        kind: z.literal('shares'),
        title: z.string(),
        rows: z.array(z.object({ label: z.string(), share, figure: z.string() })),
    }),
]);
export type Chart = z.infer<typeof chartSchema>;
export type ChartOf<Kind extends Chart['kind']> = Extract<Chart, { kind: Kind }>;
