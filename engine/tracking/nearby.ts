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

/**
 * The likeliest run of yes and no, given each item's evidence for yes and the cost of changing
 * between an item and the one before it (Viterbi). With no evidence the answer is no.
 */
export const steadiest = (
    evidence: readonly number[],
    changeCost: (index: number) => number,
): boolean[] => {
    let [no, yes] = [0, 0];
    const cameFromYes = evidence.map((gain, index) => {
        const cost = index === 0 ? 0 : changeCost(index);
        const from = { no: yes - cost > no, yes: yes > no - cost };
        [no, yes] = [Math.max(no, yes - cost), Math.max(yes, no - cost) + gain];
        return from;
    });
    const answers = new Array<boolean>(evidence.length);
    for (let index = answers.length - 1, answer = yes > no; index >= 0; index--) {
        answers[index] = answer;
        answer = cameFromYes[index][answer ? 'yes' : 'no'];
    }
    return answers;
};
