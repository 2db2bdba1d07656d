/** So few that the fighter may be said not to do it. */
export const isRare = (count: number, outOf: number): boolean => count / outOf < 0.3;

/** Fewer than three may be misreadings: they are counted, but not called a habit. */
export const isHabit = (count: number, outOf: number): boolean =>
    count >= 3 && !isRare(count, outOf);

/** Dependable enough to suggest a way of using it. */
export const isStrongHabit = (count: number, outOf: number): boolean =>
    count >= 5 && count / outOf >= 0.5;

/** Clearly the greater part, in counts or in seconds. */
export const isMost = (part: number, whole: number): boolean => part / whole >= 0.6;

/** Enough chances to speak of what the fighter does in general. */
export const isFairSample = (outOf: number): boolean => outOf >= 10;

/** Whether "usually" may be said of n out of N. */
export const isUsual = (count: number, outOf: number): boolean =>
    isFairSample(outOf) && isMost(count, outOf);

/** For ranking: the share as if five more chances had shown nothing, so 3 of 6 is under 12 of 24. */
export const cautiousShare = (count: number, outOf: number): number => count / (outOf + 5);
