import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { Logger as JobLogger } from 'graphile-worker';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

const serializers = {
    // The route's pattern, because a URL can hold a share token.
    req: ({ method, routeOptions, ip }: FastifyRequest) => ({
        method,
        route: routeOptions.url,
        ip,
    }),
    // A failed query's own message lists its values, and so does PostgreSQL's `detail`.
    err: (thrown: Error) => {
        const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
        return { type: error?.name, message: error?.message, stack: error?.stack };
    },
};

/** JSON lines, free of codes, tokens and users' text. */
export const createLog = (level: LevelWithSilent, destination?: DestinationStream): Log =>
    pino({ level, serializers }, destination);

/** The runner's own messages. Its tasks log their failures themselves. */
export const forJobRunner = (log: Log): JobLogger =>
    new JobLogger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message));
