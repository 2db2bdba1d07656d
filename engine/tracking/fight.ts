import type { Span } from '~/contract/time';

import type { Box, Point } from '../pose/geometry';
import type { FinePose, Skeleton } from '../pose/skeleton';

export type Contact = 'apart' | 'clinch' | 'ground';

/** Every number is finite. In a mirrored video, left and right are already put right. */
export interface Fighter {
    box: Box;
    /** Both models blended, with label swaps repaired. A score is the chance that the joint is right. */
    joints: Skeleton;
    /** Each model's own answer and raw scores, where it ran on this frame. */
    coarse: Skeleton | null;
    fine: FinePose | null;
    /** A third, closer look at the upper body where an arm peaks. It is not blended in. */
    arms?: Skeleton | null;
    /** The unit of length: shoulders to hips, as a rolling median within the shot. */
    torso: number;
}

/** A frame on which the target was tracked. Frames come 5 to 30 times a second, unevenly. */
export interface FightFrame {
    tSec: number;
    /** The time that this frame stands for, from `tSec` on. Weigh by it, never by frame counts. */
    spanSec: number;
    target: Fighter;
    opponent: Fighter | null;
    contact: Contact;
    /** The chance that `target` is the picked fighter. */
    identity: number;
    /**
     * How the background has moved since the frame before: a point p is now at p × zoom + shift.
     * `null` where that could not be told.
     */
    camera: { shift: Point; zoom: number } | null;
}

/** Fight time with no cut or left-out part inside. Frames are missing where the target was lost. */
export interface Shot extends Span {
    /** The picture shows the fight as a mirror would. */
    mirrored?: boolean;
    frames: FightFrame[];
}

export interface Gap extends Span {
    cause: 'too_small' | 'hidden' | 'off_frame' | 'identity_doubtful' | 'no_fight' | 'left_out';
}

/** A part of the video, ready to measure. Its frames and gaps together cover all of it. */
export interface Fight extends Span {
    aspectRatio: number;
    cuts: number[];
    shots: Shot[];
    gaps: Gap[];
}
