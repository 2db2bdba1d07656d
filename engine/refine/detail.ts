import type { Span } from '~/contract/time';

import type { Detection, FinePose, Skeleton } from '../pose/skeleton';
import type { Contact } from '../tracking/fight';

/** Who is who on one frame of the first pass. */
export interface PlanStep {
    tSec: number;
    /** A cut lies between the step before and this one. */
    afterCut: boolean;
    target: Detection | null;
    opponent: Detection | null;
    contact: Contact;
}

/** A kept chunk is reused for an equal plan, so a plan holds nothing that varies needlessly. */
export interface RefinePlan extends Span {
    steps: PlanStep[];
}

export interface SeenPose {
    coarse: Detection | null;
    fine: FinePose | null;
    /** The target's upper body by a third model, where a punch may be at full extension. */
    arms?: Skeleton | null;
}

export interface DetailFrame {
    tSec: number;
    target: SeenPose;
    opponent: SeenPose | null;
}

/** A frame for each step with a target, and more between them where something happens. */
export interface DetailChunk extends Span {
    frames: DetailFrame[];
}
