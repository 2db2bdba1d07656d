import { randomUUID } from 'node:crypto';

import type { Browser, Request } from '@playwright/test';

import { createClient } from '~/dev/server/client';
import type { AccessState } from '~/dev/server/logins';

import { RUNNING_WEB_APP, type Site } from './site';
import { signIn } from './steps';

/** LiteRT logs its start as errors, and Chromium logs each request that a test makes fail. */
const EXPECTED_NOISE = /^(INFO|WARNING): |Failed to load resource/;

/** A fresh install: a phone-sized browser with no storage, on the Sign-in screen. */
export const openPhone = async (browser: Browser, { url, backend }: Site) => {
    const context = await browser.newContext({
        baseURL: url,
        viewport: { width: 390, height: 844 },
    });
    // Otherwise a saved file reloads the page in the middle of a test.
    if (RUNNING_WEB_APP) await context.routeWebSocket(/\/(hot|message)/, () => {});

    const requests: Request[] = [];
    const errors: string[] = [];
    context.on('request', (request) => requests.push(request));
    context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
    context.on('console', (line) => {
        if (line.type() === 'error' && !EXPECTED_NOISE.test(line.text())) errors.push(line.text());
    });

    const page = await context.newPage();
    await page.goto('/');

    return {
        context,
        page,
        requests,
        errors,

        /** Signs in on the screen. `client` reads and writes the same account over HTTP. */
        signIn: async (access: AccessState = 'active', email = `${randomUUID()}@tapework.test`) => {
            const client = createClient(backend.url, await backend.signIn(email, access));
            await signIn(page, email, () => backend.latestCode(email));
            return { email, client };
        },
    };
};

export type Phone = Awaited<ReturnType<typeof openPhone>>;
