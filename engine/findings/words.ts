import type { Phase } from '~/contract/report';
import { formatClock } from '~/contract/time';

export { percent } from '~/contract/percent';

/** "14 s" or "4:10". Something brief is "0.4 s", never "0 s". */
export const duration = (seconds: number): string => {
    if (seconds > 0 && seconds < 0.95) return `${Math.max(0.1, seconds).toFixed(1)} s`;
    return seconds < 59.5 ? `${Math.round(seconds)} s` : formatClock(Math.round(seconds));
};

/** "1 jab", "3 jabs". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
    `${count} ${count === 1 ? one : many}`;

export const times = (count: number): string =>
    count === 1 ? 'once' : count === 2 ? 'twice' : `${count} times`;

/** "a, b and c". */
export const listed = (items: readonly string[]): string =>
    items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const THIRD_NAMES = {
    early: 'the first third',
    middle: 'the middle third',
    late: 'the last third',
};

/** Reads after "in". */
export const phaseName = ({ label }: Pick<Phase, 'label'>): string =>
    typeof label === 'number' ? `round ${label}` : THIRD_NAMES[label];
