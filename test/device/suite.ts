import { afterAll, afterEach, beforeAll, expect } from '@jest/globals';

import type { Billing } from '@/services/billing';
import type { Measurement } from '~/contract/measurement';
import type { DevBackend } from '~/dev/server/backend';
import { createClient } from '~/dev/server/client';
import type { AccessState } from '~/dev/server/logins';
import { startTestBackend } from '~/dev/server/test-backend';
import { RATE_LIMITS, type RateLimits } from '~/server/rate-limits';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { scout } from '~/test/bouts/scout';

import { headlessApp } from './headless-app';
import { scriptedAnalyser } from './scripted-analyser';

interface DeviceOptions {
    /** Of another device, to be a second one on its account. */
    email?: string;
    access?: AccessState;
    billing?: Billing;
    /** Rows that go before the sample's. */
    padding?: Measurement[];
    workOnChunk?(signal: AbortSignal): unknown;
}

/** One address signs in again and again here. */
const NO_LIMITS = Object.fromEntries(
    Object.keys(RATE_LIMITS).map((name) => [name, { max: 1_000_000, windowMs: 1000 }]),
) as RateLimits;

/** Gives a test file a real server, and returns the way to get signed-in devices that talk to it. */
export const setUpDevices = () => {
    let backend: DevBackend;
    let measurements: Measurement[];
    const apps: ReturnType<typeof headlessApp>[] = [];

    beforeAll(async () => {
        backend = await startTestBackend({ rateLimits: NO_LIMITS });
        // One assessed tab is enough to tell reports apart, and is quick to make.
        measurements = scout(SAMPLE_CLIP.script, { framesPerSec: 15 }).measurements.filter(
            ({ kind }) => ['view', 'strike'].includes(kind),
        );
    });
    afterEach(() => {
        apps.forEach((app) => app.kill());
        expect(apps.splice(0).flatMap((app) => app.errors)).toEqual([]);
    });
    afterAll(() => backend.close());

    return async ({
        email,
        access = 'active',
        workOnChunk,
        padding = [],
        ...rest
    }: DeviceOptions = {}) => {
        const analyser = scriptedAnalyser([...padding, ...measurements], workOnChunk);
        const app = headlessApp(backend, { analyser, ...rest });
        apps.push(app);
        app.settings.email = email ?? app.settings.email;
        const server = createClient(backend.url, await backend.signIn(app.settings.email, access));
        await app.sync();
        return { ...app, server };
    };
};
