import type { PoseTracker } from '../pose/tracker';
import type { DetailChunk, RefinePlan } from '../refine/detail';
import { between } from '../spans';
import { decodePiece } from '../track/codec';
import { checksumOf, fingerprint } from '../track/fingerprint';
import { forgetPiece, keepPiece, pieceName, readOrMake, readPiece } from '../track/keep';
import type { TrackStore } from '../track/store';
import { planRefinement, summariseScan, type Following } from '../tracking';
import type { ScanRequest } from '../tracking/scan';
import { mapInLanes } from './in-lanes';
import type { RefinedChunk } from './measure-part';
import type { WorkMeter } from './workload';

/** On a phone each read leaves the page's process. */
const READS_AT_ONCE = 4;

/** Beyond ten minutes, settling who is who needs the memory that the models hold. */
const MOST_CHUNKS_BESIDE_MODELS = 150;

/** Kept once its chunk is, so that measuring again reads none of the first pass. */
interface FulfilledPlan extends RefinePlan {
    /** Names all that it was made from. */
    key: string;
    detail: { name: string; checksum: string };
}

interface Means {
    tracker: PoseTracker;
    track: TrackStore;
    edition?: string;
}

/** The two passes over the video. Neither asks the tracker for a chunk that the track holds. */
export const createPasses = ({ tracker, track, edition }: Means, meter: WorkMeter) => {
    const scanOf = (request: ScanRequest) =>
        readOrMake(track, pieceName('scan', request), () => tracker.scan(request));

    const planName = ({ startSec }: ScanRequest) => `plan-${startSec}`;
    const keyOf = ({ startSec, endSec }: ScanRequest, { steps }: Following) =>
        fingerprint([edition, endSec, between(steps, startSec, endSec)]);

    const readPlan = async (request: ScanRequest, following: Following) => {
        const plan = await readPiece<FulfilledPlan>(track, planName(request));
        return plan?.key === keyOf(request, following) ? plan : null;
    };
    const fulfil = async (request: ScanRequest, following: Following) => {
        const plan = planRefinement((await scanOf(request)).piece, following);
        const name = pieceName('detail', plan);
        const { bytes, piece, made } = await readOrMake(track, name, () => tracker.refine(plan));
        const [key, detail] = [keyOf(request, following), { name, checksum: checksumOf(bytes) }];
        const fulfilled: FulfilledPlan = { ...plan, key, detail };
        return { plan: await keepPiece(track, planName(request), fulfilled), detail: piece, made };
    };

    return {
        scan: async (requests: ScanRequest[]) => {
            const isLong = requests.length > MOST_CHUNKS_BESIDE_MODELS;
            const scanned = await mapInLanes(requests, tracker.lanes, async (request) => {
                const { piece, made } = await scanOf(request);
                meter.scanned(request, piece, made);
                // A long video's new scans are read back later, so that none is held beside the models.
                return { request, summary: made && isLong ? null : summariseScan(piece) };
            });
            if (isLong) tracker.release?.();
            return mapInLanes(
                scanned,
                READS_AT_ONCE,
                async ({ request, summary }) =>
                    summary ?? summariseScan((await scanOf(request)).piece),
            );
        },
        findUnrefined: async (requests: ScanRequest[], following: Following) => {
            if (!edition) return requests;
            const planned = await mapInLanes(requests, READS_AT_ONCE, async (request) =>
                Boolean(await readPlan(request, following)),
            );
            return requests.filter((_, index) => !planned[index]);
        },
        refine: (requests: ScanRequest[], following: Following) =>
            mapInLanes(requests, tracker.lanes, async (request) => {
                const { made } = await fulfil(request, following);
                meter.finished('refine', request, made);
            }),
        /** For requests that have been through both passes. What was damaged since is made again. */
        readRefined: (requests: ScanRequest[], following: Following) =>
            mapInLanes(requests, READS_AT_ONCE, async (request): Promise<RefinedChunk> => {
                const plan = await readPlan(request, following);
                const bytes = plan && (await track.read(plan.detail.name));
                if (plan && bytes) {
                    const isWhole = checksumOf(bytes) === plan.detail.checksum;
                    const detail = isWhole && decodePiece<DetailChunk>(bytes);
                    if (detail) return { plan, detail };
                    await forgetPiece(track, plan.detail.name);
                }
                return fulfil(request, following);
            }),
    };
};
