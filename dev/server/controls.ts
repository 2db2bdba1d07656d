import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { codeRequestSchema } from '~/contract/account';
import { readAccount } from '~/server/account/records';
import { openSession } from '~/server/auth/sessions';
import { runDailyJob } from '~/server/jobs/daily';
import type { Services } from '~/server/services';

import { setAccess } from './access';
import type { createSettableClock } from './clock';
import { ACCESS_STATES, type AccessState } from './logins';

interface StandIns {
    clock: ReturnType<typeof createSettableClock>;
    latestCode(email: string): string | null;
}

/** Signs in with no code. Without a `state`, the account keeps the access that it has. */
export const signInDirectly = async (services: Services, email: string, state?: AccessState) => {
    const { token, userId } = await openSession(services, email);
    if (state) await setAccess(services, userId, state);
    return { token, account: await readAccount(services, userId) };
};

const sessionRequestSchema = codeRequestSchema.extend({ state: z.enum(ACCESS_STATES).optional() });
const clockRequestSchema = z.object({ advanceDays: z.number().min(-3650).max(3650) });

/** The routes under /dev, for the dev sign-in screen, browser tests and curl. */
export const serveControls = (
    api: FastifyInstance,
    services: Services,
    { clock, latestCode }: StandIns,
) => {
    api.withTypeProvider<ZodTypeProvider>()
        .get('/dev/code', { schema: { querystring: codeRequestSchema } }, ({ query }) => ({
            code: latestCode(query.email),
        }))
        .post('/dev/sessions', { schema: { body: sessionRequestSchema } }, ({ body }) =>
            signInDirectly(services, body.email, body.state),
        )
        .post('/dev/clock', { schema: { body: clockRequestSchema } }, ({ body }) => {
            clock.advance({ days: body.advanceDays });
            return { now: clock.now() };
        })
        .post('/dev/daily-job', async () => {
            await runDailyJob(services);
            return { now: clock.now() };
        });
};
