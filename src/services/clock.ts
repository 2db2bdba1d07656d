export interface Clock {
    now(): Date;
    /** Returns a function that calls it off. */
    after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
    now: () => new Date(),
    after: (ms, run) => {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
    },
};
