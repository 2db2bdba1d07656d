import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import { bundle } from '~/scripts/build-analyser/bundle';

/** Answered by Playwright. It only has to be an origin that browsers count as secure. */
const ADDRESS = 'https://tapework.test/';

/** A tab whose `host` is the web build's analyser, with this video. */
export const openWebBuild = async (browser: Browser, video: string): Promise<Page> => {
    const tab = await browser.newPage();
    const body = '<input id="chosen" type="file" multiple>';
    await tab.route(`${ADDRESS}**`, (route) => route.fulfill({ body, contentType: 'text/html' }));
    await tab.goto(ADDRESS);
    await tab.addScriptTag({ content: await bundle(path.join(__dirname, 'web-page.ts')) });
    await tab.setInputFiles('#chosen', [await buildAnalyser(), video]);
    await tab.evaluate('void (window.host = hostOf(chosen.files))');
    return tab;
};
