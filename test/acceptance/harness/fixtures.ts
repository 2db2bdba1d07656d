import { test as base, expect } from '@playwright/test';

import type { DevBackend } from '~/dev/server/backend';
import type { Client } from '~/dev/server/client';
import { MINUTE_MS } from '~/server/time';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';

import { analyseFromKeptPoses } from './kept-poses';
import { openPhone, type Phone } from './phone';
import { type Site, startSite } from './site';
import { waitForReport } from './steps';

interface Sample extends Phone {
    id: string;
    email: string;
    client: Client;
}

interface ForEachTest {
    /** A fresh install, signed out. */
    phone: Phone;
    /**
     * A phone that shows the finished report of the sample. A worker's tests share
     * this phone and find each other's notes and links.
     */
    sample: Sample;
    /** Its clock is put back after the test. */
    backend: DevBackend;
}

const SLOW_SETUP = { scope: 'worker', timeout: 8 * MINUTE_MS } as const;

export const test = base.extend<ForEachTest, { site: Site; analysedSample: Sample }>({
    site: [
        async ({ playwright: _ }, provide) => {
            const site = await startSite();
            await provide(site);
            await site.close();
        },
        SLOW_SETUP,
    ],

    launchOptions: [
        ({ launchOptions, site }, provide) => provide({ ...launchOptions, args: site.browserArgs }),
        { scope: 'worker' },
    ],

    backend: async ({ site: { backend } }, provide) => {
        await provide(backend);
        backend.clock.advance({ minutes: (Date.now() - +backend.clock.now()) / MINUTE_MS });
    },

    phone: async ({ browser, site }, provide) => {
        const phone = await openPhone(browser, site);
        await provide(phone);
        await phone.context.close();
        expect(phone.errors).toEqual([]);
    },

    analysedSample: [
        async ({ browser, site }, provide) => {
            const phone = await openPhone(browser, site);
            const account = await phone.signIn();
            const id = await analyseFromKeptPoses(phone.page, { clip: SAMPLE_CLIP });
            await provide({ ...phone, ...account, id });
            await phone.context.close();
        },
        SLOW_SETUP,
    ],

    sample: async ({ analysedSample: sample }, provide) => {
        await sample.page.goto(`/analysis/${sample.id}/report`);
        await waitForReport(sample.page);
        await provide(sample);
        await sample.context.setOffline(false);
        await sample.page.goto('about:blank');
        expect(sample.errors.splice(0)).toEqual([]);
    },
});

export { expect };
