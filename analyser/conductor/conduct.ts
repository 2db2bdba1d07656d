import type { Setup } from '~/contract/setup';
import { analyseFight, type FightAnalysis, type FightJob } from '~/engine/pipeline/analyse-fight';
import type { PoseTracker } from '~/engine/pose/tracker';
import type { TrackStore } from '~/engine/track/store';

import type { AnalysisProgress } from '../protocol/analyser';
import { refuse } from '../protocol/refusal';
import { VideoBroke } from '../protocol/video-broke';
import { createProgress } from './progress';

/** How far short of the damage the analysis stops. */
const CLEAR_OF_DAMAGE_SEC = 0.2;

export interface Commission {
    durationSec: number;
    setup: Setup;
    lanes: number;
    edition: string;
}

/** What the conductor asks of the page, which passes it on to the workers or to the host. */
export interface Errands extends TrackStore, Omit<PoseTracker, 'lanes'> {
    measure: NonNullable<FightJob['measureElsewhere']>;
    progress(progress: AnalysisProgress): void;
}

/** Starts again on the part before any damage, which costs little since its chunks were kept. */
const analyseUndamaged = (job: FightJob): Promise<FightAnalysis> =>
    analyseFight(job).catch((error: unknown) => {
        if (!(error instanceof VideoBroke)) throw error;
        const brokeAtSec = Math.min(job.durationSec, error.atSec);
        const durationSec = brokeAtSec - CLEAR_OF_DAMAGE_SEC;
        if (durationSec <= job.setup.stretch.startSec) throw refuse.damaged();
        return analyseUndamaged({ ...job, durationSec, brokeAtSec });
    });

export const conduct = (
    { lanes, ...job }: Commission,
    { scan, refine, measure, read, write, progress }: Errands,
): Promise<FightAnalysis> => {
    const progressOf = createProgress(lanes, () => performance.now() / 1000);
    return analyseUndamaged({
        ...job,
        tracker: { lanes, scan, refine },
        measureElsewhere: measure,
        track: { read, write },
        onWork: (workload) => progress(progressOf(workload)),
    });
};
