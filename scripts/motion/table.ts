import { readFileSync } from 'node:fs';

/** The rows under the heading of a CSV file that has no quoted fields. */
export const readTable = (path: string): string[][] =>
    readFileSync(path, 'utf8')
        .trim()
        .split(/\r?\n/)
        .slice(1)
        .map((line) => line.split(','));
