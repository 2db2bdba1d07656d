import type { Workload } from '~/engine/pipeline/workload';

import type { AnalysisProgress } from '../protocol/analyser';

/** The rest is measuring and the key frames. */
const MODELS_SHARE = 0.98;
const FINISHING_SEC = 3;

/** The pace is that of the latest chunks: the first ones pay for start-up, and a phone warms up. */
const RECENT_SHARE = 0.4;

/** Turns the pipeline's workload into a share that never falls, and a time at this run's own pace. */
export const createProgress = (lanes: number, nowSec: () => number) => {
    let done = 0;
    const marks = [{ made: 0, atSec: nowSec() }];

    const pace = (): number | null => {
        const last = marks.length - 1;
        // Whole rounds of chunks, since the lanes tend to finish together.
        const back = lanes * Math.ceil((last * RECENT_SHARE) / lanes);
        if (last === 0 || back > last) return null;
        const [from, to] = [marks[last - back], marks[last]];
        return (to.atSec - from.atSec) / (to.made - from.made);
    };

    return ({ made, kept, left }: Workload): AnalysisProgress => {
        // Reading what was kept says nothing of the pace.
        if (made === 0) marks[0].atSec = nowSec();
        if (made > marks[marks.length - 1].made) marks.push({ made, atSec: nowSec() });
        done = Math.max(done, (MODELS_SHARE * (made + kept)) / (made + kept + left));
        const secPerWork = pace();
        return {
            done,
            secondsLeft: secPerWork === null ? null : left * secPerWork + FINISHING_SEC,
        };
    };
};
