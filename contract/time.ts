import { z } from 'zod';

import { CHIP_PLAYBACK, VIDEO_LIMITS } from './limits';

/** Seconds from the video's first frame. The slack covers a last frame that ends past the limit. */
export const videoTimeSchema = z
    .number()
    .min(0)
    .max(VIDEO_LIMITS.maxSec + 1);

export const spanSchema = z.object({ startSec: videoTimeSchema, endSec: videoTimeSchema });
export type Span = z.infer<typeof spanSchema>;

/** 83 is "1:23", and 3723 is "1:02:03". */
export const formatClock = (seconds: number): string => {
    const whole = Math.max(0, Math.floor(seconds));
    const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
    const pad = (part: number) => String(part).padStart(2, '0');
    return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
};

/** Where playback starts for a time chip. */
export const chipStartSec = (tSec: number): number => Math.max(0, tSec - CHIP_PLAYBACK.leadInSec);
