import { joinSpans, spanAt } from '../../spans';
import type { Fighter, FightFrame } from '../../tracking/fight';
import { facingOf } from '../range';
import type { Scene } from '../scene';
import { forwardOf, seesBoth, type Forward } from './forward';
import { unsettledBy } from './settled';

/** The fighters' line may turn this far into the picture. */
const SIDE_ON = Math.cos((30 * Math.PI) / 180);
/** In torso lengths. With more between the ankles' heights, a foot is in the air. */
const BOTH_DOWN = 0.45;

/** A frame on which posture can be measured: side on, with both feet down and in view. */
export interface SideView {
    tSec: number;
    target: Fighter;
    forward: Forward;
    /** How far the frame can be trusted. */
    confidence: number;
}

export const sideViewOf = (frame: FightFrame): SideView | null => {
    const { tSec, target, opponent, contact, identity } = frame;
    if (contact !== 'apart' || !facingOf(frame)?.sideOn || !seesBoth(target, 'Ankle')) return null;
    const forward = forwardOf(target, opponent);
    const { leftAnkle, rightAnkle } = target.joints;
    if (!forward || Math.abs(forward.x) < SIDE_ON) return null;
    if (Math.abs(leftAnkle.y - rightAnkle.y) > BOTH_DOWN * target.torso) return null;
    const confidence = identity * forward.x ** 2 * Math.min(leftAnkle.score, rightAnkle.score);
    return { tSec, target, forward, confidence };
};

/** For each frame, the side view of a fighter who is in a stance and not striking. */
export const settledSideViews = ({ frames, stances, strikes }: Scene): (SideView | null)[] => {
    const striking = joinSpans(strikes.map(unsettledBy));
    return frames.map((frame, index) => {
        const { stance } = stances[index];
        return stance && stance !== 'square' && !spanAt(striking, frame.tSec)
            ? sideViewOf(frame)
            : null;
    });
};
