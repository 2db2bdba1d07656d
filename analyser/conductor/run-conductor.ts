import { startThread } from '../workers/thread';
import type { Commission, Conducted, Errands } from './conduct';

export interface Conductor {
    conduct(commission: Commission): Promise<Conducted>;
}

/**
 * Runs an analysis on a thread of its own. Settling who is who takes seconds on a long video, and in
 * a browser the page shares the app's thread. Ending the thread also frees all that it held.
 */
export const runConductor = async (
    scriptUrl: string,
    commission: Commission,
    errands: Errands,
    signal: AbortSignal,
): Promise<Conducted> => {
    const { remote, close } = startThread<Conductor, Errands>(scriptUrl, errands);
    if (signal.aborted) close();
    signal.addEventListener('abort', close);
    return remote.conduct(commission).finally(close);
};
