import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Family } from './networks';
import type { Levels } from './scales';

/** Some 60,000 measured numbers, which nobody reads or edits. */
export const LEVELS_FILE = path.join(__dirname, 'levels.json.gz');

const toHundredths = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.round(value * 100) / 100 : value;

export const readLevels = (): Record<Family, Levels[]> =>
    JSON.parse(gunzipSync(readFileSync(LEVELS_FILE)).toString());

export const writeLevels = (levels: Record<Family, Levels[]>): void =>
    writeFileSync(LEVELS_FILE, gzipSync(JSON.stringify(levels, toHundredths)));
