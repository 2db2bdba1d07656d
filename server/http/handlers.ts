import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { z } from 'zod';

import { KEY_FRAME_MAX_BYTES } from '~/contract/analysis';
import {
    ROUTES,
    type PartOf,
    type ReplyOf,
    type Route,
    type RouteName,
    type Routes,
} from '~/contract/routes';
import { VIDEO_PIECE_MAX_BYTES } from '~/contract/share';

import type { Session } from '../auth/sessions';
import { signedOut } from './api-error';
import { networkOf } from './request-limit';

declare module 'fastify' {
    interface FastifyRequest {
        session: Session | null;
    }
}

type Call<Name extends RouteName> = {
    [Part in PartOf<Name>]: z.output<Routes[Name][Part]>;
} & (Routes[Name] extends { public: true } ? { ip: string } : Session);

/** A function for each of these routes, from its checked request to its reply. */
export type Handlers<Names extends RouteName = RouteName> = {
    [Name in Names]: (call: Call<Name>) => Promise<ReplyOf<Name>>;
};

const DEFAULT_BODY_BYTES = 64 * 1024;
const BODY_BYTES: Partial<Record<RouteName, number>> = {
    sendMeasurements: 1024 ** 2,
    sendKeyFrame: KEY_FRAME_MAX_BYTES * 1.5,
    sendVideoPiece: VIDEO_PIECE_MAX_BYTES,
};

/** Bulk writes take turns, so that however many arrive, a read finds a database connection free. */
const makeQueues = (): Partial<Record<RouteName, pLimit.Limit>> => {
    const [analyses, videos] = [pLimit(2), pLimit(2)];
    return {
        createAnalysis: analyses,
        sendMeasurements: analyses,
        sendKeyFrame: analyses,
        generate: analyses,
        sendVideoPiece: videos,
    };
};

const requireSession = async ({ session }: FastifyRequest) => {
    if (!session) throw signedOut();
};

/** Serves the contract's table. A route is private unless the table says otherwise. */
export const serveRoutes = (app: FastifyInstance, handlers: Handlers): void => {
    const queues = makeQueues();
    for (const name of Object.keys(ROUTES) as RouteName[]) {
        const route: Route = ROUTES[name];
        // The schemas below make each request what its own handler expects.
        const handle = handlers[name] as (call: unknown) => Promise<unknown>;
        app.route({
            method: route.method,
            url: route.path,
            bodyLimit: BODY_BYTES[name] ?? DEFAULT_BODY_BYTES,
            schema: {
                ...(route.params && { params: route.params }),
                ...(route.query && { querystring: route.query }),
                ...(route.body && { body: route.body }),
            },
            // Asking for a code has limits of its own, and answers 202 even past them.
            config: name === 'requestCode' ? { rateLimit: false } : {},
            preParsing: route.public ? [] : [requireSession],
            handler: async (request, reply) => {
                const { params, query, body, session } = request;
                const call = { params, query, body, ip: networkOf(request), ...session };
                const result = await (queues[name]?.(handle, call) ?? handle(call));
                return reply.code(route.status ?? 200).send(result);
            },
        });
    }
};
