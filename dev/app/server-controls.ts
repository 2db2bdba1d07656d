import { createHttp } from '@/api/client';
import { type Clock, systemClock } from '@/services/clock';

/** The dev server's own routes, and a clock for the app that moves with the server's. */
export const createServerControls = (apiUrl: string) => {
    const http = createHttp(apiUrl);
    let aheadMs = 0;
    const clock: Clock = { ...systemClock, now: () => new Date(Date.now() + aheadMs) };

    return {
        clock,

        /** Returns the server's time afterwards. */
        advanceClock: async (advanceDays: number): Promise<Date> => {
            const { data } = await http.post<{ now: string }>('/dev/clock', { advanceDays });
            aheadMs = Date.parse(data.now) - Date.now();
            return clock.now();
        },

        runDailyJob: () => http.post('/dev/daily-job', {}),

        latestCode: async (email: string) =>
            (await http.get<{ code: string | null }>('/dev/code', { params: { email } })).data.code,
    };
};

export type ServerControls = ReturnType<typeof createServerControls>;
