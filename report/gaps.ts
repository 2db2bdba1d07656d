/** Something that the footage could not show. A single claim has a title, and a whole tab has none. */
export interface Gap {
    title?: string;
    reason: string;
    advice?: string;
}

const once = (lines: string[]) => [...new Set(lines)];

/** Each gap keeps its first sentence. What follows is about the footage, so it is said once. */
export const gatherGaps = (gaps: readonly Gap[]) => {
    const parts = gaps.map(({ title, reason }) => {
        const [first, ...causes] = reason.split(/(?<=\.) /);
        return { title, reason: first, causes };
    });
    return {
        gaps: parts.map(({ title, reason }) => ({ title, reason })),
        causes: once(parts.flatMap(({ causes }) => causes)).join(' '),
        advice: once(gaps.flatMap(({ advice }) => advice ?? [])),
    };
};
