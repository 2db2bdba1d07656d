import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Carrier } from '~/analyser/protocol/carrier';
import { createAnalyserHost } from '~/analyser/protocol/host';
import { deliveryScript } from '~/analyser/protocol/messages';
import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';

import { rangedFiles } from './ranged-files';
import { startWebKitDriver } from './webkit-driver';

/** What the web view injects. WebDriver cannot inject before a page loads, so it goes in a copy. */
const BRIDGE = `window.outbox = [];
    window.ReactNativeWebView = { postMessage: (text) => { outbox.push(text); window.collect?.(); } };`;

/** WebDriver runs one command at a time, so each wait for the page's messages is short. */
const COLLECT = `const done = arguments[0];
    window.collect = () => { clearTimeout(timer); window.collect = null; done(outbox.splice(0)); };
    const timer = setTimeout(collect, outbox.length ? 0 : 40);`;

/** The phone's page and host logic, with WebKitGTK in the place of the iPhone's web view. */
export const openWebKitPhone = async (initScript = '') => {
    const folder = await mkdtemp(path.join(tmpdir(), 'tapework-webkit-'));
    const pagePath = path.join(folder, 'analyser.html');
    const page = await readFile(await buildAnalyser(), 'utf8');
    await writeFile(
        pagePath,
        page.replace('<body>', () => `<body><script>${BRIDGE}${initScript}</script>`),
    );
    const { command, stop } = await startWebKitDriver();
    let lastClosed: Promise<unknown> = Promise.resolve();

    const carrier: Carrier = async ({ receive, died }) => {
        await lastClosed;
        const { sessionId } = await command<{ sessionId: string }>('POST', '/session', {
            capabilities: { alwaysMatch: { timeouts: { script: 120_000 } } },
        });
        const session = `/session/${sessionId}`;
        await command('POST', `${session}/url`, { url: pathToFileURL(pagePath).href });

        const waiting: string[] = [];
        let open = true;
        const exchange = async () => {
            while (open) {
                const script = waiting.splice(0).map(deliveryScript).join('') + COLLECT;
                const texts = await command<string[]>('POST', `${session}/execute/async`, {
                    script,
                    args: [],
                });
                texts.forEach(receive);
            }
        };
        lastClosed = exchange()
            .catch(died)
            .then(() => command('DELETE', session))
            .catch(() => {});
        return {
            ...rangedFiles(),
            send: (text) => waiting.push(text),
            close: () => (open = false),
        };
    };

    const host = createAnalyserHost(carrier);
    const close = async () => {
        host.close();
        await lastClosed;
        stop();
        await rm(folder, { recursive: true });
    };
    return { host, close };
};
