/** For each item, the mean of the known values within `reachSec` of it, or `null` with none. */
export const nearbyMeans = <Item extends { tSec: number }>(
    items: readonly Item[],
    reachSec: number,
    valueOf: (item: Item, index: number) => number | null,
): (number | null)[] => {
    const values = items.map(valueOf);
    let [first, next, total, count] = [0, 0, 0, 0];
    const add = (value: number | null, sign: number) => {
        total += sign * (value ?? 0);
        count += value === null ? 0 : sign;
    };
    return items.map(({ tSec }) => {
        while (next < items.length && items[next].tSec <= tSec + reachSec) add(values[next++], 1);
        while (items[first].tSec < tSec - reachSec) add(values[first++], -1);
        return count > 0 ? total / count : null;
    });
};

/** The unbroken stretches of items that pass the test, as first index and the index after the last. */
export const stretchesWhere = <Item>(
    items: readonly Item[],
    passes: (item: Item, index: number) => boolean,
): [start: number, end: number][] => {
    const stretches: [number, number][] = [];
    items.forEach((item, index) => {
        if (!passes(item, index)) return;
        const last = stretches.at(-1);
        if (last?.[1] === index) last[1]++;
        else stretches.push([index, index + 1]);
    });
    return stretches;
};
