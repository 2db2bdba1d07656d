/** Coarser as the wait grows, so that the figure neither flickers nor claims to be exact. */
const stepSec = (seconds: number) => (seconds < 60 ? 5 : seconds < 300 ? 15 : 60);

export const roundTimeLeft = (secondsLeft: number | null) => {
    if (secondsLeft === null) return { wording: 'unknown', minutes: 0, seconds: 0 } as const;
    const step = stepSec(secondsLeft);
    const rounded = Math.max(1, Math.round(secondsLeft / step)) * step;
    const [minutes, seconds] = [Math.floor(rounded / 60), rounded % 60];
    const wording = minutes === 0 ? 'seconds' : seconds === 0 ? 'minutes' : 'both';
    return { wording, minutes, seconds } as const;
};
