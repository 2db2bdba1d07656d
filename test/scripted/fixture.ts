import path from 'node:path';

import { test as base } from '@playwright/test';

import { analyseFile, type FileAnalysis, type FileJob } from '~/scripts/analyse/analyse-file';
import { buildAnalyser } from '~/scripts/build-analyser/build-analyser';
import { folderTrack } from '~/scripts/lib/folder-track';
import { openAnalyser } from '~/scripts/lib/node-analyser';

import { tapOn, type Clip } from '../bouts/clips/clip';
import type { Who } from '../bouts/motion';

export { expect } from '@playwright/test';

type Choices = Partial<Pick<FileJob, 'discipline' | 'mirrored'>> & { who?: Who };

interface Fixtures {
    analyse(clip: Clip, choices?: Choices): Promise<FileAnalysis>;
}

/** The real analyser. A clip's pose track is kept for the whole run, so the models see it once. */
export const test = base.extend<object, Fixtures>({
    analyse: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide, { project }) => {
            await buildAnalyser();
            const analyser = await openAnalyser();
            const tracks = process.env.POSE_TRACKS ?? path.join(project.outputDir, 'pose-tracks');
            await provide((clip, { who, ...choices } = {}) => {
                const { tSec, x, y } = tapOn(clip, who);
                return analyseFile(analyser, {
                    video: clip.path,
                    discipline: clip.discipline,
                    pick: [tSec, x, y],
                    track: folderTrack(path.join(tracks, clip.name)),
                    ...choices,
                });
            });
            await analyser.close();
        },
        { scope: 'worker' },
    ],
});
