import type { FinePose, JointName } from '~/engine/pose/skeleton';
import type { Contact } from '~/engine/tracking/fight';

import type { Vector } from './vector';

export type Who = 'target' | 'opponent';

export type BodyPoint = JointName | keyof FinePose['feet'];

export type Body = Record<BodyPoint, Vector>;

/** Two people moving in three dimensions, from a script or from motion capture. */
export interface Motion<Opponent = Body | null> {
    durationSec: number;
    at(tSec: number): { target: Body; opponent: Opponent; contact: Contact };
}
