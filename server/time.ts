export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** In plain milliseconds, so that the server's time zone and daylight saving play no part. */
export const after = (time: Date, ms: number): Date => new Date(time.getTime() + ms);
