import type { AnalysisResult, Survey } from './analyser';
import { Refusal } from './refusal';
import { VideoBroke } from './video-broke';

const blamesTheVideo = (outcome: unknown): boolean => {
    if (outcome instanceof Refusal) return ['damaged', 'cannot_decode'].includes(outcome.code);
    if (outcome instanceof VideoBroke) return true;
    const result = outcome as Partial<AnalysisResult & Survey> | undefined;
    return result?.cutShort === true || result?.report?.brokeAtSec !== undefined;
};

/** A phone takes decoders away from an app that leaves the front, and a good video then seems damaged. */
export const createPresence = () => {
    let departures = 0;
    let absence: Promise<void> | null = null;
    let endAbsence = () => {};

    return {
        leave: (): void => {
            departures += 1;
            absence ??= new Promise((resolve) => (endAbsence = resolve));
        },
        comeBack: (): void => {
            endAbsence();
            absence = null;
        },
        /** Believes in damage only from an attempt that ran wholly in the foreground. */
        confirmDamage: async <T>(attempt: () => Promise<T>, reset: () => void): Promise<T> => {
            for (;;) {
                const undisturbedAt = absence ? null : departures;
                const result = attempt();
                const outcome = await result.catch((error: unknown) => error);
                if (undisturbedAt === departures || !blamesTheVideo(outcome)) return result;
                await absence;
                reset();
            }
        },
    };
};
