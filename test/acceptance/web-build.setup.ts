import { test as setup } from '@playwright/test';

import { RUNNING_WEB_APP } from './harness/site';
import { buildWebApp } from './harness/web-build';

setup('export the web app', async () => {
    setup.skip(RUNNING_WEB_APP !== undefined, 'WEB_URL names a running one');
    await buildWebApp();
});
