import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/chromium';

const MINUTE_MS = 60_000;

// Waits are long: they end a hang, and time nothing.
export default defineConfig({
    testDir: 'test',
    workers: 2,
    globalTimeout: 35 * MINUTE_MS,
    timeout: 8 * MINUTE_MS,
    expect: { timeout: MINUTE_MS },
    forbidOnly: true,
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromium() },
        actionTimeout: MINUTE_MS,
    },
    // The order saves time: acceptance/1-afresh/ runs the pose models, and later tests reuse the poses.
    projects: [
        { name: 'web-build', testMatch: 'web-build.setup.ts' },
        { name: 'pages', testMatch: 'test/{server,video}/*.spec.ts' },
        { name: 'analyser-build', testMatch: 'analyser-build.setup.ts' },
        {
            name: 'acceptance',
            testMatch: 'test/acceptance/**/*.spec.ts',
            dependencies: ['web-build'],
            use: { screenshot: 'only-on-failure' },
        },
        { name: 'bridge', testMatch: 'test/bridge/*.spec.ts', dependencies: ['analyser-build'] },
        {
            name: 'analyser',
            testMatch: '*.spec.ts',
            testIgnore: 'test/{acceptance,bridge,server,video}/**',
            dependencies: ['analyser-build'],
            workers: 1,
        },
    ],
});
