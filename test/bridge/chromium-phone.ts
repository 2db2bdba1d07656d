import { createAnalyserHost } from '~/analyser/protocol/host';
import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import {
    describeFile,
    FILE_ACCESS,
    loadInTab,
    WEB_VIEW_SCRIPT,
} from '~/scripts/lib/browser-carrier';
import { launchChromium } from '~/scripts/lib/chromium';

import { rangedFiles } from './ranged-files';

/**
 * The phone's page and host logic, with a Chromium tab in the place of Android's web view. Without
 * file access the page has to ask the host for every range, as it does on iOS.
 */
export const openChromiumPhone = async ({ fileAccess = true } = {}) => {
    const pagePath = await buildAnalyser();
    const browser = await launchChromium(fileAccess ? [FILE_ACCESS] : []);
    const context = await browser.newContext();
    /** The sizes of the ranges of video that each has read. */
    const ranges: Record<'page' | 'host', number[]> = { page: [], host: [] };
    context.on('requestfinished', (request) => {
        const [first, last] = request.headers().range?.match(/\d+/g) ?? [];
        if (last) ranges.page.push(Number(last) + 1 - Number(first));
    });
    await context.addInitScript(WEB_VIEW_SCRIPT);
    const openTab = async (died: () => void) =>
        (await context.newPage()).on('crash', died).on('close', died);
    const host = createAnalyserHost(async (events) => ({
        ...(await loadInTab(await openTab(events.died), pagePath, events)),
        ...rangedFiles((size) => ranges.host.push(size)),
        offer: async (file) => ({ ...describeFile(file), direct: true }),
    }));
    const close = () => {
        host.close();
        return browser.close();
    };
    return { host, context, ranges, close };
};
