import { analyseVideo } from './analyse-video';
import type { Analyser } from './protocol/analyser';
import { takeStills } from './take-stills';
import { inspectVideo } from './video/inspect';
import type { VideoFile } from './video/video-file';
import type { Pool } from './workers/pool';

export const createAnalyser = (pool: Pool): Analyser<VideoFile> => ({
    inspect: (video, options) => inspectVideo(video, options?.anyLength ?? false),
    pickFrame: async (video, tSec) =>
        (await pool.run({ name: 'pickFrame', input: tSec ?? null, video })).result,
    survey: async (video, discipline) =>
        (await pool.run({ name: 'survey', input: discipline, video })).result,
    stills: takeStills,
    analyse: (video, job) => analyseVideo(video, job, pool),
});
