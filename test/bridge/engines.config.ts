import { defineConfig } from '@playwright/test';

import shared from '../../playwright.config';

/** `npm run test:webkit`. It needs WebKitGTK, so it is not part of `npm test`. */
export default defineConfig({
    ...shared,
    testDir: '.',
    globalTimeout: 20 * 60_000,
    outputDir: '../../test-results/engines',
    projects: [{ name: 'engines', testMatch: 'engines.check.ts' }],
});
