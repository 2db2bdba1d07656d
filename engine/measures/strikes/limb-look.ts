import type { Side } from '~/contract/charts';

import { distance, type Point } from '../../pose/geometry';
import { hipCentre, otherSide, shoulderCentre, type Skeleton } from '../../pose/skeleton';
import type { Fighter } from '../../tracking/fight';
import { LIMBS, type LimbKind } from './limbs';
import { apart, offset, type Signals } from './signals';

export interface LimbLook extends Signals {
    /** How far the limb is from guarding or standing: about 0 at rest, and 1 or more stretched out. */
    out: number;
    /** How far along the picture its hand or foot is from the trunk. */
    reach: number;
}

const SEEN_SCORE = 0.3;

/** A limb as one model has it. */
export const readLimb = (seen: Skeleton, torso: number, kind: LimbKind, side: Side) => {
    const names = LIMBS[kind][side];
    const [root, middle, tip] = [seen[names.root], seen[names.middle], seen[names.tip]];
    const [centre, neck, hips] = [LIMBS[kind].centre(seen), shoulderCentre(seen), hipCentre(seen)];
    const [upper, toMiddle, toTip] = [
        offset(middle, root, torso),
        offset(middle, centre, torso),
        offset(tip, centre, torso),
    ];
    // A ducking fighter's arm hangs between the line of the trunk and straight down.
    const down = offset(hips, neck, distance(hips, neck) || torso);
    const hang = (upper.x * down.x + upper.y * (down.y + 1)) / 2;
    const reach = Math.abs(toTip.x);
    return {
        root,
        tip,
        toRoot: offset(root, centre, torso),
        toMiddle,
        toTip,
        reach,
        length: apart(tip, root, torso),
        /** How far a raised elbow or knee leads its hand or foot. */
        folded: Math.max(0, Math.abs(toMiddle.x) - reach + 0.2 - 0.5 * Math.max(0, toMiddle.y)),
        out:
            kind === 'arm'
                ? 0.3 - hang + 0.6 * reach - 0.25 * Math.max(0, toTip.y)
                : 1.1 - 0.7 * toMiddle.y - 0.4 * toTip.y + 0.2 * reach,
    };
};

/** Near 1 for a hand that lies on the rival's elbow, as it does when a model has read their arm backwards. */
const onRival = (tip: Point, rival: Fighter | null, kind: LimbKind): number => {
    if (!rival) return 0;
    const from = (side: Side) => apart(tip, rival.joints[LIMBS[kind][side].middle], rival.torso);
    return Math.max(0, 1 - Math.min(from('left'), from('right')));
};

/** Each model's own answer is kept, since often only one of them follows a fast limb. */
export const lookAtLimb = (
    fighter: Fighter,
    rival: Fighter | null,
    kind: LimbKind,
    side: Side,
): LimbLook => {
    const { joints, torso } = fighter;
    const { tip } = LIMBS[kind][side];
    const fine = readLimb(fighter.fine?.joints ?? joints, torso, kind, side);
    const coarse = readLimb(fighter.coarse ?? joints, torso, kind, side);
    const [foot, otherFoot] = [joints[LIMBS.leg[side].tip], joints[LIMBS.leg[otherSide(side)].tip]];
    const feetSeen = Math.min(foot.score, otherFoot.score) >= SEEN_SCORE;
    const stride = offset(feetSeen ? foot : otherFoot, otherFoot, torso);
    return {
        out: (fine.out + coarse.out + Math.max(fine.out, coarse.out)) / 3,
        reach: Math.max(fine.reach, coarse.reach),
        across: [
            fine.toTip.x,
            fine.toMiddle.x,
            coarse.toTip.x,
            coarse.toMiddle.x,
            fine.toRoot.x + coarse.toRoot.x,
            stride.x,
        ],
        plain: [
            fine.toTip.y,
            fine.toMiddle.y,
            fine.length,
            fine.out,
            fighter.fine?.joints[tip].score ?? 0,
            coarse.toTip.y,
            coarse.toMiddle.y,
            coarse.length,
            coarse.out,
            fine.folded + coarse.folded,
            apart(fine.root, coarse.root, torso),
            stride.y,
            fine.out * onRival(fine.tip, rival, kind),
            coarse.out * onRival(coarse.tip, rival, kind),
            rival ? apart(joints[tip], LIMBS[kind].centre(rival.joints), torso) : 0,
        ],
    };
};
