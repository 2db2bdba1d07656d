import { launch, type Browser } from 'puppeteer-core';

import type { Analyser } from '~/analyser/protocol/analyser';
import { createAnalyserHost } from '~/analyser/protocol/host';

import { buildAnalyser } from '../build-analyser/build-analyser';
import { browserCarrier, FILE_ACCESS } from './browser-carrier';
import { findChromium } from './chromium';

export interface NodeAnalyser extends Analyser<string> {
    browser: Browser;
    close(): Promise<void>;
}

export interface AnalyserOptions {
    /** Without it, the page is built from the source as it is now. */
    pagePath?: string;
    /** How many cores the page is told that it has. */
    cores?: number;
    /** The page reads each video in ranges, as on Android, and is handed no Blob. */
    inRanges?: boolean;
}

/** The app's own analyser page in Chromium. Videos are named by their paths. */
export const openAnalyser = async (options: AnalyserOptions = {}): Promise<NodeAnalyser> => {
    const { pagePath, cores, inRanges } = options;
    const page = pagePath ?? (await buildAnalyser());
    // Not Playwright, which makes the page keep a copy of each file that it reads, up to 250 MB.
    const browser = await launch({
        executablePath: findChromium(),
        args: [FILE_ACCESS, '--no-sandbox'],
        pipe: true,
        networkEnabled: false,
        protocolTimeout: 0,
    });
    const openTab = async () => {
        const tab = await browser.newPage();
        if (cores) {
            await tab.evaluateOnNewDocument(
                `Object.defineProperty(navigator, 'hardwareConcurrency', { value: ${cores} })`,
            );
        }
        return tab;
    };
    const host = createAnalyserHost(browserCarrier(openTab, page, inRanges));
    return {
        ...host,
        browser,
        close: () => {
            host.close();
            return browser.close();
        },
    };
};
