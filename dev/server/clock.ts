import { DAY_MS, MINUTE_MS } from '~/server/time';

/** Runs with real time, and can be pushed ahead. */
export const createSettableClock = () => {
    let aheadMs = 0;
    return {
        now: () => new Date(Date.now() + aheadMs),
        advance: ({ days = 0, minutes = 0 }) => {
            aheadMs += days * DAY_MS + minutes * MINUTE_MS;
        },
    };
};
