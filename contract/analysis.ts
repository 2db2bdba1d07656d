import { z } from 'zod';

import { disciplineSchema } from './disciplines';
import { KEY_FRAME_LIMITS, OPPONENT_NAME_MAX, VIDEO_LIMITS } from './limits';
import { measurementSchema } from './measurement';
import { reportSchema } from './report';
import { boutSchema, pictureBoxSchema } from './setup';
import { shareSchema } from './share';
import { typedTextSchema } from './text';
import { videoTimeSchema } from './time';

export const MEASUREMENT_BATCH = { size: 1000, count: 300 } as const;
export const KEY_FRAME_MAX_BYTES = 512 * 1024;

export const opponentNameSchema = typedTextSchema(OPPONENT_NAME_MAX, 'Enter the opponent’s name.');

const fightDateSchema = z.iso
    .date('Enter a date.')
    .refine((date) => date >= '1890', 'Enter a date from 1890 on.');

export const videoFactsSchema = z.object({
    durationSec: videoTimeSchema,
    width: z.number().positive(),
    height: z.number().positive(),
    framesPerSec: z.number().positive(),
    sizeBytes: z.int().min(0).max(VIDEO_LIMITS.maxBytes),
    firstFrameSec: z.number(),
    fingerprint: z.string().regex(/^[ -~]{1,200}$/),
});

export const newAnalysisSchema = z.object({
    opponentName: opponentNameSchema,
    discipline: disciplineSchema,
    fightDate: fightDateSchema.nullable(),
    video: videoFactsSchema,
    createdAt: z.iso.datetime().refine((time) => time >= '1970', 'Too early'),
});

export const analysisChangeSchema = z
    .object({
        opponentName: opponentNameSchema,
        fightDate: fightDateSchema.nullable(),
        hiddenFindingIds: z.array(z.string().regex(/^[\w.:-]{1,80}$/)).max(200),
    })
    .partial();

/** Each run or correction on the device is the next revision, counted from 1. */
const revision = z.int().min(1).max(100_000);

export const measurementBatchSchema = z.object({
    revision,
    /** Counted from 0. A resend replaces. */
    batch: z.int().min(0).lt(MEASUREMENT_BATCH.count),
    measurements: z.array(measurementSchema).max(MEASUREMENT_BATCH.size),
});

const keyFrameSchema = z.object({
    tSec: videoTimeSchema,
    jpegBase64: z.string().max(Math.ceil(KEY_FRAME_MAX_BYTES / 3) * 4),
    /** Where the fighter is, when they were seen. */
    box: pictureBoxSchema.optional(),
});
export type KeyFrame = z.infer<typeof keyFrameSchema>;

export const keyFramesSchema = z.object({ revision: z.int(), keyFrames: z.array(keyFrameSchema) });

export const keyFrameUploadSchema = keyFrameSchema.extend({
    revision,
    /** Counted from 0. A resend replaces. */
    index: z
        .int()
        .min(0)
        .lt(KEY_FRAME_LIMITS.count, `A report has at most ${KEY_FRAME_LIMITS.count} frames.`),
});

export const generateSchema = z.object({
    revision,
    bout: boutSchema.refine(
        ({ stretch }) => stretch.endSec > stretch.startSec,
        'The stretch must end after it starts.',
    ),
    batchCount: z.int().min(0).max(MEASUREMENT_BATCH.count),
    keyFrameCount: z.int().min(0).max(KEY_FRAME_LIMITS.count),
});

export const analysisSummarySchema = z.object({
    id: z.uuid(),
    opponentName: z.string(),
    discipline: disciplineSchema,
    fightDate: z.iso.date().nullable(),
    video: videoFactsSchema,
    /** Of the last revision that `generate` was called for; `uploading` before the first. */
    status: z.enum(['uploading', 'generating', 'ready', 'failed']),
    failureReason: z.string().nullable(),
    /** The revision that the report and frames belong to; 0 before the first. */
    revision: z.int(),
    hiddenFindingIds: z.array(z.string()),
    /** Grows whenever the analysis, its notes or its link change. */
    version: z.int(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
});
export type AnalysisSummary = z.infer<typeof analysisSummarySchema>;

export const analysisSchema = analysisSummarySchema.extend({
    report: reportSchema.nullable(),
    /** The link that is live. */
    share: shareSchema.nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;

export const analysisListSchema = z.object({
    analyses: z.array(analysisSummarySchema),
    deletedIds: z.array(z.uuid()),
});
