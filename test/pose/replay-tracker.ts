import type { Span } from '~/contract/time';
import type { PoseTracker } from '~/engine/pose/tracker';
import type { DetailChunk } from '~/engine/refine/detail';
import type { ScanChunk } from '~/engine/tracking/scan';

/** The chunks of one analysis, by their start. */
export interface Recording {
    scans: Map<number, ScanChunk>;
    details: Map<number, DetailChunk>;
}

export const recordTracker = (tracker: PoseTracker): PoseTracker & Recording => {
    const recording: Recording = { scans: new Map(), details: new Map() };
    const record = <Chunk extends Span>(chunks: Map<number, Chunk>, chunk: Chunk) => {
        chunks.set(chunk.startSec, chunk);
        return chunk;
    };
    return {
        ...recording,
        lanes: tracker.lanes,
        scan: async (request) => record(recording.scans, await tracker.scan(request)),
        refine: async (plan) => record(recording.details, await tracker.refine(plan)),
    };
};

const TIMES = new Set(['tSec', 'startSec', 'endSec']);

/** Answers from a recording, which it plays again every `loopSec` to stand for a longer video. */
export const replayTracker = ({ scans, details }: Recording, loopSec = Infinity): PoseTracker => {
    const replay = async <Chunk>(
        chunks: Map<number, Chunk>,
        { startSec }: Span,
    ): Promise<Chunk> => {
        const recordedSec = startSec % loopSec;
        if (!chunks.has(recordedSec)) throw new Error(`Nothing was recorded at ${recordedSec} s.`);
        const shift = (key: string, value: number) =>
            TIMES.has(key) ? value + (startSec - recordedSec) : value;
        return JSON.parse(JSON.stringify(chunks.get(recordedSec), shift));
    };
    return {
        lanes: 2,
        scan: (request) => replay(scans, request),
        refine: (plan) => replay(details, plan),
    };
};
