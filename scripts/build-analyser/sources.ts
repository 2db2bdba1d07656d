import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const sha256 = (data: string | Uint8Array): string =>
    createHash('sha256').update(data).digest('hex');

export const readInstalled = (file: string): Buffer =>
    readFileSync(path.join(ROOT, 'node_modules', file));
