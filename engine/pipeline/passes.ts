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

    const scanned = new Set<ScanRequest>();
    const scan = (requests: ScanRequest[]) =>
        mapInLanes(requests, tracker.lanes, async (request) => {
            const { chunk, made } = await scanOf(request);
            scanned.add(request);
            meter.scanned(request, chunk, made);
            return summariseScan(chunk);
        });

    return {
        scan,
        refine: async (requests: ScanRequest[], following: Following) => {
            // The meter weighs a chunk by its scan, which a run with a kept following has not read.
            await scan(requests.filter((request) => !scanned.has(request)));
            meter.willRefine(requests, following);
            return mapInLanes(requests, tracker.lanes, async (request) => {
                const plan = planRefinement((await scanOf(request)).chunk, following);
                const name = (detailNames[request.startSec] = pieceName('detail', plan));
                const { made } = await readOrMake(name, () => tracker.refine(plan));
                meter.refined(request, made);
            });
        },
        /** Both chunks of a request that has been through both passes. */
        readPacked: async (request: ScanRequest) => ({
            scan: await track.read(pieceName('scan', request)),
            detail: await track.read(detailNames[request.startSec]),
        }),
    };
};
