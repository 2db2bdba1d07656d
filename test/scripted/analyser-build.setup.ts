import { test as setup } from '@playwright/test';

import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';

setup('build the analyser', async () => {
    await buildAnalyser();
});
