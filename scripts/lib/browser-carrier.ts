import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { BrowserContext, Page } from '@playwright/test';

import type { Carrier, PageEvents, PageLink } from '~/analyser/protocol/carrier';
import { deliveryScript, type VideoRef } from '~/analyser/protocol/messages';
import { Refusal } from '~/analyser/protocol/refusal';

/** Chromium's name for the web view's `allowFileAccessFromFileURLs`. */
export const FILE_ACCESS = '--allow-file-access-from-files';

export const describeFile = (file: string): VideoRef => {
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats?.isFile()) throw new Refusal('missing', `There is no file at ${file}.`);
    return { name: file, sizeBytes: stats.size, url: pathToFileURL(file).href };
};

/** Loads the analyser in a tab as a phone's web view does: from a file, with strings in and out. */
export const loadInTab = async (
    tab: Page,
    pagePath: string,
    { receive, died }: PageEvents,
): Promise<Pick<PageLink, 'send' | 'close'>> => {
    tab.on('crash', died).on('close', died);
    await tab.exposeFunction('sendToNode', receive);
    await tab.addInitScript(
        'window.ReactNativeWebView = { postMessage: (text) => sendToNode(text) }',
    );
    await tab.goto(pathToFileURL(pagePath).href, { timeout: 0 });
    return {
        send: (text) => void tab.evaluate(deliveryScript(text)).catch(died),
        close: () => void tab.close().catch(() => {}),
    };
};

/** A file input gives the page a Blob that the browser reads from the disk itself. */
const handOver = async (tab: Page, file: string) => {
    const input = await tab.evaluateHandle(() =>
        document.documentElement.appendChild(
            Object.assign(document.createElement('input'), { type: 'file' }),
        ),
    );
    await input.setInputFiles(file, { timeout: 0 });
    await input.evaluate((element, name) => {
        window.postMessage({ name, blob: element.files?.[0] }, '*');
        element.remove();
    }, file);
};

/** Videos are named by their paths. */
export const browserCarrier =
    (context: BrowserContext, pagePath: string): Carrier =>
    async (events) => {
        const tab = await context.newPage();
        return {
            ...(await loadInTab(tab, pagePath, events)),
            offer: async (file) => {
                const video = describeFile(file);
                await handOver(tab, file);
                return { ...video, direct: true };
            },
        };
    };
