import type { Setup } from '~/contract/setup';
import { analyseFight, type FightAnalysis, type FightJob } from '~/engine/pipeline/analyse-fight';
import type { Workload } from '~/engine/pipeline/workload';
import type { TrackStore } from '~/engine/track/store';

import type { AnalysisProgress } from '../protocol/analyser';
import { refuse } from '../protocol/refusal';
import { VideoBroke } from '../protocol/video-broke';
import type { Outcome } from '../workers/lane';
import type { TaskInput, TaskResult } from '../workers/tasks';
import { createProgress } from './progress';

/** How far short of the damage the analysis stops. */
const CLEAR_OF_DAMAGE_SEC = 0.2;

export interface Commission {
    durationSec: number;
    setup: Setup;
    lanes: number;
    edition: string;
}

type Stage = Workload['stage'];
export type PoolErrands = { [Name in Stage]: (input: TaskInput<Name>) => Promise<Outcome<Name>> };

/** What the conductor asks of the page, which passes it on to the workers or to the host. */
export interface Errands extends PoolErrands, Pick<TrackStore, 'read' | 'write'> {
    release(): void;
    progress(progress: AnalysisProgress): void;
}

export interface Conducted extends FightAnalysis {
    stageSec: Record<string, number>;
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

export const conduct = async ({ lanes, ...job }: Commission, page: Errands): Promise<Conducted> => {
    const stageSec: Record<string, number> = {};
    const inPool =
        <Name extends Stage>(name: Name) =>
        async (input: TaskInput<Name>): Promise<TaskResult<Name>> => {
            const { result, seconds } = await (page as PoolErrands)[name](input);
            for (const [stage, spent] of Object.entries(seconds))
                stageSec[`${name} ${stage}`] = (stageSec[`${name} ${stage}`] ?? 0) + spent;
            return result;
        };
    const modelShare = () => stageSec['scan moveNet'] / stageSec['scan all'];
    const progressOf = createProgress(lanes, () => performance.now() / 1000);
    const { release } = page;
    const analysis = await analyseUndamaged({
        ...job,
        tracker: { lanes, scan: inPool('scan'), refine: inPool('refine'), modelShare, release },
        measureElsewhere: inPool('measure'),
        track: page,
        onWork: (workload) => page.progress(progressOf(workload)),
    });
    return { ...analysis, stageSec };
};
