import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import closeWithGrace from 'close-with-grace';

import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import type { Environment } from '~/server/config';

import { startDevBackend } from './server/backend';
import { readEnvironment, ROOT } from './server/environment';
import { TEST_LOGINS } from './server/logins';
import { claimPort, untilAnswering } from './server/ports';
import { ensureDatabase, findDatabaseUrl } from './server/postgres';
import { seedLogins } from './server/seed';

const API_PORT = 4000;
const WEB_PORT = 8081;

const startExpo = (env: Environment, webPort: number, apiPort: number) =>
    spawn(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'start',
            '--web',
            '--dev-client',
            '--port',
            String(webPort),
        ],
        {
            cwd: __dirname,
            stdio: 'inherit',
            env: {
                ...process.env,
                // Nothing here needs Expo's hosted services, or the debugger that it would download.
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_UNSTABLE_HEADLESS: '1',
                // On the usual port, the app finds this machine by itself, also from a phone.
                ...(apiPort !== API_PORT && { EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` }),
                ...env,
            },
        },
    );

const main = async () => {
    const env = readEnvironment();
    const databaseUrl = findDatabaseUrl(env);
    await ensureDatabase(databaseUrl);
    const port = await claimPort(Number(env.PORT ?? API_PORT));
    const webPort = await claimPort(Number(env.WEB_PORT ?? WEB_PORT));

    console.log('Preparing the pose models and the analyser…');
    await buildAnalyser();
    const backend = await startDevBackend({
        port,
        databaseUrl,
        dataDir: path.resolve(ROOT, env.DATA_DIR ?? 'data'),
        env: { PUBLIC_URL: `http://localhost:${port}`, LOG_LEVEL: 'warn', ...env },
        onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
    });

    const expo = startExpo(env, webPort, port);
    const expoEnded = once(expo, 'exit');
    process.on('exit', () => expo.kill());
    const { close } = closeWithGrace({ delay: 10_000 }, async ({ err }) => {
        if (err) console.error(err);
        expo.kill();
        await Promise.all([expoEnded, backend.close()]);
        process.exit(err ? 1 : (expo.exitCode ?? 0));
    });
    // In a terminal Expo reads the keys, so Ctrl-C may reach only Expo.
    void expoEnded.then(() => expo.killed || close());

    await seedLogins(backend);
    await untilAnswering(`http://localhost:${webPort}/status`);
    console.log(`
Tapework is running. The first page load builds the app, which can take a minute or two.

  App      http://localhost:${webPort}
  API      http://localhost:${port}
  Sign in  ${TEST_LOGINS[0].email}
           The code appears here and on the sign-in screen, which lists more logins.

Ctrl-C stops everything.
`);
};

main().catch((error: Error) => {
    console.error(`\n${error.message}\n`);
    process.exit(1);
});
