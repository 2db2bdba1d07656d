import type { PoseTracker } from '../pose/tracker';
import { between } from '../spans';
import { decodePiece, encodePiece } from '../track/codec';
import { checksumOf, fingerprint } from '../track/fingerprint';
import { pieceName } from '../track/keep';
import type { TrackStore } from '../track/store';
import { planRefinement, summariseScan, type Following } from '../tracking';
import type { ScanRequest } from '../tracking/scan';
import { mapInLanes } from './in-lanes';
import type { FulfilledPlan, PackedChunk } from './measure-part';
import type { WorkMeter } from './workload';

interface Means {
    tracker: PoseTracker;
    track: TrackStore;
    edition?: string;
}

/** The two passes over the video. Neither asks the tracker for a chunk that the track holds. */
export const createPasses = ({ tracker, track, edition }: Means, meter: WorkMeter) => {
    const readOrMake = async <Chunk>(name: string, make: () => Promise<Chunk>) => {
        const kept = await track.read(name);
        const chunk = decodePiece<Chunk>(kept);
        if (kept && chunk) return { bytes: kept, chunk, made: false };
        const bytes = encodePiece(await make());
        await track.write(name, bytes);
        // As a later run will read it, so that fresh and resumed runs agree exactly.
        return { bytes, chunk: decodePiece(bytes) as Chunk, made: true };
    };
    const scanOf = (request: ScanRequest) =>
        readOrMake(pieceName('scan', request), () => tracker.scan(request));

    const planName = ({ startSec }: ScanRequest) => `plan-${startSec}`;
    const keyOf = ({ startSec, endSec }: ScanRequest, { steps }: Following) =>
        fingerprint([edition, endSec, between(steps, startSec, endSec)]);

    const readPlan = async (request: ScanRequest, following: Following) => {
        const bytes = await track.read(planName(request));
        const plan = decodePiece<FulfilledPlan>(bytes);
        return bytes && plan?.key === keyOf(request, following) ? { bytes, ...plan.detail } : null;
    };
    const fulfil = async (request: ScanRequest, following: Following) => {
        const plan = planRefinement((await scanOf(request)).chunk, following);
        const name = pieceName('detail', plan);
        const { bytes, made } = await readOrMake(name, () => tracker.refine(plan));
        const [key, detail] = [keyOf(request, following), { name, checksum: checksumOf(bytes) }];
        const packed = encodePiece({ ...plan, key, detail } satisfies FulfilledPlan);
        await track.write(planName(request), packed);
        return { chunk: { plan: packed, detail: bytes }, made };
    };

    return {
        scan: (requests: ScanRequest[]) =>
            mapInLanes(requests, tracker.lanes, async (request) => {
                const { chunk, made } = await scanOf(request);
                meter.scanned(request, chunk, made);
                return summariseScan(chunk);
            }),
        refine: (requests: ScanRequest[], following: Following) =>
            mapInLanes(requests, tracker.lanes, async (request) => {
                const known = edition && (await readPlan(request, following));
                meter.finished(
                    'refine',
                    request,
                    !known && (await fulfil(request, following)).made,
                );
            }),
        /** For a request that has been through both passes. What was damaged since is made again. */
        readPacked: async (request: ScanRequest, following: Following): Promise<PackedChunk> => {
            const plan = await readPlan(request, following);
            const detail = plan && (await track.read(plan.name));
            if (plan && detail && checksumOf(detail) === plan.checksum)
                return { plan: plan.bytes, detail };
            return (await fulfil(request, following)).chunk;
        },
    };
};
