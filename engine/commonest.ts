import { groups, sum } from 'd3-array';

export interface Tally<Item, Value> {
    value: Value;
    items: Item[];
    weight: number;
}

/**
 * The items by value, commonest first, and in a tie the first seen. Unknown values (`null`) are
 * passed over. Each item counts once, unless it is given a weight such as its seconds.
 */
export const tally = <Item, Value>(
    items: readonly Item[],
    valueOf: (item: Item) => Value | null,
    weightOf: (item: Item) => number = () => 1,
): Tally<Item, Value>[] =>
    groups(items, valueOf)
        .flatMap(([value, same]) =>
            value === null ? [] : [{ value, items: same, weight: sum(same, weightOf) }],
        )
        .sort((a, b) => b.weight - a.weight);

export const commonest = <Item, Value>(
    items: readonly Item[],
    valueOf: (item: Item) => Value | null,
    weightOf?: (item: Item) => number,
): Tally<Item, Value> | null => tally(items, valueOf, weightOf).at(0) ?? null;

/** The value that more than half of the items have. */
export const majority = <Item, Value>(
    items: readonly Item[],
    valueOf: (item: Item) => Value | null,
): Tally<Item, Value> | null => {
    const most = commonest(items, valueOf);
    return most && most.items.length * 2 > items.length ? most : null;
};
