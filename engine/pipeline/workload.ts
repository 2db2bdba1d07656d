import { greatest, mean, pairs, sum } from 'd3-array';

import { boxArea, clamp, distance } from '../pose/geometry';
import { torsoLength, type JointName } from '../pose/skeleton';
import { between, lengthOf } from '../spans';
import type { Following } from '../tracking';
import type { ScanChunk, ScanFrame, ScanRequest } from '../tracking/scan';

/** Work is counted in the time that the first pass takes over one second of video. */
export interface Workload {
    /** Done by this run. */
    made: number;
    /** Found in the pose track. */
    kept: number;
    /** An estimate, which improves as the first pass sees more. */
    left: number;
}

/** What the second pass takes over a second of video, and how much more when it is all dense. */
const REFINE_WORK = { steps: 0.9, dense: 1.9 };

/** The share of dense frames rises with how far these joints move in a step, in torso lengths. */
const LIVELY: JointName[] = ['nose', 'leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];
const DENSE = { fromTorsos: 0.15, perTorso: 2.5, most: 0.8 };

/** Until it is known who is who, the most prominent person stands in for the target. */
const guessRefineWork = (before: ScanFrame, { people }: ScanFrame): number => {
    const now = greatest(people, ({ score, box }) => score * boxArea(box));
    if (!now) return 0;
    const then = before.people.find(({ trackId }) => trackId === now.trackId);
    const moved = then && mean(LIVELY, (name) => distance(now.joints[name], then.joints[name]));
    const torsos = (moved ?? Infinity) / torsoLength(now.joints);
    const share = clamp((torsos - DENSE.fromTorsos) * DENSE.perTorso, 0, DENSE.most);
    return REFINE_WORK.steps + REFINE_WORK.dense * share;
};

export const createWorkMeter = (requests: ScanRequest[], report: (workload: Workload) => void) => {
    const done = { made: 0, kept: 0 };
    const totalSec = sum(requests, lengthOf);
    const refineWork: Record<number, number> = {};
    let [scannedSec, refineLeft] = [0, 0];
    const add = (work: number, made: boolean) => {
        done[made ? 'made' : 'kept'] += work;
        // What is not yet scanned is taken to be as busy as what is.
        const left = totalSec - scannedSec + (refineLeft * totalSec) / scannedSec;
        report({ ...done, left: Math.max(0, left) });
    };
    return {
        scanned: (request: ScanRequest, { frames }: ScanChunk, made: boolean) => {
            const work = lengthOf(request) * (mean(pairs(frames, guessRefineWork)) ?? 0);
            refineWork[request.startSec] = work;
            refineLeft += work;
            scannedSec += lengthOf(request);
            add(lengthOf(request), made);
        },
        /** Now it is known where the target stands, and only there is anything to refine. */
        willRefine: (needed: ScanRequest[], { steps }: Following) => {
            for (const { startSec, endSec } of needed) {
                const peopled = between(steps, startSec, endSec).filter(
                    ({ figures }) => figures.length > 0,
                );
                refineWork[startSec] *=
                    mean(peopled, ({ target, contact }) =>
                        target && contact !== 'ground' ? 1 : 0,
                    ) ?? 0;
            }
            scannedSec = totalSec;
            refineLeft = sum(needed, ({ startSec }) => refineWork[startSec]);
        },
        refined: ({ startSec }: ScanRequest, made: boolean) => {
            refineLeft -= refineWork[startSec];
            add(refineWork[startSec], made);
        },
    };
};

export type WorkMeter = ReturnType<typeof createWorkMeter>;
