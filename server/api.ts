import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import { analysisRoutes } from './analyses/routes';
import { uploadRoutes } from './analyses/upload-routes';
import { authRoutes } from './auth/routes';
import { findSession } from './auth/sessions';
import { ApiError, notFound } from './http/api-error';
import { serveRoutes } from './http/handlers';
import { requestLimit } from './http/request-limit';
import { sendError } from './http/send-error';
import { noteRoutes } from './notes/routes';
import type { ApiServices } from './services';
import { linkPath } from './shares/records';
import { shareRoutes } from './shares/routes';
import { contentPolicy, sendMissingPage, serveSharedView } from './shares/shared-view';
import { MINUTE_MS } from './time';

/** The HTTP side of the server, ready to listen. */
export const buildApi = async (services: ApiServices): Promise<FastifyInstance> => {
    const { config, db } = services;
    const loggerInstance: FastifyBaseLogger = services.log;
    const app = fastify({
        loggerInstance,
        trustProxy: config.trustedProxies,
        requestTimeout: 5 * MINUTE_MS,
        frameworkErrors: sendError,
        routerOptions: { ignoreTrailingSlash: true, maxParamLength: 2000 },
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(({ url }, reply) =>
        url.startsWith(linkPath('')) ? sendMissingPage(reply) : reply.send(notFound()),
    );
    app.addContentTypeParser(
        'application/octet-stream',
        { parseAs: 'buffer' },
        (_request, body, done) => done(null, body),
    );

    await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: contentPolicy() },
    });
    await app.register(cors, {
        origin: config.corsOrigins,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['retry-after'],
        maxAge: 7200,
    });
    await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
    app.decorateRequest('session', null);
    app.addHook('onRequest', async (request, reply) => {
        reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
        request.session = await findSession(db, request.headers.authorization);
    });
    await app.register(rateLimit, requestLimit(services));
    // A connection that was busy when closing began would otherwise be kept alive, and waited for.
    app.addHook('onResponse', async () => {
        if (!app.server.listening) app.server.closeIdleConnections();
    });

    app.get('/health', { logLevel: 'warn', config: { rateLimit: false } }, async () => {
        await db.execute(sql`select 1`).catch(() => {
            throw new ApiError('unavailable', 'The database does not answer.');
        });
        return { status: 'ok' };
    });
    serveRoutes(app, {
        ...authRoutes(services),
        ...accountRoutes(services),
        ...analysisRoutes(services),
        ...uploadRoutes(services),
        ...noteRoutes(services),
        ...shareRoutes(services),
    });
    await serveSharedView(app, services);
    return app;
};
