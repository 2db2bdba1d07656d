import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import { ROOT } from '~/scripts/build-analyser/sources';

export const WEB_BUILD = path.join(ROOT, 'dev/dist');

const STAMP_FILE = path.join(WEB_BUILD, 'sources.sha256');

const SOURCES = [
    'analyser/protocol',
    'app.config.js',
    'assets',
    'contract',
    'dev',
    'engine',
    'generated/analyser.html',
    'package-lock.json',
    'report',
    'src',
    'unistyles.ts',
];
const NOT_SOURCES = /^(dist|node_modules|ios|android|\..*|.*\.test\.tsx?)$/;

const filesUnder = (place: string): string[] =>
    statSync(place).isFile()
        ? [place]
        : readdirSync(place)
              .filter((name) => !NOT_SOURCES.test(name))
              .flatMap((name) => filesUnder(path.join(place, name)));

/** Exports the dev project for the web, unless nothing has changed since the last export. */
export const buildWebApp = async (): Promise<void> => {
    await buildAnalyser();
    const stamp = SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))
        .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
        .digest('hex');
    if (existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === stamp) return;

    const expo = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'];
    // Left to itself, Metro uses one core of two.
    const workers = ['--max-workers', String(availableParallelism())];
    await promisify(execFile)(process.execPath, [...expo, ...workers], {
        cwd: path.dirname(WEB_BUILD),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    });
    writeFileSync(STAMP_FILE, stamp);
};
