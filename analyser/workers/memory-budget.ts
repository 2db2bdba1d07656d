// These limits hold the analyser under 600 MB up to 1080p. A phone ends a web view that grows too large.
import type { VideoFacts } from '../protocol/analyser';

/** Each worker holds its own models, and a phone has few fast cores. */
export const MOST_WORKERS = 4;

const PIXELS = { hd: 1280 * 720, fullHd: 1920 * 1088 };

/** Each worker's decoder holds some 20 MB for each million pixels of the picture. */
export const workersFor = ({ width, height }: Pick<VideoFacts, 'width' | 'height'>): number => {
    if (width * height <= PIXELS.hd) return MOST_WORKERS;
    return width * height <= PIXELS.fullHd ? 3 : 2;
};

/** A worker grows with each task, so it is replaced after this many: sooner when more are open. */
export const tasksPerWorker = (open: number): number => {
    if (open >= MOST_WORKERS) return 8;
    return open === 3 ? 20 : 100;
};
