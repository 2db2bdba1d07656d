import type { Side } from '~/contract/charts';

import { midpoint, type Point } from '../../pose/geometry';
import { hipCentre, shoulderCentre, torsoCentre } from '../../pose/skeleton';
import type { Fighter, FightFrame } from '../../tracking/fight';
import type { Who } from '../scene';
import { lookAtLimb, readLimb, type LimbLook } from './limb-look';
import type { LimbKind } from './limbs';
import { offset, type Signals } from './signals';

/** What one frame shows of one fighter, as the numbers that strikes are told from. */
export interface Look extends Record<LimbKind, Record<Side, LimbLook>> {
    tSec: number;
    fighter: Fighter;
    /** Positive when the fighter faces the picture's right. */
    facing: number;
    trunk: Signals;
}

const STILL: Point = { x: 0, y: 0 };

/** How fast the trunk moves, in torsos a second, with the camera's own motion removed. */
const driftOf = (frame: FightFrame, before: FightFrame | undefined, who: Who): Point => {
    const [now, then] = [frame[who], before?.[who]];
    if (!before || !now || !then || frame.tSec <= before.tSec) return STILL;
    const { shift, zoom } = frame.camera ?? { shift: STILL, zoom: 1 };
    const { x, y } = torsoCentre(then.joints);
    const carried = { x: x * zoom + shift.x, y: y * zoom + shift.y };
    return offset(torsoCentre(now.joints), carried, now.torso * (frame.tSec - before.tSec));
};

/** The models often take the rival's outstretched arm for the fighter's own. */
const armOut = (rival: Fighter): number =>
    Math.max(
        readLimb(rival.joints, rival.torso, 'arm', 'left').out,
        readLimb(rival.joints, rival.torso, 'arm', 'right').out,
    );

/** One look for each frame on which a model saw the fighter off the ground. */
export const listLooks = (frames: readonly FightFrame[], who: Who): Look[] =>
    frames.flatMap((frame, index) => {
        const other = who === 'target' ? 'opponent' : 'target';
        const [fighter, rival] = [frame[who], frame[other]];
        if (!fighter || !(fighter.fine || fighter.coarse) || frame.contact === 'ground') return [];

        const { joints, torso } = fighter;
        const neck = shoulderCentre(joints);
        const spine = offset(neck, hipCentre(joints), torso);
        const front = offset(
            midpoint(joints.nose, midpoint(joints.leftWrist, joints.rightWrist)),
            neck,
            torso,
        );
        const toRival = rival ? offset(shoulderCentre(rival.joints), neck, torso) : STILL;
        const drift = driftOf(frame, frames[index - 1], who);
        const bothSides = (kind: LimbKind) => ({
            left: lookAtLimb(fighter, rival, kind, 'left'),
            right: lookAtLimb(fighter, rival, kind, 'right'),
        });
        const [arm, leg] = [bothSides('arm'), bothSides('leg')];
        return {
            tSec: frame.tSec,
            fighter,
            facing: toRival.x + front.x,
            arm,
            leg,
            trunk: {
                across: [spine.x, toRival.x, drift.x, driftOf(frame, frames[index - 1], other).x],
                plain: [
                    spine.y,
                    toRival.y,
                    drift.y,
                    Math.max(arm.left.out, arm.right.out),
                    Math.max(leg.left.out, leg.right.out),
                    rival ? armOut(rival) : 0,
                    ...[rival, fighter.fine, fighter.coarse].map((seen) => (seen ? 1 : 0)),
                ],
            },
        };
    });
