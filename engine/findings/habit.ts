/** Fewer than this may be misread wrists: they are counted, but not called a habit. */
export const isHabit = (count: number, outOf: number): boolean =>
    count >= 3 && count / outOf >= 0.3;

/** Dependable enough to suggest a way of using it. */
export const isStrongHabit = (count: number, outOf: number): boolean =>
    count >= 5 && count / outOf >= 0.5;
