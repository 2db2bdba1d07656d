import serveStatic from '@fastify/static';
import { fastify } from 'fastify';

import { startTestBackend } from '~/dev/server/test-backend';

import { WEB_BUILD } from './web-build';

/** `WEB_URL=http://localhost:8081` takes the pages from `npm run dev`, which saves the export. */
export const RUNNING_WEB_APP = process.env.WEB_URL;

/** Where the dev build looks for its API. */
export const API_HOST = 'localhost:4000';

/** The exported app and the real server, on free ports and a database of their own. */
export const startSite = async () => {
    const backend = await startTestBackend();
    const web = fastify({ forceCloseConnections: true })
        .register(serveStatic, { root: WEB_BUILD })
        .setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
    const { port } = new URL(await web.listen({ host: '127.0.0.1', port: 0 }));

    return {
        backend,
        url: RUNNING_WEB_APP ?? `http://localhost:${port}`,
        // The browser reroutes the API's address, so one export serves any port.
        browserArgs: [`--host-resolver-rules=MAP ${API_HOST} ${new URL(backend.url).host}`],
        close: () => Promise.all([web.close(), backend.close()]),
    };
};

export type Site = Awaited<ReturnType<typeof startSite>>;
