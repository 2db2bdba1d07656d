import { groups } from 'd3-array';

import type { Analyser, Still } from '~/analyser/protocol/analyser';
import { nearestIndex } from '~/engine/spans';
import { keepPiece, readPiece } from '~/engine/track/keep';
import type { Moment } from '~/engine/track/moment';
import type { TrackStore } from '~/engine/track/store';

import { writeContactSheet } from './contact-sheet';
import type { FighterName, Labels } from './labels';
import { isRight, type Subject, type Verdict } from './verdict';

const TILE_PX = 400;
const MOST_TILES = 32;
const STILLS_PIECE = 'stills';

/** For these a missing answer is a mistake too; for the rest only a wrong one is. */
const MUST_ANSWER: Subject[] = ['fighter', 'cut', 'strike'];
const NOT_PICTURED: Subject[] = ['random strike', 'main stance'];

interface ScoredRun {
    video: string;
    track: TrackStore;
    labels: Labels;
    name: FighterName;
    moments: Moment[];
    verdicts: Verdict[];
}

const isMistake = (verdict: Verdict) =>
    !isRight(verdict) &&
    !NOT_PICTURED.includes(verdict.subject) &&
    (verdict.said !== null || MUST_ANSWER.includes(verdict.subject));

const keptStills = async (
    { video, track }: ScoredRun,
    times: number[],
    openAnalyser: () => Promise<Analyser<string>>,
) => {
    const stills = (await readPiece<Record<number, Still>>(track, STILLS_PIECE)) ?? {};
    const missing = [...new Set(times)].filter((tSec) => !stills[tSec]).sort((a, b) => a - b);
    for (const tSec of missing) {
        [stills[tSec]] = await (await openAnalyser()).stills(video, [tSec], TILE_PX);
    }
    return missing.length > 0 ? keepPiece(track, STILLS_PIECE, stills) : stills;
};

/** Writes a contact sheet for each kind of mistake in a run. Their paths start with `prefix`. */
export const pictureMistakes = async (
    run: ScoredRun,
    prefix: string,
    openAnalyser: () => Promise<Analyser<string>>,
): Promise<void> => {
    const { labels, name, moments, verdicts } = run;
    for (const [subject, all] of groups(verdicts.filter(isMistake), (each) => each.subject)) {
        const mistakes = all.slice(0, MOST_TILES).sort((a, b) => a.tSec - b.tSec);
        const times = mistakes.map(({ tSec }) => tSec);
        const stills = await keptStills(run, times, openAnalyser);
        const tiles = mistakes.map(({ tSec, truth, said }) => ({
            still: stills[tSec],
            caption: `${tSec.toFixed(1)} s: ${said ?? 'nothing'} for ${truth ?? 'nothing'}`,
            moment: moments[nearestIndex(moments, tSec)],
            chest: labels.samples.find((sample) => sample.tSec === tSec)?.[name]?.at,
        }));
        await writeContactSheet(`${prefix}.${subject.replaceAll(' ', '-')}.jpg`, tiles);
    }
};
