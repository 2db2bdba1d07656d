import {
    normalizeIP,
    type FastifyRateLimitStore,
    type RateLimitPluginOptions,
} from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { countUse } from '../rate-limits';
import type { ApiServices } from '../services';
import { rateLimited } from './api-error';

/** The caller's IPv4 address, or the IPv6 network that is all theirs. One who hung up has none. */
export const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

/** The limit that every route shares. */
export const requestLimit = (services: ApiServices): RateLimitPluginOptions => ({
    max: services.rateLimits.requests.max,
    timeWindow: services.rateLimits.requests.windowMs,
    keyGenerator: (request) => request.session?.userId ?? networkOf(request),
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
    store: class implements FastifyRateLimitStore {
        incr: FastifyRateLimitStore['incr'] = (subject, done) =>
            countUse(services, ['requests', subject]).then(
                ({ count, resetsInMs }) => done(null, { current: count, ttl: resetsInMs }),
                done,
            );
        child = () => this;
    },
});
