export const VIDEO_LIMITS = { minSec: 20, maxSec: 3 * 60 * 60, maxBytes: 4 * 1024 ** 3 } as const;

export const KEY_FRAME_LIMITS = { count: 12, longSidePx: 720 } as const;

export const OPPONENT_NAME_MAX = 60;
export const NOTE_TEXT_MAX = 500;
export const SHARED_VIDEO_DAYS = 30;
export const TRIAL_DAYS = 5;

/** Below either of these an aspect is not assessed. */
export const EVIDENCE_FLOOR = { trackedSec: 30, events: 5 } as const;

/** How a time chip plays its moment. */
export const CHIP_PLAYBACK = { leadInSec: 2, rate: 0.25 } as const;
