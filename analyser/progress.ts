import type { Workload } from '~/engine/pipeline/workload';

import type { AnalysisProgress } from './protocol/analyser';

/** The rest is measuring and the key frames. */
const MODELS_SHARE = 0.98;

/** Turns the pipeline's workload into a share that never falls, and a time at this run's own pace. */
export const createProgress = (nowSec: () => number) => {
    let done = 0;
    let startedSec = nowSec();
    return ({ made, kept, left }: Workload): AnalysisProgress => {
        // Reading what was kept says nothing of the pace.
        if (made === 0) startedSec = nowSec();
        done = Math.max(done, (MODELS_SHARE * (made + kept)) / (made + kept + left));
        return { done, secondsLeft: made > 0 ? (left * (nowSec() - startedSec)) / made : null };
    };
};
