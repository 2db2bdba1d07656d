import { sum } from 'd3-array';

import { boxArea } from '../pose/geometry';
import type { RefinePlan } from '../refine/detail';
import { scheduleVisits } from '../refine/schedule';
import { lengthOf } from '../spans';
import type { ScanChunk, ScanRequest } from '../tracking/scan';

/** Work is counted in the time that the first pass takes over one second of video. */
export interface Workload {
    /** Done by this run. */
    made: number;
    /** Found in the pose track. */
    kept: number;
    /** An estimate, which improves as the first pass sees more. */
    left: number;
}

const STEP_WORK = 0.14;
const DENSE_FRAME_WORK = 0.28;

const workOf = (plan: RefinePlan): number =>
    sum(scheduleVisits(plan), ({ isStep }) => (isStep ? STEP_WORK : DENSE_FRAME_WORK));

/** Until it is known who is who, the two most prominent people stand in for the fighters. */
const guessPlan = ({ startSec, endSec, frames }: ScanChunk): RefinePlan => ({
    startSec,
    endSec,
    steps: frames.map(({ tSec, people }) => {
        const [target = null, opponent = null] = [...people].sort(
            (a, b) => b.score * boxArea(b.box) - a.score * boxArea(a.box),
        );
        return { tSec, target, opponent, afterCut: false, contact: 'apart' };
    }),
});

export const createWorkMeter = (requests: ScanRequest[], report: (workload: Workload) => void) => {
    const done = { made: 0, kept: 0 };
    const totalSec = sum(requests, lengthOf);
    const refineWork = new Map<ScanRequest, number>();
    let [scannedSec, refineLeft] = [0, 0];
    const add = (work: number, made: boolean) => {
        done[made ? 'made' : 'kept'] += work;
        // What is not yet scanned is taken to be as busy as what is.
        const left = totalSec - scannedSec + (refineLeft * totalSec) / scannedSec;
        report({ ...done, left: Math.max(0, left) });
    };
    return {
        scanned: (request: ScanRequest, scan: ScanChunk, made: boolean) => {
            const work = workOf(guessPlan(scan));
            refineWork.set(request, work);
            refineLeft += work;
            scannedSec += lengthOf(request);
            add(lengthOf(request), made);
        },
        willRefine: (needed: ScanRequest[]) => {
            refineLeft = sum(needed, (request) => refineWork.get(request));
        },
        refined: (request: ScanRequest, made: boolean) => {
            const work = refineWork.get(request) ?? 0;
            refineLeft -= work;
            add(work, made);
        },
    };
};

export type WorkMeter = ReturnType<typeof createWorkMeter>;
