import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect } from '@playwright/test';

const freePort = async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
};

/** WebKitGTK's WebDriver server, on a virtual display. */
export const startWebKitDriver = async () => {
    const port = await freePort();
    const server = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
        stdio: 'ignore',
        // In a group of its own, so that the display and the browser stop with it.
        detached: true,
    });
    await once(server, 'spawn');
    const stop = () => {
        process.off('exit', stop);
        if (server.pid && server.exitCode === null) process.kill(-server.pid);
    };
    process.on('exit', stop);

    const command = async <T>(method: string, route: string, body?: object): Promise<T> => {
        const response = await fetch(`http://127.0.0.1:${port}${route}`, {
            method,
            body: JSON.stringify(body),
        });
        const { value } = await response.json();
        if (!response.ok) throw new Error(`WebKit answered ${value.error}: ${value.message}`);
        return value;
    };

    await expect(() => command('GET', '/status'), 'WebKitWebDriver starts').toPass({
        timeout: 60_000,
    });
    return { command, stop };
};
