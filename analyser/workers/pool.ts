import { greatest } from 'd3-array';
import pLimit from 'p-limit';

import type { Span } from '~/contract/time';

import type { Lane, Outcome, Task } from './lane';
import { tasksPerWorker } from './memory-budget';
import type { TaskName } from './tasks';

/** A worker's memory never shrinks, so an idle one is ended. Starting again takes half a second. */
const IDLE_MS = 120_000;

export interface Pool {
    size: number;
    /** `span` is the part of the video that the task decodes, where that is known. */
    run<Name extends TaskName>(task: Task<Name>, span?: Span): Promise<Outcome<Name>>;
    /** Ends the idle workers, which frees their models and decoders. */
    release(): void;
}

interface IdleLane {
    lane: Lane;
    /** Where its decoder stopped. */
    atSec: number;
    timer: ReturnType<typeof setTimeout>;
}

export const createPool = (size: number, openLane: () => Promise<Lane>): Pool => {
    const limit = pLimit(size);
    const idle = new Set<IdleLane>();
    const tasksDone = new WeakMap<Lane, number>();

    /** Prefers the decoder that stopped just before the time: it carries on without a seek. */
    const take = async (startSec: number): Promise<Lane> => {
        const best = greatest(idle, ({ atSec }) => (atSec <= startSec ? atSec : -1));
        if (!best) return openLane();
        idle.delete(best);
        clearTimeout(best.timer);
        return best.lane;
    };
    const retire = (waiting: IdleLane) => {
        idle.delete(waiting);
        clearTimeout(waiting.timer);
        waiting.lane.close();
    };
    const giveBack = (lane: Lane, atSec: number) => {
        const waiting: IdleLane = {
            lane,
            atSec,
            timer: setTimeout(() => retire(waiting), IDLE_MS),
        };
        idle.add(waiting);
    };
    return {
        size,
        release: () => idle.forEach(retire),
        run: (task, span) =>
            limit(async () => {
                const lane = await take(span?.startSec ?? 0);
                try {
                    if (task.signal?.aborted) lane.close();
                    task.signal?.addEventListener('abort', lane.close);
                    const outcome = await lane.run(task);
                    const done = (tasksDone.get(lane) ?? 0) + 1;
                    tasksDone.set(lane, done);
                    const open = limit.activeCount + idle.size;
                    if (done < tasksPerWorker(open)) giveBack(lane, span?.endSec ?? 0);
                    else lane.close();
                    return outcome;
                } catch (error) {
                    // Its decoder or its models may be broken, so the next task gets a new worker.
                    lane.close();
                    throw error;
                } finally {
                    task.signal?.removeEventListener('abort', lane.close);
                }
            }),
    };
};
