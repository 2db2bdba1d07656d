import { range } from 'd3-array';

import type { Analyser, Still } from '~/analyser/protocol/analyser';
import { DISCIPLINES } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import type { FighterPick, Setup } from '~/contract/setup';
import { buildReport } from '~/engine/findings';
import { chooseKeyFrameTimes } from '~/engine/findings/key-frames';

import { VIDEO_FACTS } from './memory-device';

export const CHUNKS = 3;

/** Eight grey pixels square. */
const JPEG_BASE64 =
    '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

const PEOPLE: FighterPick[] = [
    { tSec: 1, box: [0.25, 0.1, 0.45, 0.9], look: [1, 0] },
    { tSec: 1, box: [0.55, 0.1, 0.75, 0.9], look: [0, 1] },
];

export const SETUP: Setup = {
    discipline: 'boxing',
    stretch: { startSec: 0, endSec: VIDEO_FACTS.durationSec },
    rounds: null,
    pick: PEOPLE[0],
    mirrored: false,
    corrections: [],
};

const stillAt = (tSec: number): Still => ({ tSec, width: 8, height: 8, jpegBase64: JPEG_BASE64 });

/**
 * Gives these Measurements for any video. Like the real one, it works in chunks that it keeps in the
 * pose track; `workOnChunk` is awaited for each one that it does not find there.
 */
export const scriptedAnalyser = (
    measurements: Measurement[],
    workOnChunk: (signal: AbortSignal) => unknown = () => {},
): Analyser<string> => ({
    inspect: async () => VIDEO_FACTS,
    pickFrame: async (_video, tSec = 1) => ({ still: stillAt(tSec), people: PEOPLE }),
    survey: async (_video, discipline) => ({
        bestSec: 1,
        outlook: DISCIPLINES[discipline].tabs.map((aspect) => ({
            aspect,
            likely: true,
            reason: null,
        })),
    }),
    stills: async (_video, times) => times.map(stillAt),
    analyse: async (_video, { setup, track, signal, onProgress }) => {
        for (const chunk of range(CHUNKS)) {
            if (await track.read(`chunk-${chunk}`)) continue;
            await workOnChunk(signal);
            if (signal.aborted) throw new Error('The analysis was stopped.');
            await track.write(`chunk-${chunk}`, Uint8Array.of(chunk));
            onProgress({ done: (chunk + 1) / CHUNKS, secondsLeft: CHUNKS - chunk });
        }
        const report = buildReport(measurements, setup);
        const keyFrames = chooseKeyFrameTimes(report).slice(0, 2).map(stillAt);
        return {
            measurements,
            report,
            keyFrames,
            followed: [],
            targetTrackId: 1,
        };
    },
});
