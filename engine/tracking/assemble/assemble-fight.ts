import { pairs } from 'd3-array';

import type { Setup } from '~/contract/setup';
import type { Span } from '~/contract/time';

import { analysedSpans } from '../../phases';
import type { DetailChunk, RefinePlan } from '../../refine/detail';
import { between, spanAt, subtractSpans } from '../../spans';
import type { Fight, Gap } from '../fight';
import type { Following } from '../following';
import { framesOfStep } from './frames';
import { gapsOf } from './gaps';
import { makeShot } from './shot';

const splitAt = ({ startSec, endSec }: Span, cuts: readonly number[]): Span[] =>
    pairs([startSec, ...cuts.filter((tSec) => tSec > startSec && tSec < endSec), endSec]).map(
        ([from, to]) => ({ startSec: from, endSec: to }),
    );

/** Makes a span ready to measure, from the second pass's plans and chunks that overlap it, in time order. */
export const assembleFight = (
    { startSec, endSec }: Span,
    plans: readonly RefinePlan[],
    details: readonly DetailChunk[],
    following: Following,
    setup: Setup,
): Fight => {
    const leftOut = subtractSpans([{ startSec, endSec }], analysedSpans(setup));
    const analysed = subtractSpans([{ startSec, endSec }], leftOut);
    const cuts = following.cuts.filter((tSec) => tSec > (spanAt(analysed, tSec)?.startSec ?? tSec));

    const steps = plans.flatMap((plan) => between(following.steps, plan.startSec, plan.endSec));
    const planned = plans.flatMap((plan) => plan.steps);
    const seen = details.flatMap(({ frames }) => frames);
    const frames = steps.flatMap((step, at) => framesOfStep(step, planned.slice(at, at + 2), seen));
    const shots = analysed
        .flatMap((part) => splitAt(part, cuts))
        .map((span) => makeShot(span, frames, setup.mirrored));
    const gaps = [
        ...leftOut.map((span): Gap => ({ ...span, cause: 'left_out' })),
        ...shots.flatMap((shot) => gapsOf(shot, steps)),
    ].sort((a, b) => a.startSec - b.startSec);
    return { startSec, endSec, aspectRatio: following.aspectRatio, cuts, shots, gaps };
};
