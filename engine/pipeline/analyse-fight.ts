import type { Measurement } from '~/contract/measurement';
import type { Report } from '~/contract/report';
import type { Setup, Sighting } from '~/contract/setup';

import { buildReport } from '../findings';
import { chooseKeyFrameTimes } from '../findings/key-frames';
import { measureFight } from '../measures';
import type { PoseTracker } from '../pose/tracker';
import { overlapSec } from '../spans';
import { keepPiece, pieceName, readPiece } from '../track/keep';
import { keepMoments } from '../track/kept-moments';
import type { TrackStore } from '../track/store';
import {
    assembleFight,
    followFighters,
    planRefinement,
    scanRequests,
    summariseScan,
} from '../tracking';
import type { Fight } from '../tracking/fight';
import type { ScanRequest } from '../tracking/scan';
import { mapInLanes } from './in-lanes';
import { joinParts, PART_SEC, splitIntoParts, withoutMargins } from './parts';
import { createWorkMeter, type Workload } from './workload';

export interface FightJob {
    durationSec: number;
    setup: Setup;
    tracker: PoseTracker;
    track: TrackStore;
    signal?: { aborted: boolean };
    onWork?(workload: Workload): void;
    /** Gets each part, with its margins, before it is measured. */
    onFight?(fight: Fight): void;
    partSec?: number;
}

export interface FightAnalysis {
    measurements: Measurement[];
    report: Report;
    keyFrameTimes: number[];
    followed: Sighting[];
    targetTrackId: number;
}

export const analyseFight = async (job: FightJob): Promise<FightAnalysis> => {
    const { setup, tracker, track, partSec = PART_SEC } = job;
    const requests = scanRequests(job, setup);
    const meter = createWorkMeter(requests, (workload) => job.onWork?.(workload));
    const get = async <Chunk>(name: string, make: () => Promise<Chunk>) => {
        if (job.signal?.aborted) throw new Error('The analysis was stopped.');
        const kept = await readPiece<Chunk>(track, name);
        const chunk = kept ?? (await keepPiece(track, name, await make()));
        return { chunk, how: kept ? 'kept' : 'made' } as const;
    };
    const scan = (request: ScanRequest) =>
        get(pieceName('scan', request), () => tracker.scan(request));
    const summaries = await mapInLanes(requests, tracker.lanes, async (request) => {
        const { chunk, how } = await scan(request);
        meter.scanned(request, chunk, how);
        return summariseScan(chunk);
    });
    const following = followFighters(summaries, setup);
    const refine = async (request: ScanRequest) => {
        const scanned = (await scan(request)).chunk;
        const plan = planRefinement(scanned, following);
        return {
            scanned,
            plan,
            ...(await get(pieceName('detail', plan), () => tracker.refine(plan))),
        };
    };
    await mapInLanes(requests, tracker.lanes, async (request) => {
        const { plan, how } = await refine(request);
        meter.refined(request, plan, how);
    });
    const parts = await mapInLanes(splitIntoParts(setup.stretch, partSec), 1, async (part) => {
        const near = requests.filter((request) => overlapSec(request, part.withMargins) > 0);
        const chunks = await mapInLanes(near, tracker.lanes, refine);
        const [scans, details] = [
            chunks.map(({ scanned }) => scanned),
            chunks.map(({ chunk }) => chunk),
        ];
        const fight = assembleFight(part.withMargins, scans, details, following, setup);
        job.onFight?.(fight);
        const { measurements, moments } = measureFight(fight, setup.discipline);
        await keepMoments(track, part, moments);
        return { ...part, measurements: withoutMargins(measurements, part) };
    });
    const measurements = joinParts(parts);
    const report = buildReport(measurements, setup);
    const { followed, targetTrackId } = following;
    return {
        measurements,
        report,
        keyFrameTimes: chooseKeyFrameTimes(report),
        followed,
        targetTrackId,
    };
};
