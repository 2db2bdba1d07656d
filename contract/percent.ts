/** Rounding never turns "some" into 0% or "most" into 100%. */
export const percent = (share: number): string => {
    const rounded = Math.round(share * 100);
    return `${share > 0 && share < 0.9995 ? Math.min(99, Math.max(1, rounded)) : rounded}%`;
};
