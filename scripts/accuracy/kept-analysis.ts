import type { Analyser } from '~/analyser/protocol/analyser';
import type { Setup } from '~/contract/setup';
import { opponentStrikeKind } from '~/engine/measures/strikes/kinds';
import { analyseFight } from '~/engine/pipeline/analyse-fight';
import type { PoseTracker } from '~/engine/pose/tracker';
import { keepPiece, pieceName, readPiece } from '~/engine/track/keep';
import type { TrackStore } from '~/engine/track/store';

import { describeAnalysis, setUpFile, type FileJob } from '../analyse/analyse-file';

class NotKept extends Error {}

const notKept = () => Promise.reject(new NotKept());
const KEPT_ONLY: PoseTracker = { lanes: 1, scan: notKept, refine: notKept };

/** Measures from the kept pose track in Node. The analyser is only opened for what the track lacks. */
export const analyseKept = async (
    job: FileJob,
    track: TrackStore,
    openAnalyser: () => Promise<Analyser<string>>,
) => {
    const setupName = pieceName('setup', [job.discipline, job.pick]);
    // As text, which the codec does not round: the last chunk is named after the exact duration.
    const choose = async () => JSON.stringify(await setUpFile(await openAnalyser(), job));
    const setup: Setup = JSON.parse(
        (await readPiece<string>(track, setupName)) ??
            (await keepPiece(track, setupName, await choose())),
    );
    const durationSec = setup.stretch.endSec;
    const result = await analyseFight({ durationSec, setup, track, tracker: KEPT_ONLY }).catch(
        async (error: unknown) => {
            if (!(error instanceof NotKept)) throw error;
            const { signal } = new AbortController();
            const analyser = await openAnalyser();
            return analyser.analyse(job.video, { setup, track, signal, onProgress: () => {} });
        },
    );
    const opponentStrikes = result.measurements.flatMap((measurement) =>
        measurement.kind === opponentStrikeKind.name ? measurement.tSec : [],
    );
    return { ...(await describeAnalysis(result, setup, track)), opponentStrikes };
};
