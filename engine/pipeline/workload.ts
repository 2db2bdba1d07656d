import { mean, sum } from 'd3-array';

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
    const unscanned = new Set(requests);
    const unrefined = new Map<ScanRequest, number>();
    const add = (work: number, how: keyof typeof done) => {
        done[how] += work;
        const usual = mean(unrefined.values()) ?? 0;
        const left = sum(unscanned, (span) => lengthOf(span) + usual) + sum(unrefined.values());
        report({ ...done, left });
    };
    return {
        scanned: (request: ScanRequest, scan: ScanChunk, how: keyof typeof done) => {
            unscanned.delete(request);
            unrefined.set(request, workOf(guessPlan(scan)));
            add(lengthOf(request), how);
        },
        refined: (request: ScanRequest, plan: RefinePlan, how: keyof typeof done) => {
            unrefined.delete(request);
            add(workOf(plan), how);
        },
    };
};
