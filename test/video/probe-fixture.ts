import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Page, test as base } from '@playwright/test';

import { bundle } from '~/scripts/build-analyser/bundle';

import { clipPath } from './forms';

export const clipBytes = (file: string): Buffer => readFileSync(clipPath(file));

type Probe = (call: 'inspect' | 'decode' | 'play', bytes: Buffer, argument: unknown) => unknown;

/** One tab serves all of a worker's tests, and is loaded afresh for each. */
export const test = base.extend<{ probe: Probe }, { tab: Page }>({
    tab: [
        async ({ browser }, provide) => {
            const tab = await browser.newPage();
            await tab.addInitScript(await bundle(path.join(__dirname, 'probe.ts')));
            await provide(tab);
            await tab.close();
        },
        { scope: 'worker' },
    ],
    probe: async ({ tab }, provide) => {
        // WebCodecs needs a secure context, which about:blank is not.
        await tab.goto(pathToFileURL(path.join(__dirname, 'blank.html')).href);
        await provide((call, bytes, argument) =>
            tab.evaluate(
                `probe.${call}('${bytes.toString('base64')}', ${JSON.stringify(argument)})`,
            ),
        );
    },
});
