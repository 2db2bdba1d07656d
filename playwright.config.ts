import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/chromium';

const MINUTE_MS = 60_000;

// The analyser takes every core, so tests take turns. Waits are long: they end a hang, and time nothing.
export default defineConfig({
    workers: 1,
    timeout: 15 * MINUTE_MS,
    expect: { timeout: MINUTE_MS },
    forbidOnly: true,
    reporter: 'list',
    use: { launchOptions: { executablePath: findChromium() }, actionTimeout: 2 * MINUTE_MS },
    projects: [
        {
            name: 'analyser',
            testDir: 'test',
            testMatch: '*.spec.ts',
            testIgnore: ['acceptance/**'],
        },
        { name: 'web-build', testDir: 'test/acceptance', testMatch: 'web-build.setup.ts' },
        {
            name: 'acceptance',
            testDir: 'test/acceptance',
            testMatch: '*.spec.ts',
            dependencies: ['web-build'],
            use: { screenshot: 'only-on-failure' },
        },
    ],
});
