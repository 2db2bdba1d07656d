import { middleItem } from '../runs';

/** The reading of median height, or `null` unless the hand was seen on most of the frames. */
export const typicalReading = <Reading extends { height: number }>(
    readings: readonly (Reading | null)[],
): Reading | null => {
    const seen = readings.filter((reading) => reading !== null).sort((a, b) => a.height - b.height);
    return seen.length * 2 > readings.length ? middleItem(seen) : null;
};
