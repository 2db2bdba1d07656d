import path from 'node:path';

import type { Browser } from '@playwright/test';

import type { Analyser } from '~/analyser/protocol/analyser';
import { createAnalyserHost } from '~/analyser/protocol/host';

import { browserCarrier } from './browser-carrier';
import { launchChromium } from './chromium';

export interface NodeAnalyser extends Analyser<string> {
    browser: Browser;
    close(): Promise<void>;
}

interface Options {
    pagePath?: string;
    /** How many cores the page is told that it has. */
    cores?: number;
}

const BUILT_PAGE = path.join(__dirname, '../../generated/analyser.html');

/** The app's own analyser page in Chromium. Videos are named by their paths. */
export const openAnalyser = async ({
    pagePath = BUILT_PAGE,
    cores,
}: Options = {}): Promise<NodeAnalyser> => {
    const browser = await launchChromium();
    const context = await browser.newContext();
    if (cores) {
        await context.addInitScript(
            `Object.defineProperty(navigator, 'hardwareConcurrency', { value: ${cores} })`,
        );
    }
    const host = createAnalyserHost(browserCarrier(context, pagePath));
    return {
        ...host,
        browser,
        close: () => {
            host.close();
            return browser.close();
        },
    };
};
