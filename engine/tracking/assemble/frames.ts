import type { Detection } from '../../pose/skeleton';
import type { DetailFrame, PlanStep, SeenPose } from '../../refine/detail';
import { expectBetween } from '../../refine/match';
import { between, TOUCHING_SEC } from '../../spans';
import type { FightFrame } from '../fight';
import type { Role, SettledStep } from '../following';
import type { CameraMove } from '../scan';
import { blendPose } from './blend';

const UNSEEN: SeenPose = { coarse: null, fine: null };

const partOf = (move: CameraMove | null, share: number): CameraMove | null =>
    move && {
        zoom: 1 + (move.zoom - 1) * share,
        shift: { x: move.shift.x * share, y: move.shift.y * share },
    };

/**
 * A step's own frame and those that the second pass added after it. For now a frame's `camera`
 * is the move during its own span.
 */
export const framesOfStep = (
    step: SettledStep,
    [plan, next]: readonly PlanStep[],
    details: readonly DetailFrame[],
): FightFrame[] => {
    const { target, opponent } = plan;
    const identity = step.target?.chance;
    if (!target || identity === undefined || step.endSec <= step.tSec) return [];
    const seen = between(details, step.tSec - TOUCHING_SEC, step.endSec - TOUCHING_SEC);
    if (seen.length === 0 || seen[0].tSec > step.tSec + TOUCHING_SEC) {
        seen.unshift({
            tSec: step.tSec,
            target: { coarse: target, fine: null },
            opponent: { coarse: opponent, fine: null },
        });
    }
    const stepSec = step.endSec - step.tSec;
    return seen.map((frame, index) => {
        const tSec = index === 0 ? step.tSec : frame.tSec;
        const spanSec = (seen[index + 1]?.tSec ?? step.endSec) - tSec;
        const blend = (role: Role, from: Detection) => {
            const to = (next && !next.afterCut && next[role]) || from;
            const expected = expectBetween(from, to, (tSec - step.tSec) / stepSec);
            return blendPose(frame[role] ?? UNSEEN, expected, step.content);
        };
        return {
            tSec,
            spanSec,
            target: blend('target', target),
            opponent: opponent && blend('opponent', opponent),
            contact: step.contact,
            identity,
            camera: partOf(step.camera, spanSec / stepSec),
        };
    });
};
