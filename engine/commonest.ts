import { greatest, groups } from 'd3-array';

/** The value that most items have, with those items. Unknown values (`null`) are passed over. */
export const commonest = <Item, Value>(
    items: readonly Item[],
    valueOf: (item: Item) => Value | null,
): { value: Value; items: Item[] } | null => {
    const known = groups(items, valueOf).flatMap(([value, same]) =>
        value === null ? [] : [{ value, items: same }],
    );
    return greatest(known, (group) => group.items.length) ?? null;
};
