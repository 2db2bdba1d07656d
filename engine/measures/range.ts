import { distance, type Point } from '../pose/geometry';
import { hipCentre } from '../pose/skeleton';
import type { FightFrame } from '../tracking/fight';
import type { Footage } from './scene';

/** Hip to hip, in torso lengths. */
export const RANGE = { close: 1.4, punching: 2.6, kicking: 3.3 } as const;

/**
 * How much a step away from the camera is shortened on the picture, for a camera that looks down on
 * the feet at about 25°. A wrong guess bends angles, but leaves a straight line straight.
 */
export const FLOOR_FORESHORTENING = 0.42;

export interface Facing {
    /** The unit direction on screen from the target to the opponent. */
    toward: Point;
    /** Hip to hip on screen, in the fighters' mean torso length. Off side view it reads short. */
    gap: number;
    /** The fighters' line runs across the picture, not into it. */
    sideOn: boolean;
}

/** How the target stands to the opponent, or `null` with no opponent in view. */
export const facingOf = ({ target, opponent }: FightFrame): Facing | null => {
    if (!opponent) return null;
    const [from, to] = [hipCentre(target.joints), hipCentre(opponent.joints)];
    const apart = distance(from, to);
    if (apart === 0) return null;
    const torso = (target.torso + opponent.torso) / 2;
    const sizesDiffer = Math.abs(target.torso - opponent.torso) / torso;
    return {
        toward: { x: (to.x - from.x) / apart, y: (to.y - from.y) / apart },
        gap: apart / torso,
        sideOn: Math.abs(to.x - from.x) / torso >= 1.2 && sizesDiffer < 0.3,
    };
};

/** Within reach of the longest strike that the discipline allows; `null` when that is unknown. */
export const isInRange = (frame: FightFrame, { rules }: Pick<Footage, 'rules'>): boolean | null => {
    const facing = facingOf(frame);
    if (!facing?.sideOn) return null;
    return facing.gap <= (rules.strikes.includes('kick') ? RANGE.kicking : RANGE.punching);
};

/** Whether most of these frames were in range; `null` when that is unknown for most. */
export const rangeOver = (footage: Footage, indexes: readonly number[]): boolean | null => {
    const known = indexes.flatMap((index) => isInRange(footage.frames[index], footage) ?? []);
    if (known.length * 2 < indexes.length) return null;
    return known.filter(Boolean).length * 2 >= known.length;
};
