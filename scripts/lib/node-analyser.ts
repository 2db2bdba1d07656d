import type { Browser } from '@playwright/test';

import type { Analyser } from '~/analyser/protocol/analyser';
import { createAnalyserHost } from '~/analyser/protocol/host';

import { buildAnalyser } from '../build-analyser/build-analyser';
import { browserCarrier, FILE_ACCESS } from './browser-carrier';
import { launchChromium } from './chromium';

export interface NodeAnalyser extends Analyser<string> {
    browser: Browser;
    close(): Promise<void>;
}

interface Options {
    /** Without it, the page is built from the source as it is now. */
    pagePath?: string;
    /** How many cores the page is told that it has. */
    cores?: number;
}

/** The app's own analyser page in Chromium. Videos are named by their paths. */
export const openAnalyser = async ({ pagePath, cores }: Options = {}): Promise<NodeAnalyser> => {
    const page = pagePath ?? (await buildAnalyser());
    const browser = await launchChromium([FILE_ACCESS]);
    const context = await browser.newContext();
    if (cores) {
        await context.addInitScript(
            `Object.defineProperty(navigator, 'hardwareConcurrency', { value: ${cores} })`,
        );
    }
    const host = createAnalyserHost(browserCarrier(context, page));
    return {
        ...host,
        browser,
        close: () => {
            host.close();
            return browser.close();
        },
    };
};
