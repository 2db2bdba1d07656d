import type { Side, Stance } from '~/contract/charts';
import type { PictureBox } from '~/contract/setup';

import type { JointName } from '../pose/skeleton';

/** x and y as fractions of the displayed picture. */
export type PicturePoint = [number, number];

/** What was read on one frame: what the findings are counted from, and what the Player draws. */
export interface Moment {
    tSec: number;
    /** `box` and `torso` are `null` when the target was not tracked. */
    box: PictureBox | null;
    torso: PicturePoint | null;
    stance: Stance | null;
    leadSide: Side | null;
    lead: 'up' | 'down' | null;
    rear: 'up' | 'down' | null;
    /** The chin line, and the line under which a wrist is down, as fractions of the height. */
    lines: { chinY: number; downY: number } | null;
    /** Only the joints that were seen. */
    joints: Partial<Record<JointName, PicturePoint>>;
}
