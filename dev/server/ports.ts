import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_MS = 250;

/** Gives the port once it has proved free, or with none given, any free port. */
export const claimPort = async (wanted = 0): Promise<number> => {
    const probe = createServer().listen(wanted);
    await once(probe, 'listening').catch(() => {
        throw new Error(
            `Port ${wanted} is in use. Stop what is using it, or choose another in .env.`,
        );
    });
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
};

export const untilAnswering = async (url: string): Promise<void> => {
    while (!(await fetch(url).catch(() => null))) await setTimeout(POLL_MS);
};
