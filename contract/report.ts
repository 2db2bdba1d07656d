import { z } from 'zod';

import { chartSchema } from './charts';
import { aspectSchema, disciplineSchema, strikeTypeSchema } from './disciplines';
import { spanSchema, videoTimeSchema } from './time';

export const REPORT_FORMAT = 1;

export const reliabilitySchema = z.enum(['high', 'medium', 'low', 'not_assessed']);
export type Reliability = z.infer<typeof reliabilitySchema>;

/** What the camera gave. Every second of the analysed stretch is in exactly one of these. */
export const viewSchema = z.enum([
    'usable',
    'feet_out',
    'hands_hidden',
    'bad_angle',
    'clinch_ground',
    'too_small',
    'hidden',
    'off_frame',
    'identity_doubtful',
    'no_fight',
    'left_out',
]);
export type View = z.infer<typeof viewSchema>;

/** A bold value over a muted label. */
const figureSchema = z.object({ value: z.string(), label: z.string() });
export type Figure = z.infer<typeof figureSchema>;

/** What the Player marks over the video, besides the fighter. */
export const focusSchema = z.enum(['fighter', 'lead_foot', 'lead_hand', 'rear_hand', 'both_hands']);
export type Focus = z.infer<typeof focusSchema>;

/** A finding that is not assessed has no figure, idea or timestamp, and no number in its text. */
export const findingSchema = z.object({
    /** Names the claim, such as "stance.main", so it is the same in every revision. */
    id: z.string(),
    aspect: aspectSchema,
    title: z.string(),
    text: z.string(),
    reliability: reliabilitySchema,
    reliabilityReason: z.string(),
    /** The clearest first. */
    timestamps: z.array(videoTimeSchema),
    /** A line for each timestamp, where the moments differ in more than their time. */
    captions: z.array(z.string()).optional(),
    focus: focusSchema,
    figures: z.array(figureSchema),
    /** A way to use the habit. It is shown marked as an idea. */
    idea: z.string().optional(),
    /** When not assessed: the footage that would show it. */
    advice: z.string().optional(),
    /** How much it matters for a game plan, 0 to 1. At 0 it is no habit and never leads the report. */
    importance: z.number().min(0).max(1),
});
export type Finding = z.infer<typeof findingSchema>;

export const phaseSchema = spanSchema.extend({
    index: z.int(),
    /** A third of the stretch, or a round's number. */
    label: z.union([z.enum(['early', 'middle', 'late']), z.int()]),
    /** The share of the phase in which the fighter was tracked. */
    seenShare: z.number().min(0).max(1),
});
export type Phase = z.infer<typeof phaseSchema>;

/** A phase that was not seen has no rows. A seen one has a row for each counted type. */
export const punchStatSchema = z.object({
    phaseIndex: z.int(),
    type: strikeTypeSchema,
    count: z.int(),
    perMinute: z.number(),
});
export type PunchStat = z.infer<typeof punchStatSchema>;

export const tabSchema = z.discriminatedUnion('state', [
    z.object({
        state: z.literal('assessed'),
        aspect: aspectSchema,
        charts: z.array(chartSchema),
    }),
    z.object({
        state: z.literal('not_assessed'),
        aspect: aspectSchema,
        reason: z.string(),
        advice: z.string().optional(),
    }),
    z.object({ state: z.literal('not_applicable'), aspect: aspectSchema, reason: z.string() }),
]);
export type Tab = z.infer<typeof tabSchema>;

export const reportSchema = z.object({
    format: z.literal(REPORT_FORMAT),
    discipline: disciplineSchema,
    stretch: spanSchema,
    /** Where a damaged file stopped decoding. The stretch ends there. */
    brokeAtSec: videoTimeSchema.optional(),
    reliability: reliabilitySchema,
    reliabilityReason: z.string(),
    /** The strip along the fight, with flickers merged away. `viewSec` has the exact totals. */
    views: z.array(spanSchema.extend({ view: viewSchema })),
    viewSec: z.record(viewSchema, z.number()),
    cuts: z.array(videoTimeSchema),
    /** Likely replays, which the user is offered to leave out. */
    slowMotion: z.array(spanSchema),
    /** In the discipline's order. */
    tabs: z.array(tabSchema),
    /** In reading order. A tab that is not assessed has one, which repeats the tab's reason. */
    findings: z.array(findingSchema),
    phases: z.array(phaseSchema),
    punchStats: z.array(punchStatSchema),
});
export type Report = z.infer<typeof reportSchema>;
