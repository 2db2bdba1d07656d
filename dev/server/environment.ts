import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import type { Environment } from '~/server/config';

export const ROOT = path.join(__dirname, '../..');

/** The settings in `.env`, under those of the shell. Empty ones count as not set. */
export const readEnvironment = (): Environment => {
    const file = path.join(ROOT, '.env');
    const saved = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
    const settings = [...Object.entries(saved), ...Object.entries(process.env)];
    return Object.fromEntries(settings.filter(([, value]) => value));
};
