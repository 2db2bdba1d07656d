import { cross, greatest, mean, range, sum } from 'd3-array';

import { distance, sharedArea, type Box, type Point } from '../../pose/geometry';
import type { CameraMove } from '../scan';
import { bestShift, blockCost, NO_SHIFT, wholeCost } from './shifts';
import { shrink, type Thumbnail } from './thumbnail';

const BLOCK_PX = 10;
const SEARCH_PX = 3;
const COARSE = { scale: 4, searchCells: 6 };
/** A block must get this much worse when moved a pixel, or it could be anywhere. */
const MIN_TEXTURE = 0.6;
const AGREE_PX = 0.7;
const MIN_AGREEING = { blocks: 4, share: 0.35 };

interface Match {
    from: Point;
    to: Point;
}

export const moveWith = ({ x, y }: Point, { shift, zoom }: CameraMove): Point => ({
    x: x * zoom + shift.x,
    y: y * zoom + shift.y,
});

/** The whole picture's shift to within a few pixels, so that blocks need only search nearby. */
const roughShift = (before: Thumbnail, after: Thumbnail): Point => {
    const whole = { left: 0, top: 0, right: before.width / before.height, bottom: 1 };
    const [width, height] = [before.width, before.height].map((px) => Math.ceil(px / COARSE.scale));
    const [a, b] = [before, after].map((from) => shrink(from, whole, width, height));
    const reach = Math.min(COARSE.searchCells, width >> 1, height >> 1);
    const { x, y } = bestShift(NO_SHIFT, reach, wholeCost(a, b));
    return { x: x * COARSE.scale, y: y * COARSE.scale };
};

const matchBlock = (before: Thumbnail, after: Thumbnail, corner: Point, rough: Point): Match[] => {
    const cost = blockCost(before, after, corner, BLOCK_PX);
    const best = bestShift(rough, SEARCH_PX, cost);
    // Absolute differences make a V around the true shift, whose tip lies between pixels.
    const tip = (less: number, more: number) => {
        const slope = Math.max(less, more) - best.cost;
        const clear = slope >= MIN_TEXTURE && slope < Infinity && Math.min(less, more) >= best.cost;
        return clear ? (less - more) / (2 * slope) : null;
    };
    const dx = tip(cost(best.x - 1, best.y), cost(best.x + 1, best.y));
    const dy = tip(cost(best.x, best.y - 1), cost(best.x, best.y + 1));
    if (dx === null || dy === null) return [];
    const from = { x: corner.x + BLOCK_PX / 2, y: corner.y + BLOCK_PX / 2 };
    return [{ from, to: { x: from.x + best.x + dx, y: from.y + best.y + dy } }];
};

const fitMove = (matches: readonly Match[]): CameraMove => {
    const [a, b] = (['from', 'to'] as const).map((end) => ({
        x: mean(matches, (match) => match[end].x) ?? 0,
        y: mean(matches, (match) => match[end].y) ?? 0,
    }));
    const spread = sum(matches, ({ from }) => distance(from, a) ** 2);
    const along = sum(
        matches,
        ({ from, to }) => (from.x - a.x) * (to.x - b.x) + (from.y - a.y) * (to.y - b.y),
    );
    const zoom = spread > 0 ? along / spread : 1;
    return { zoom, shift: { x: b.x - a.x * zoom, y: b.y - a.y * zoom } };
};

/** Each block proposes a move together with a distant one. These agree with the best proposal. */
const largestAgreement = (matches: readonly Match[]): Match[] => {
    const supports = matches.slice(0, matches.length / 2).map((match, index) => {
        const move = fitMove([match, matches[index + (matches.length >> 1)]]);
        return matches.filter(({ from, to }) => distance(moveWith(from, move), to) <= AGREE_PX);
    });
    const agreeing = greatest(supports, (support) => support.length) ?? [];
    const needed = Math.max(MIN_AGREEING.blocks, matches.length * MIN_AGREEING.share);
    return agreeing.length >= needed ? agreeing : [];
};

/** How the background outside the people's boxes moved, or `null` when too little of it agrees. */
export const findCameraMove = (
    before: Thumbnail,
    after: Thumbnail,
    people: readonly Box[],
): CameraMove | null => {
    const { width, height } = before;
    const starts = (px: number) => range(2, px - BLOCK_PX - 1, BLOCK_PX);
    const corners = cross(starts(width), starts(height), (x, y) => ({ x, y })).filter(
        ({ x, y }) => {
            const [left, top, size] = [x / height, y / height, BLOCK_PX / height];
            const block = { left, top, right: left + size, bottom: top + size };
            return people.every((box) => sharedArea(box, block) <= (size * size) / 4);
        },
    );
    // Two fighters who travel together can pass for a pan, so a still camera is always tried too.
    const rough = roughShift(before, after);
    const guesses = distance(rough, NO_SHIFT) > 0 ? [NO_SHIFT, rough] : [NO_SHIFT];
    const supports = guesses.map((guess) =>
        largestAgreement(corners.flatMap((corner) => matchBlock(before, after, corner, guess))),
    );
    const agreeing = greatest(supports, (support) => support.length);
    if (!agreeing?.length) return null;
    const { shift, zoom } = fitMove(agreeing);
    return { zoom, shift: { x: shift.x / height, y: shift.y / height } };
};
