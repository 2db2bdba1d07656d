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

type Pass = 'scan' | 'refine';
export type PoolErrands = { [Name in Pass]: (input: TaskInput<Name>) => Promise<Outcome<Name>> };

/** What the conductor asks of the page, which passes it on to the workers or to the host. */
export interface Errands extends PoolErrands, Pick<TrackStore, 'read' | 'write'> {
    release(): void;
    progress(progress: AnalysisProgress): void;
}

export interface Conducted extends FightAnalysis {
    stageSec: Record<string, number>;
}

const nowSec = () => performance.now() / 1000;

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
    const spend = (stage: string, sec: number) => (stageSec[stage] = (stageSec[stage] ?? 0) + sec);
    const inPool =
        <Name extends Pass>(name: Name) =>
        async (input: TaskInput<Name>): Promise<TaskResult<Name>> => {
            const { result, seconds } = await (page as PoolErrands)[name](input);
            for (const [stage, sec] of Object.entries(seconds)) spend(`${name} ${stage}`, sec);
            return result;
        };
    const modelShare = () => stageSec['scan moveNet'] / stageSec['scan all'];
    const progressOf = createProgress(lanes, nowSec);
    let lastWorkSec = nowSec();
    const onWork = (workload: Workload) => {
        if (workload.stage === 'measure') spend('measure all', nowSec() - lastWorkSec);
        lastWorkSec = nowSec();
        page.progress(progressOf(workload));
    };
    const { release } = page;
    const analysis = await analyseUndamaged({
        ...job,
        tracker: { lanes, scan: inPool('scan'), refine: inPool('refine'), modelShare, release },
        track: page,
        onWork,
    });
    return { ...analysis, stageSec };
};
