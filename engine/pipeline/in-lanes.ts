import { greatest, range } from 'd3-array';

/**
 * Maps the items several at a time. Each lane takes neighbours in order, since a decoder that
 * jumps must start again from a key frame. A lane that runs out takes half of the longest rest.
 */
export const mapInLanes = async <Item, Result>(
    items: readonly Item[],
    lanes: number,
    work: (item: Item) => Promise<Result>,
): Promise<Result[]> => {
    const results = new Array<Result>(items.length);
    const failures: unknown[] = [];
    const edge = (lane: number) => Math.ceil((items.length * lane) / lanes);
    const runs = range(lanes).map((lane) => range(edge(lane), edge(lane + 1)));

    const takeNext = (run: number[]) => {
        const longest = greatest(runs, ({ length }) => length) ?? run;
        if (run.length === 0) run.push(...longest.splice(Math.floor(longest.length / 2)));
        return failures.length > 0 ? undefined : run.shift();
    };
    const drive = async (run: number[]) => {
        for (let index = takeNext(run); index !== undefined; index = takeNext(run))
            results[index] = await work(items[index]);
    };
    await Promise.all(runs.map((run) => drive(run).catch((error) => failures.push(error))));
    if (failures.length > 0) throw failures[0];
    return results;
};
