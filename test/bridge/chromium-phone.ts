import { createAnalyserHost } from '~/analyser/protocol/host';
import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import { loadInTab } from '~/scripts/lib/browser-carrier';
import { launchChromium } from '~/scripts/lib/chromium';

import { rangedFiles } from './ranged-files';

/** The phone's page and host logic, with a Chromium tab in the place of Android's web view. */
export const openChromiumPhone = async () => {
    const pagePath = await buildAnalyser();
    // The web view's `allowFileAccessFromFileURLs`, without which a video element hides its pixels.
    const browser = await launchChromium(['--allow-file-access-from-files']);
    const context = await browser.newContext();
    const rangeSizes: number[] = [];
    const host = createAnalyserHost(async (events) => ({
        ...(await loadInTab(await context.newPage(), pagePath, events)),
        ...rangedFiles((size) => rangeSizes.push(size)),
    }));
    const close = () => {
        host.close();
        return browser.close();
    };
    return { host, browser, context, rangeSizes, close };
};
