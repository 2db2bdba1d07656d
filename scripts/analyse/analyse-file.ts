import { range } from 'd3-array';

import type { Analyser, AnalysisJob, AnalysisResult } from '~/analyser/protocol/analyser';
import { memoryTrack } from '~/analyser/protocol/memory-track';
import type { Discipline } from '~/contract/disciplines';
import type { Setup } from '~/contract/setup';
import { formatClock } from '~/contract/time';
import { gatherEvidence } from '~/engine/findings/evidence';
import { mainStanceOf } from '~/engine/findings/stance/main-stance';
import { strikeKind } from '~/engine/measures/strikes/kinds';
import { momentPageAt, readMomentPage } from '~/engine/track/kept-moments';
import type { TrackStore } from '~/engine/track/store';
import { personAtTap } from '~/engine/tracking/tap';

export interface FileJob extends Partial<Pick<AnalysisJob, 'track' | 'onProgress'>> {
    video: string;
    discipline: Discipline;
    /** A tap: seconds, then fractions of the displayed picture. */
    pick: [tSec: number, x: number, y: number];
    mirrored?: boolean;
    anyLength?: boolean;
}

/** What a user chooses before Start, for the whole video. */
export const setUpFile = async (analyser: Analyser<string>, job: FileJob): Promise<Setup> => {
    const { video, discipline, mirrored = false, anyLength = false } = job;
    const [tSec, x, y] = job.pick;
    const { durationSec } = await analyser.inspect(video, { anyLength });
    if (tSec > durationSec)
        throw new Error(`The pick is past the end of the video, ${formatClock(durationSec)}.`);
    const pick = personAtTap((await analyser.pickFrame(video, tSec)).people, x, y);
    if (!pick) throw new Error('Nobody was found at that tap. Pick the fighter on another frame.');
    const stretch = { startSec: 0, endSec: durationSec };
    return { discipline, stretch, rounds: null, pick, mirrored, corrections: [] };
};

/** An analysis in the form that `npm run analyse` writes, but for its timing. */
export const describeAnalysis = async (
    { measurements, report }: Pick<AnalysisResult, 'measurements' | 'report'>,
    setup: Setup,
    track: TrackStore,
) => {
    const evidence = gatherEvidence(measurements, setup);
    const pages = range(momentPageAt(setup.stretch.endSec) + 1);
    return {
        durationSec: setup.stretch.endSec,
        ...report,
        mainStance: mainStanceOf(evidence),
        moments: (await Promise.all(pages.map((page) => readMomentPage(track, page)))).flat(),
        strikes: evidence.rows(strikeKind).map(({ tSec, value, confidence, detail }) => ({
            tSec,
            type: value,
            confidence,
            ...detail,
        })),
        measurements,
    };
};

export const analyseFile = async (analyser: Analyser<string>, job: FileJob) => {
    const { track = memoryTrack(), onProgress = () => {} } = job;
    const startedMs = performance.now();
    const setup = await setUpFile(analyser, job);
    const { signal } = new AbortController();
    const result = await analyser.analyse(job.video, { setup, track, signal, onProgress });
    const wallSec = Math.round(performance.now() - startedMs) / 1000;
    return { wallSec, ...(await describeAnalysis(result, setup, track)), setup };
};

export type FileAnalysis = Awaited<ReturnType<typeof analyseFile>>;
