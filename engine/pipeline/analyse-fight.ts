import type { Measurement } from '~/contract/measurement';
import type { Report } from '~/contract/report';
import type { Setup, Sighting } from '~/contract/setup';

import { buildReport } from '../findings';
import { chooseKeyFrameTimes } from '../findings/key-frames';
import { damageKind } from '../measures/damage';
import type { PoseTracker } from '../pose/tracker';
import { fingerprint } from '../track/fingerprint';
import type { TrackStore } from '../track/store';
import { followFighters, scanRequests, type ScanSummary } from '../tracking';
import type { Fight } from '../tracking/fight';
import type { ScanRequest } from '../tracking/scan';
import { chooseSightings } from '../tracking/sightings';
import { mapInLanes } from './in-lanes';
import { keptFollowing } from './kept-following';
import { basisOf, keptParts, type PartBasis } from './kept-parts';
import { measurePart } from './measure-part';
import { joinParts, PART_SEC, splitIntoParts } from './parts';
import { createPasses } from './passes';
import { createWorkMeter, type Workload } from './workload';

export interface FightJob {
    durationSec: number;
    /** Where a damaged file stops. `durationSec` then ends just short of it. */
    brokeAtSec?: number;
    setup: Setup;
    tracker: PoseTracker;
    track: TrackStore;
    onWork?(workload: Workload): void;
    /** Names this build of the engine. With it, a part that nothing changed is not measured again. */
    edition?: string;
    /** Gets each part that is measured, with its margins. */
    onFight?(fight: Fight): void;
    partSec?: number;
}

export interface FightAnalysis {
    measurements: Measurement[];
    report: Report;
    keyFrameTimes: number[];
    /** The target at about a dozen moments across the fight, for the user to confirm. */
    followed: Sighting[];
    targetTrackId: number;
}

/** Mirroring and leaving a part out do not change who is who, so they find it kept. */
const follow = async (
    { setup, track, edition }: FightJob,
    requests: ScanRequest[],
    scan: (requests: ScanRequest[]) => Promise<ScanSummary[]>,
) => {
    const corrections = setup.corrections.filter(({ kind }) => kind !== 'leave_out');
    const identity = { ...setup, corrections, mirrored: false };
    const kept = edition ? keptFollowing(track, fingerprint([edition, requests, identity])) : null;
    const known = await kept?.read();
    const following = known ?? followFighters(await scan(requests), identity);
    return { following, keep: async () => known ?? kept?.write(following) };
};

/** From a video's poses to its report. Resuming and correcting are this same call. */
export const analyseFight = async (job: FightJob): Promise<FightAnalysis> => {
    const { setup, tracker, track, partSec = PART_SEC, onWork = () => {} } = job;
    const requests = scanRequests(job, setup);
    const meter = createWorkMeter(requests, tracker, onWork);
    const passes = createPasses(job, meter);
    const { following, keep } = await follow(job, requests, passes.scan);

    const kept = keptParts(track, job.edition);
    const parts = await mapInLanes(splitIntoParts(setup.stretch, partSec), 1, async (part) => {
        const basis = basisOf(part, requests, following, setup);
        return { basis, known: await kept.read(basis) };
    });
    const unknown = parts.flatMap(({ basis, known }) => (known ? [] : basis));
    const needed = [...new Set(unknown.flatMap((basis) => basis.requests))];
    const toMeasure = unknown.map(({ part }) => part);
    const toRefine = await passes.findUnrefined(needed, following);
    meter.plan(toRefine, toMeasure, following);
    await passes.refine(toRefine, following);
    tracker.release?.();
    // Not sooner: a resumed run may have to make a scan again, and find other people in it.
    await keep();

    const measure = async (basis: PartBasis) => {
        const chunks = await passes.readRefined(basis.requests, following);
        const measured = measurePart({ ...basis, chunks }, job.onFight);
        meter.finished('measure', basis.part, true);
        return kept.write(basis, measured);
    };
    // One at a time, since measuring a part takes over 100 MB.
    const measurements = joinParts(
        await mapInLanes(parts, 1, async ({ basis, known }) => ({
            ...basis.part,
            measurements: known ?? (await measure(basis)),
        })),
    );
    if (job.brokeAtSec !== undefined) {
        const damage = { tSec: job.brokeAtSec, value: 'broke', confidence: 1, detail: {} } as const;
        measurements.push(damageKind.write(damage));
    }
    const report = buildReport(measurements, setup);
    const { steps, aspectRatio, targetTrackId } = following;
    return {
        measurements,
        report,
        keyFrameTimes: chooseKeyFrameTimes(report),
        followed: chooseSightings(steps, setup, aspectRatio),
        targetTrackId,
    };
};
