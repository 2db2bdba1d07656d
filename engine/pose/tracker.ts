import type { DetailChunk, RefinePlan } from '../refine/detail';
import type { ScanChunk, ScanRequest } from '../tracking/scan';

/**
 * Turns a video's frames into people, a chunk of a few seconds at a time. Chunks do not depend on
 * each other, so they can be made in any order, at once, and across restarts.
 */
export interface PoseTracker {
    /** How many chunks it can work on at once. */
    lanes: number;
    /** The first, sparse pass: everyone's box, track id and skeleton. */
    scan(request: ScanRequest): Promise<ScanChunk>;
    /** The second pass: the two fighters, densely where something happens. */
    refine(plan: RefinePlan): Promise<DetailChunk>;
    /** Frees its models and decoders, until it is next asked for a chunk. */
    release?(): void;
    /** The model's share of the first pass's time so far. Most of the rest is decoding. */
    modelShare?(): number;
}
