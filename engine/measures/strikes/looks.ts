import { mean } from 'd3-array';

import type { Side } from '~/contract/charts';

import { clamp, distance, type Point } from '../../pose/geometry';
import { hipCentre, otherSide, shoulderCentre, type Skeleton } from '../../pose/skeleton';
import type { Fighter, FightFrame } from '../../tracking/fight';
import { LIMBS, type LimbKind } from './limbs';

export type Who = 'target' | 'opponent';

/** No length on a body is longer, in torso lengths, so a wild joint cannot swamp the rest. */
const FURTHEST = 4;
const SEEN_SCORE = 0.3;

/** Lengths in torsos. Those in `across` run along the picture, and change sign in a mirror. */
export interface Signals {
    across: number[];
    plain: number[];
}

export interface LimbLook extends Signals {
    /** How far the limb is from hanging or standing: about 0 at rest and over 1 when stretched out. */
    out: number;
}

/** What one frame shows of one fighter, as the numbers that strikes are told from. */
export interface Look extends Record<LimbKind, Record<Side, LimbLook>> {
    tSec: number;
    frame: FightFrame;
    fighter: Fighter;
    /** Positive when the fighter faces the picture's right. */
    facing: number;
    trunk: Signals;
}

const offset = (point: Point, from: Point, torso: number): Point => ({
    x: clamp((point.x - from.x) / torso, -FURTHEST, FURTHEST),
    y: clamp((point.y - from.y) / torso, -FURTHEST, FURTHEST),
});

const lengthIn = (torso: number, a: Point, b: Point) => Math.min(FURTHEST, distance(a, b) / torso);

const seenBy = (
    joints: Skeleton,
    { torso, joints: blended }: Fighter,
    kind: LimbKind,
    side: Side,
) => {
    const names = LIMBS[kind][side];
    const [root, middle, tip] = [joints[names.root], joints[names.middle], joints[names.tip]];
    const [centre, neck, hips] = [
        LIMBS[kind].centre(blended),
        shoulderCentre(blended),
        hipCentre(blended),
    ];
    const down = offset(hips, neck, distance(hips, neck) || torso);
    const [upper, toMiddle, toTip] = [
        offset(middle, root, torso),
        offset(middle, centre, torso),
        offset(tip, centre, torso),
    ];
    return {
        toRoot: offset(root, centre, torso),
        toMiddle,
        toTip,
        hang: upper.x * down.x + upper.y * down.y,
        length: lengthIn(torso, tip, root),
    };
};

type SeenLimb = ReturnType<typeof seenBy>;

const OUT: Record<LimbKind, (seen: SeenLimb) => number> = {
    arm: ({ hang, toTip }) => 0.3 - hang + 0.6 * Math.abs(toTip.x) - 0.25 * Math.max(0, toTip.y),
    leg: ({ toMiddle, toTip }) => 1.1 - 0.7 * toMiddle.y - 0.4 * toTip.y + 0.2 * Math.abs(toTip.x),
};

const lookAtLimb = (
    fighter: Fighter,
    rival: Fighter | null,
    kind: LimbKind,
    side: Side,
): LimbLook => {
    const { fine, coarse, joints, torso } = fighter;
    const { tip } = LIMBS[kind][side];
    // Each model's own answer is kept: often only one of them follows a fast limb.
    const both = [fine?.joints ?? joints, coarse ?? joints].map((seen) =>
        seenBy(seen, fighter, kind, side),
    );
    const [a, b] = both;
    const [foot, otherFoot] = [joints[LIMBS.leg[side].tip], joints[LIMBS.leg[otherSide(side)].tip]];
    const stride = offset(
        Math.min(foot.score, otherFoot.score) < SEEN_SCORE ? otherFoot : foot,
        otherFoot,
        torso,
    );
    const [outA, outB] = both.map(OUT[kind]);
    return {
        out: (outA + outB + Math.max(outA, outB)) / 3,
        across: [
            a.toTip.x,
            a.toMiddle.x,
            b.toTip.x,
            b.toMiddle.x,
            a.toRoot.x + b.toRoot.x,
            stride.x,
        ],
        plain: [
            ...[a.toTip.y, a.toMiddle.y, a.length, outA, fine?.joints[tip].score ?? 0],
            ...[b.toTip.y, b.toMiddle.y, b.length, outB, coarse?.[tip].score ?? 0],
            stride.y,
            rival ? lengthIn(torso, joints[tip], LIMBS[kind].centre(rival.joints)) : 0,
        ],
    };
};

/** How fast the trunk moves along the picture, in torsos a second, with the camera's motion removed. */
const driftOf = (frame: FightFrame, before: FightFrame | undefined, who: Who): number => {
    const [now, then] = [frame[who], before?.[who]];
    if (!before || !now || !then || frame.tSec <= before.tSec) return 0;
    const { shift, zoom } = frame.camera ?? { shift: { x: 0 }, zoom: 1 };
    const moved = hipCentre(now.joints).x - (hipCentre(then.joints).x * zoom + shift.x);
    return clamp(moved / now.torso / (frame.tSec - before.tSec), -2 * FURTHEST, 2 * FURTHEST);
};

/** One look for each frame on which a model saw the fighter off the ground. */
export const listLooks = (frames: readonly FightFrame[], who: Who): Look[] =>
    frames.flatMap((frame, index) => {
        const [fighter, rival] =
            who === 'target' ? [frame.target, frame.opponent] : [frame.opponent, frame.target];
        if (
            !fighter ||
            !(fighter.fine || fighter.coarse) ||
            !(fighter.torso > 0) ||
            frame.contact === 'ground'
        )
            return [];
        const { joints, torso } = fighter;
        const neck = shoulderCentre(joints);
        const spine = offset(neck, hipCentre(joints), torso);
        const toRival = offset(rival ? shoulderCentre(rival.joints) : neck, neck, torso);
        const front = mean(
            [joints.nose, joints.leftWrist, joints.rightWrist],
            (joint) => offset(joint, neck, torso).x,
        );
        const bothSides = (kind: LimbKind) => ({
            left: lookAtLimb(fighter, rival, kind, 'left'),
            right: lookAtLimb(fighter, rival, kind, 'right'),
        });
        return {
            tSec: frame.tSec,
            frame,
            fighter,
            facing: toRival.x + (front ?? 0),
            arm: bothSides('arm'),
            leg: bothSides('leg'),
            trunk: {
                across: [spine.x, toRival.x, driftOf(frame, frames[index - 1], who)],
                plain: [
                    spine.y,
                    toRival.y,
                    ...[rival, fighter.fine, fighter.coarse].map((seen) => (seen ? 1 : 0)),
                ],
            },
        };
    });
