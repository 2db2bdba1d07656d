const STALL_MS = 15_000;

/** Some phone decoders report no error, and just stop giving frames. */
export const unlessStalled = <T>(work: Promise<T>): Promise<T> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The decoder stalled')), STALL_MS);
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
