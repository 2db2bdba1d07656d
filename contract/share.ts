import { z } from 'zod';

import { VIDEO_LIMITS } from './limits';

export const VIDEO_PIECE_MAX_BYTES = 2 * 1024 ** 2;

export const newShareSchema = z.object({
    id: z.uuid(),
    analysisId: z.uuid(),
    consent: z.literal(true),
    /** The video's size, or `null` to share the report and notes alone. */
    videoBytes: z.int().min(1).max(VIDEO_LIMITS.maxBytes).nullable(),
});

/** `processing` is the removal of metadata, after the last piece. `failed`: it was no video. */
export const sharedVideoStateSchema = z.enum([
    'none',
    'uploading',
    'processing',
    'ready',
    'failed',
    'expired',
]);
export type SharedVideoState = z.infer<typeof sharedVideoStateSchema>;

export const shareSchema = z.object({
    id: z.uuid(),
    analysisId: z.uuid(),
    url: z.url(),
    createdAt: z.iso.datetime(),
    videoExpiresAt: z.iso.datetime(),
    video: sharedVideoStateSchema,
    videoBytes: z.int().nullable(),
    /** While `uploading`, the offset of the next piece. */
    receivedBytes: z.int(),
});
export type Share = z.infer<typeof shareSchema>;

export const videoOffsetSchema = z.object({
    offset: z.coerce.number<number>().int().min(0).max(VIDEO_LIMITS.maxBytes),
});
