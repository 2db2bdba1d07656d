import { sum } from 'd3-array';

import type { Workload } from '~/engine/pipeline/workload';

import type { AnalysisProgress } from '../protocol/analyser';

/** The rest is the report and the key frames. */
const METERED_SHARE = 0.99;
const FINISHING_SEC = 2;

/** The pace is that of the latest work, since a phone slows as it warms up. */
const RECENT_SHARE = 0.6;

/** A later round takes this share of the time of the very first. */
const WARM_SHARE = 0.8;

/** From one finished chunk to the next. */
interface Lap {
    sec: number;
    work: number;
}

/** Turns the pipeline's workload into a share that never falls, and a time at this run's own pace. */
export const createProgress = (lanes: number, nowSec: () => number) => {
    let done = 0;
    let last = { made: 0, atSec: nowSec() };
    const laps: Record<Workload['stage'], Lap[]> = { scan: [], refine: [], measure: [] };

    // Lanes tend to finish together, so only whole rounds count.
    const wholeRounds = (some: Lap[]) => some.slice(some.length % lanes);
    const pace = (): number | null => {
        // A stage's first round pays for starting workers and loading models.
        const warm = Object.values(laps).flatMap((ofStage) => wholeRounds(ofStage.slice(lanes)));
        const known = warm.length > 0 ? warm : Object.values(laps).flatMap(wholeRounds);
        const recent = known.slice(-lanes * Math.ceil((known.length * RECENT_SHARE) / lanes));
        if (recent.length === 0) return null;
        const secPerWork = sum(recent, ({ sec }) => sec) / sum(recent, ({ work }) => work);
        return warm.length > 0 ? secPerWork : WARM_SHARE * secPerWork;
    };

    return ({ stage, made, kept, left }: Workload): AnalysisProgress => {
        const work = made - last.made;
        if (work > 0) laps[stage].push({ sec: nowSec() - last.atSec, work });
        // Reading what was kept says nothing of the pace.
        if (work > 0 || made === 0) last = { made, atSec: nowSec() };
        done = Math.max(done, (METERED_SHARE * (made + kept)) / (made + kept + left));
        const secPerWork = pace();
        return {
            done,
            secondsLeft: secPerWork === null ? null : left * secPerWork + FINISHING_SEC,
        };
    };
};
