import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The installed browser, so that nothing is downloaded. */
export const findChromium = (): string => {
    const chosen = process.env.CHROMIUM_PATH;
    const folders = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = chosen
        ? [chosen]
        : COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
    const found = candidates.find((candidate) => existsSync(candidate));
    if (found) return found;
    throw new Error(
        chosen
            ? `CHROMIUM_PATH is set to ${chosen}, which does not exist.`
            : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
};

export const launchChromium = (args: string[] = []): Promise<Browser> =>
    chromium.launch({ executablePath: findChromium(), args });
