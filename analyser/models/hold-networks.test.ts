import { holdNetworks } from './hold-networks';

it('holds two networks at most, and reloads none that take turns', async () => {
    const [loads, held] = [[], new Set()];
    const get = holdNetworks(async (name) => {
        loads.push(name);
        held.add(name);
        return { name, release: () => held.delete(name) };
    });
    const scan = ['moveNetWide', 'moveNetSquare'];
    const refine = ['blazePose', 'moveNetSquare'];
    for (const name of [...scan, ...scan, ...refine, ...refine, 'thunder', 'thunder', ...refine]) {
        expect((await get(name)).name).toBe(name);
        expect(held).toContain(name);
        expect(held.size).toBeLessThanOrEqual(2);
    }
    expect(loads).toEqual([...scan, 'blazePose', 'thunder', 'blazePose']);
});
