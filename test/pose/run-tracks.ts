import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import type { Clip } from '../bouts/clips/clip';

/** What the pose models saw. The rest of a track is worked out from these pieces. */
export const POSE_PIECE = /^(scan|detail)-[\w-]+$/;

/** Where this run keeps a clip's pose track. Playwright empties it before the next run. */
export const trackFolderOf = ({ name }: Clip): string => {
    const tracks =
        process.env.POSE_TRACKS ?? path.join(test.info().project.outputDir, 'pose-tracks');
    const folder = path.join(tracks, name);
    mkdirSync(folder, { recursive: true });
    return folder;
};
