import type { Joint } from '../pose/skeleton';

const SEEN_SCORE = 0.5;

/** A joint is seen when it is more likely right than wrong. */
export const isSeen = ({ score }: Joint): boolean => score >= SEEN_SCORE;
