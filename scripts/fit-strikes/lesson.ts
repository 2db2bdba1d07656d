import type { Strike } from '~/engine/measures/scene';
import type { Motion, Who } from '~/test/bouts/motion';

export type Aim = NonNullable<Strike['aim']>;

export interface Thrown extends Pick<Strike, 'tSec' | 'side' | 'family' | 'aim'> {
    /** It may or may not be a strike, so nothing is learnt from it. */
    doubtful?: boolean;
}

/** Movement whose strikes are known. */
export interface Lesson {
    motion: Motion;
    thrown: Partial<Record<Who, Thrown[]>>;
    /** Its depth is a pose model's guess, so it is only seen from near where it was filmed. */
    flat?: boolean;
    /** How unclear its picture may be, from 0 to the usual 1. */
    murkiest?: number;
}
