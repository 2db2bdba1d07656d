import { mean, sum } from 'd3-array';

import type { Span } from '~/contract/time';

import type { PoseTracker } from '../pose/tracker';
import { between, lengthOf } from '../spans';
import type { Following } from '../tracking';
import type { ScanChunk, ScanRequest } from '../tracking/scan';
import { guessLooks, USUAL_LOOKS } from './guess-looks';

/** Work is counted in the time that the first pass takes over one second of video. */
export interface Workload {
    /** That of the work just finished. */
    stage: 'scan' | 'refine' | 'measure';
    /** Done by this run. */
    made: number;
    /** Found in the pose track. */
    kept: number;
    /** An estimate, which improves as the first pass sees more. */
    left: number;
}

const USUAL_MODEL_SHARE = 0.7;
const MEASURE_WORK = 0.03;

/** The share of the steps on which there is a standing target to refine. */
const shareWithTarget = ({ startSec, endSec }: Span, { steps }: Following): number =>
    mean(between(steps, startSec, endSec), ({ target, contact }) =>
        target && contact !== 'ground' ? 1 : 0,
    ) ?? 0;

export const createWorkMeter = (
    requests: ScanRequest[],
    tracker: Pick<PoseTracker, 'modelShare'>,
    report: (workload: Workload) => void,
) => {
    const done = { made: 0, kept: 0 };
    const totalSec = sum(requests, lengthOf);
    const scanned = { sec: 0, targetSec: 0, looksSec: 0, looksOf: new Map<Span, number>() };
    const planned = new Map<Span, number>();

    // Both passes take about as long to decode.
    const refineWork = (sec: number, looksSec: number) => {
        const modelShare = tracker.modelShare?.() || USUAL_MODEL_SHARE;
        return (1 - modelShare) * sec + modelShare * looksSec;
    };
    const add = (stage: Workload['stage'], work: number, made: boolean, left: number) => {
        done[made ? 'made' : 'kept'] += work;
        report({ stage, ...done, left });
    };
    return {
        scanned: (request: ScanRequest, chunk: ScanChunk, made: boolean) => {
            const [sec, { share, looks }] = [lengthOf(request), guessLooks(chunk)];
            scanned.looksOf.set(request, looks);
            scanned.targetSec += sec * share;
            scanned.looksSec += sec * share * looks;
            scanned.sec += sec;
            // What is not yet scanned is taken to be as busy as what is.
            const perSec = refineWork(scanned.targetSec, scanned.looksSec) / scanned.sec;
            const later = (perSec + MEASURE_WORK) * totalSec;
            add('scan', sec, made, totalSec - scanned.sec + later);
        },
        /** Who is who is settled, and with it what is left to do. */
        plan: (toRefine: ScanRequest[], toMeasure: Span[], following: Following) => {
            for (const request of toRefine) {
                const sec = lengthOf(request) * shareWithTarget(request, following);
                const looks = scanned.looksOf.get(request) ?? USUAL_LOOKS;
                planned.set(request, refineWork(sec, sec * looks));
            }
            for (const part of toMeasure) planned.set(part, MEASURE_WORK * lengthOf(part));
        },
        /** Takes a request or a part that was planned. */
        finished: (stage: Workload['stage'], span: Span, made: boolean) => {
            const work = planned.get(span) ?? 0;
            planned.delete(span);
            add(stage, work, made, sum(planned.values()));
        },
    };
};

export type WorkMeter = ReturnType<typeof createWorkMeter>;
