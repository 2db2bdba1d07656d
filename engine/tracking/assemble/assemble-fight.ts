import { pairs } from 'd3-array';

import type { Setup } from '~/contract/setup';
import type { Span } from '~/contract/time';

import { analysedSpans } from '../../phases';
import type { DetailChunk } from '../../refine/detail';
import { between, spanAt, subtractSpans } from '../../spans';
import type { Fight, Gap } from '../fight';
import type { Following } from '../following';
import { planRefinement } from '../plan-refinement';
import type { ScanChunk } from '../scan';
import { framesOfStep } from './frames';
import { gapsOf } from './gaps';
import { makeShot } from './shot';

const splitAt = ({ startSec, endSec }: Span, cuts: readonly number[]): Span[] =>
    pairs([startSec, ...cuts.filter((tSec) => tSec > startSec && tSec < endSec), endSec]).map(
        ([from, to]) => ({ startSec: from, endSec: to }),
    );

/** Makes a span ready to measure, from the chunks of both passes that overlap it, in time order. */
export const assembleFight = (
    { startSec, endSec }: Span,
    scans: readonly ScanChunk[],
    details: readonly DetailChunk[],
    following: Following,
    setup: Setup,
): Fight => {
    const leftOut = subtractSpans([{ startSec, endSec }], analysedSpans(setup));
    const analysed = subtractSpans([{ startSec, endSec }], leftOut);
    const cuts = following.cuts.filter((tSec) => tSec > (spanAt(analysed, tSec)?.startSec ?? tSec));

    const steps = scans.flatMap((scan) => between(following.steps, scan.startSec, scan.endSec));
    const plans = scans.flatMap((scan) => planRefinement(scan, following).steps);
    const seen = details.flatMap(({ frames }) => frames);
    const frames = steps.flatMap((step, at) => framesOfStep(step, plans.slice(at, at + 2), seen));
    const shots = analysed
        .flatMap((part) => splitAt(part, cuts))
        .map((span) => makeShot(span, frames, setup.mirrored));
    const gaps = [
        ...leftOut.map((span): Gap => ({ ...span, cause: 'left_out' })),
        ...shots.flatMap((shot) => gapsOf(shot, steps)),
    ].sort((a, b) => a.startSec - b.startSec);
    return { startSec, endSec, aspectRatio: following.aspectRatio, cuts, shots, gaps };
};
