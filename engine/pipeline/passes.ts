import type { PoseTracker } from '../pose/tracker';
import { keepPiece, pieceName, readPiece } from '../track/keep';
import type { TrackStore } from '../track/store';
import { planRefinement, summariseScan, type Following } from '../tracking';
import type { ScanRequest } from '../tracking/scan';
import { mapInLanes } from './in-lanes';
import type { WorkMeter } from './workload';

/** The two passes over the video. Neither asks the tracker for a chunk that the track holds. */
export const createPasses = (tracker: PoseTracker, track: TrackStore, meter: WorkMeter) => {
    const detailNames: Record<number, string> = {};
    const readOrMake = async <Chunk>(name: string, make: () => Promise<Chunk>) => {
        const kept = await readPiece<Chunk>(track, name);
        return { chunk: kept ?? (await keepPiece(track, name, await make())), made: !kept };
    };
    const scanOf = (request: ScanRequest) =>
        readOrMake(pieceName('scan', request), () => tracker.scan(request));

    return {
        scan: (requests: ScanRequest[]) =>
            mapInLanes(requests, tracker.lanes, async (request) => {
                const { chunk, made } = await scanOf(request);
                meter.scanned(request, chunk, made);
                return summariseScan(chunk);
            }),
        refine: (requests: ScanRequest[], following: Following) =>
            mapInLanes(requests, tracker.lanes, async (request) => {
                const plan = planRefinement((await scanOf(request)).chunk, following);
                const name = (detailNames[request.startSec] = pieceName('detail', plan));
                const { made } = await readOrMake(name, () => tracker.refine(plan));
                meter.finished('refine', request, made);
            }),
        /** Both chunks of a request that has been through both passes. */
        readPacked: async (request: ScanRequest) => ({
            scan: await track.read(pieceName('scan', request)),
            detail: await track.read(detailNames[request.startSec]),
        }),
    };
};
