import { median, pairs } from 'd3-array';

import { distance } from '../pose/geometry';
import { shoulderCentre, torsoLength, type Detection, type JointName } from '../pose/skeleton';
import type { PlanStep } from './detail';

const ARM_JOINTS: JointName[] = ['leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];

const LEAST_JUMP_TORSOS = 0.25;
/** In a busy or blurred fight the arms seem to jump all the time, which says nothing. */
const TIMES_THE_USUAL = 2.5;

const armMove = (from: Detection | null, to: Detection | null): number => {
    if (!from || !to) return NaN;
    const fromNeck = ({ joints }: Detection, name: JointName) => {
        const neck = shoulderCentre(joints);
        return { x: joints[name].x - neck.x, y: joints[name].y - neck.y };
    };
    const moves = ARM_JOINTS.map((name) => distance(fromNeck(from, name), fromNeck(to, name)));
    return Math.max(...moves) / torsoLength(from.joints);
};

/**
 * For each step, whether a fighter's arm moves unusually far by the next. This catches the punch
 * that changes few pixels: one towards the camera, or before a background of its own colour.
 */
export const findArmJumps = (steps: PlanStep[], who: 'target' | 'opponent'): boolean[] => {
    const moves = pairs(steps, (from, to) => armMove(from[who], to[who]));
    const least = Math.max(LEAST_JUMP_TORSOS, TIMES_THE_USUAL * (median(moves) ?? 0));
    // A punch that peaks midway between two steps looks the same on both.
    return steps.map(
        (_, at) => moves[at] >= least || (moves[at - 1] >= least && moves[at + 1] >= least),
    );
};
