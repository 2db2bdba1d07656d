import { sum } from 'd3-array';
import { z } from 'zod';

import { hipCentre, shoulderCentre } from '../../pose/skeleton';
import type { Fighter, FightFrame } from '../../tracking/fight';
import { isSeen } from '../seen';

export const positionSchema = z.enum(['top', 'bottom', 'unclear']);
export type Position = z.infer<typeof positionSchema>;

const TRUNK = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'] as const;
/** Top and bottom change places with a mix-up of the two fighters, so it must be unlikely. */
const SURE_IDENTITY = 0.8;

/** How much higher on the picture the top fighter is, in torso lengths. */
const HIGHER_BY = { shoulders: 0.5, hips: 0 };
/** Of the time looked at: at least this much must show the position, and at most this much the other. */
const SHARE = { showing: 0.4, against: 0.1 };

const isTrunkSeen = ({ joints }: Fighter) => TRUNK.every((name) => isSeen(joints[name]));

const isAbove = (upper: Fighter, lower: Fighter): boolean => {
    const torso = Math.max(upper.torso, lower.torso);
    const higher = (centre: typeof hipCentre) =>
        (centre(lower.joints).y - centre(upper.joints).y) / torso;
    return higher(shoulderCentre) >= HIGHER_BY.shoulders && higher(hipCentre) >= HIGHER_BY.hips;
};

const positionOn = ({ target, opponent, identity }: FightFrame): Position => {
    if (!opponent || identity < SURE_IDENTITY || ![target, opponent].every(isTrunkSeen))
        return 'unclear';
    return isAbove(target, opponent) ? 'top' : isAbove(opponent, target) ? 'bottom' : 'unclear';
};

/** Where the target is over some frames on the ground. */
export const positionOver = (frames: readonly FightFrame[]): Position => {
    const totalSec = sum(frames, ({ spanSec }) => spanSec);
    const shareOf = (position: Position) =>
        sum(frames, (frame) => (positionOn(frame) === position ? frame.spanSec : 0)) / totalSec;
    const [top, bottom] = [shareOf('top'), shareOf('bottom')];
    if (top >= SHARE.showing && bottom <= SHARE.against) return 'top';
    return bottom >= SHARE.showing && top <= SHARE.against ? 'bottom' : 'unclear';
};
