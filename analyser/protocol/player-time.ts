import type { VideoFacts } from './analyser';

/** Times are stored to the millisecond, which can put one just before the frame that it names. */
const ROUNDING_SEC = 0.002;

type Timeline = Pick<VideoFacts, 'firstFrameSec'>;

/** Players and decoders use the container's clock, on which the first frame may come late. */
export const toPlayerSec = (tSec: number, { firstFrameSec }: Timeline): number =>
    firstFrameSec + Math.max(0, tSec) + ROUNDING_SEC;

export const fromPlayerSec = (playerSec: number, { firstFrameSec }: Timeline): number =>
    Math.max(0, playerSec - firstFrameSec);
