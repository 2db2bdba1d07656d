import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Page } from 'puppeteer-core';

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

/** What a phone's web view gives its page. A tab must run this before the page's own scripts. */
export const WEB_VIEW_SCRIPT =
    'window.ReactNativeWebView = { postMessage: (text) => sendToNode(text) }';

/** A page of Puppeteer's or of Playwright's. */
interface Tab {
    exposeFunction(name: string, call: (text: string) => void): Promise<unknown>;
    goto(url: string, options: { timeout: number }): Promise<unknown>;
    evaluate(script: string): Promise<unknown>;
    close(): Promise<void>;
}

/** Loads the analyser in a tab as a phone's web view does: from a file, with strings in and out. */
export const loadInTab = async (
    tab: Tab,
    pagePath: string,
    { receive, died }: PageEvents,
): Promise<Pick<PageLink, 'send' | 'close'>> => {
    await tab.exposeFunction('sendToNode', receive);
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
    await input.uploadFile(file);
    await input.evaluate((element, name) => {
        window.postMessage({ name, blob: element.files?.[0] }, '*');
        element.remove();
    }, file);
};

/** Videos are named by their paths. */
export const browserCarrier =
    (openTab: () => Promise<Page>, pagePath: string, inRanges = false): Carrier =>
    async (events) => {
        const tab = await openTab();
        tab.on('error', events.died).on('close', events.died);
        await tab.evaluateOnNewDocument(WEB_VIEW_SCRIPT);
        return {
            ...(await loadInTab(tab, pagePath, events)),
            offer: async (file) => {
                const video = describeFile(file);
                if (!inRanges) await handOver(tab, file);
                return { ...video, direct: true };
            },
        };
    };
