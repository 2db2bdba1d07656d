import { median, pairs } from 'd3-array';

import type { Setup } from '~/contract/setup';
import type { Span } from '~/contract/time';

import { analysedSpans } from '../../phases';
import type { DetailChunk, DetailFrame, PlanStep } from '../../refine/detail';
import {
    between,
    contains,
    lengthOf,
    nearestIndex,
    spanAt,
    subtractSpans,
    TOUCHING_SEC,
} from '../../spans';
import type { Fight, Fighter, FightFrame, Gap, Shot } from '../fight';
import type { FollowedStep, Following } from '../following';
import { planRefinement } from '../plan-refinement';
import type { ScanChunk } from '../scan';
import { blendPose } from './blend';
import { swapFineSides, swapSides, WHOLE_BODY } from './sides';

const mirror = (fighter: Fighter): Fighter => ({
    ...fighter,
    joints: swapSides(fighter.joints, WHOLE_BODY),
    coarse: fighter.coarse && swapSides(fighter.coarse, WHOLE_BODY),
    fine: fighter.fine && swapFineSides(fighter.fine, WHOLE_BODY),
});

const framesOfStep = (step: FollowedStep, plan: PlanStep, details: DetailFrame[]): FightFrame[] => {
    const { target, opponent } = plan;
    if (!target || !step.target) return [];
    const identity = step.target.chance;
    const seen = between(details, step.tSec - TOUCHING_SEC, step.endSec - TOUCHING_SEC);
    if (!(seen[0]?.tSec <= step.tSec + TOUCHING_SEC)) {
        seen.unshift({
            tSec: step.tSec,
            target: { coarse: target, fine: null },
            opponent: opponent && { coarse: opponent, fine: null },
        });
    }
    return seen.map((frame, index) => {
        const tSec = index === 0 ? step.tSec : frame.tSec;
        const spanSec = (seen[index + 1]?.tSec ?? step.endSec) - tSec;
        const share = spanSec / (step.endSec - step.tSec);
        return {
            tSec,
            spanSec,
            target: blendPose(frame.target, target, step.content),
            opponent:
                opponent &&
                blendPose(frame.opponent ?? { coarse: null, fine: null }, opponent, step.content),
            contact: step.contact,
            identity,
            camera: step.camera && {
                zoom: 1 + (step.camera.zoom - 1) * share,
                shift: { x: step.camera.shift.x * share, y: step.camera.shift.y * share },
            },
        };
    });
};

export const assembleFight = (
    span: Span,
    scans: readonly ScanChunk[],
    details: readonly DetailChunk[],
    following: Following,
    setup: Setup,
): Fight => {
    const { startSec, endSec } = span;
    const leftOut = subtractSpans([{ startSec, endSec }], analysedSpans(setup));
    const analysed = subtractSpans([{ startSec, endSec }], leftOut);
    const cuts = following.cuts.filter((tSec) => spanAt(analysed, tSec));
    const detailFrames = details.flatMap(({ frames }) => frames);
    const frames = scans.flatMap((scan) => {
        const steps = between(following.steps, scan.startSec, scan.endSec);
        return planRefinement(scan, following).steps.flatMap((plan, index) =>
            framesOfStep(steps[index], plan, detailFrames),
        );
    });
    const shots = analysed
        .flatMap((part) =>
            pairs([part.startSec, ...cuts.filter((tSec) => contains(part, tSec)), part.endSec]),
        )
        .map(([from, to]): Shot => {
            const own = between(frames, from, to);
            const steady = (frame: FightFrame, role: 'target' | 'opponent', fighter: Fighter) => ({
                ...(setup.mirrored ? mirror(fighter) : fighter),
                torso:
                    median(
                        between(own, frame.tSec - 1, frame.tSec + 1),
                        (near) => near[role]?.torso,
                    ) ?? fighter.torso,
            });
            return {
                startSec: from,
                endSec: to,
                frames: own.map((frame, index) => {
                    const before = own[index - 1];
                    return {
                        ...frame,
                        spanSec: Math.min(frame.spanSec, to - frame.tSec),
                        target: steady(frame, 'target', frame.target),
                        opponent: frame.opponent && steady(frame, 'opponent', frame.opponent),
                        camera:
                            before && frame.tSec - before.tSec - before.spanSec < TOUCHING_SEC
                                ? before.camera
                                : null,
                    };
                }),
            };
        })
        .filter((shot) => lengthOf(shot) > 0);
    const gaps: Gap[] = leftOut.map((part) => ({ ...part, cause: 'left_out' }));
    for (const shot of shots) {
        let from = shot.startSec;
        for (const { tSec, spanSec } of [...shot.frames, { tSec: shot.endSec, spanSec: 0 }]) {
            const step = following.steps[nearestIndex(following.steps, (from + tSec) / 2)];
            if (tSec - from > 1e-6)
                gaps.push({ startSec: from, endSec: tSec, cause: step?.cause ?? 'no_fight' });
            from = tSec + spanSec;
        }
    }
    gaps.sort((a, b) => a.startSec - b.startSec);
    return { startSec, endSec, aspectRatio: following.aspectRatio, cuts, shots, gaps };
};
