import type { Accelerator } from '@litertjs/core';

import { analyseVideo, type Threads } from './analyse-video';
import type { Analyser } from './protocol/analyser';
import { takeStills } from './take-stills';
import { inspectVideo } from './video/inspect';
import { toStill } from './video/stills';
import type { VideoFile } from './video/video-file';

export const createAnalyser = (
    threads: Threads,
    chooseAccelerator: () => Promise<Accelerator>,
): Analyser<VideoFile> => {
    const { pool } = threads;
    // Chosen at the first analysis, so that Fighter pick never waits for the check.
    let accelerator: Promise<Accelerator> | undefined;
    return {
        inspect: (video, options) => inspectVideo(video, options?.anyLength ?? false),
        pickFrame: async (video, tSec, options) => {
            const input = { tSec, needsBoth: options?.needsBoth };
            const { result } = await pool.run({ name: 'pickFrame', input, video });
            return { people: result.people, still: toStill(result.picture, result.tSec) };
        },
        survey: async (video, discipline) =>
            (await pool.run({ name: 'survey', input: discipline, video })).result,
        stills: takeStills,
        analyse: async (video, job) =>
            analyseVideo(video, job, threads, await (accelerator ??= chooseAccelerator())),
    };
};
