import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { createClient } from '~/dev/server/client';
import { ROOT } from '~/dev/server/environment';
import { startMailCatcher } from '~/dev/server/mail-catcher';
import { claimPort } from '~/dev/server/ports';
import { createScratchDatabase } from '~/dev/server/postgres';
import { buildServer } from '~/scripts/build-server';
import type { Environment } from '~/server/config';

/** The production build with a database, a volume and a mail catcher, for any number of processes. */
export const prepareProduction = async () => {
    // Inside the repository, where the build finds node_modules.
    await mkdir(path.join(ROOT, '.cache'), { recursive: true });
    const folder = await mkdtemp(path.join(ROOT, '.cache/server-'));
    const sources = await buildServer(path.join(folder, 'build'));
    const [database, mail] = [await createScratchDatabase(), await startMailCatcher()];
    const dataDir = path.join(folder, 'data');
    const stops: ((signal: NodeJS.Signals) => Promise<unknown>)[] = [];

    /** Rejects with the process's output if it ends before it listens. */
    const start = async (settings: Environment = {}) => {
        const port = await claimPort();
        const url = `http://127.0.0.1:${port}`;
        const child = spawn(process.execPath, [path.join(folder, 'build/main.js')], {
            env: {
                ...process.env,
                HOST: '127.0.0.1',
                PORT: String(port),
                PUBLIC_URL: url,
                DATABASE_URL: database.url,
                DATA_DIR: dataDir,
                SMTP_URL: mail.url,
                MAIL_FROM: 'sign-in@tapework.test',
                ...settings,
            },
        });
        const ended = once(child, 'close');
        const stop = async (signal: NodeJS.Signals) => {
            child.kill(signal);
            await ended;
            return child.exitCode;
        };
        stops.push(stop);

        const output: string[] = [];
        await new Promise<void>((resolve, reject) => {
            for (const stream of [child.stdout, child.stderr]) {
                stream.setEncoding('utf8').on('data', (text: string) => {
                    output.push(text);
                    if (text.includes('Server listening')) resolve();
                });
            }
            void ended.then(() => reject(new Error(output.join(''))));
        });
        return { url, pid: child.pid, stop, output: () => output.join('') };
    };

    /** As a new user would: by the emailed code, and then the free trial. */
    const signUp = async (urls: string[], email: string) => {
        const visitor = createClient(urls);
        await visitor.call('requestCode', { body: { email } });
        const code = mail.latestCode(email) ?? '';
        const { token } = await visitor.call('verifyCode', { body: { email, code } });
        const client = createClient(urls, token);
        await client.call('startTrial', { body: {} });
        return { ...client, code, token };
    };

    const close = async () => {
        await Promise.all(stops.map((stop) => stop('SIGKILL')));
        await Promise.all([mail.close(), database.drop(), rm(folder, { recursive: true })]);
    };
    return { sources, databaseUrl: database.url, dataDir, start, signUp, close };
};
