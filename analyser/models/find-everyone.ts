import { cross } from 'd3-array';

import { boxArea, boxOverlap, sharedArea, type Box } from '~/engine/pose/geometry';
import type { Detection } from '~/engine/pose/skeleton';

/** A tile's side, as a share of the window's. Tiles overlap, so a small person is whole in one. */
const TILE_SIDE = 0.65;
/** A box this near a tile's inner edge, as a share of the window, may be half a person. */
const CUT_OFF = 0.015;
const SAME_PERSON_OVERLAP = 0.45;

const partOf = (window: Box, across: number, down: number, side: number): Box => {
    const [width, height] = [window.right - window.left, window.bottom - window.top];
    const left = window.left + across * (1 - side) * width;
    const top = window.top + down * (1 - side) * height;
    return { left, top, right: left + side * width, bottom: top + side * height };
};

/**
 * A look at the whole window, and a closer one at each corner for small people. A second, larger
 * network would take as long and hold 80 MB more.
 */
export const findEveryone = async (
    look: (window: Box) => Promise<Detection[]>,
    window: Box,
): Promise<Detection[]> => {
    const found = await look(window);
    for (const [across, down] of cross([0, 1], [0, 1])) {
        const clear = partOf(window, across, down, TILE_SIDE - CUT_OFF);
        const isWhole = ({ box }: Detection) =>
            sharedArea(box, window) - sharedArea(box, clear) < boxArea(box) * 1e-6;
        found.push(...(await look(partOf(window, across, down, TILE_SIDE))).filter(isWhole));
    }
    const people: Detection[] = [];
    for (const person of found.sort((a, b) => b.score - a.score)) {
        if (people.every(({ box }) => boxOverlap(box, person.box) < SAME_PERSON_OVERLAP))
            people.push(person);
    }
    return people;
};
