import { test as base } from '@playwright/test';

import { analyseFile, type FileAnalysis, type FileJob } from '~/scripts/analyse/analyse-file';
import { folderTrack } from '~/scripts/lib/folder-track';
import { openAnalyser } from '~/scripts/lib/node-analyser';

import { tapOn, type Clip } from '../bouts/clips/clip';
import type { Who } from '../bouts/motion';
import { trackFolderOf } from '../pose/run-tracks';

export { expect } from '@playwright/test';

type Choices = Partial<Pick<FileJob, 'discipline' | 'mirrored'>> & { who?: Who };

interface Fixtures {
    analyse(clip: Clip, choices?: Choices): Promise<FileAnalysis>;
}

/** The real analyser. A clip's pose track is kept for the whole run, so the models see it once. */
export const test = base.extend<object, Fixtures>({
    analyse: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const analyser = await openAnalyser();
            const done: Record<string, Promise<FileAnalysis>> = {};
            await provide((clip, { who, ...choices } = {}) => {
                const { tSec, x, y } = tapOn(clip, who);
                const { path: video, discipline } = clip;
                const job: FileJob = { video, discipline, pick: [tSec, x, y], ...choices };
                const track = folderTrack(trackFolderOf(clip));
                return (done[JSON.stringify(job)] ??= analyseFile(analyser, { ...job, track }));
            });
            await analyser.close();
        },
        { scope: 'worker' },
    ],
});
