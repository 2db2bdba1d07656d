import { boxArea, boxAround, clamp, type Box } from '../pose/geometry';
import type { Body } from './body';
import { rankAsFighters, SURE_PERSON } from './likely-fighters';

/** The shape of the finding model's input. */
const WINDOW_ASPECT = 256 / 160;
/** Room to move before the next frame, in torso lengths. */
const MARGIN = { x: 1.2, y: 0.6 };
/** Any closer, and there are no more pixels to gain. */
const LEAST_HEIGHT = 0.4;
const POISED = 0.5;
/** The window keeps a place in view for this many steps after someone was last seen there. */
const MEMORY_STEPS = 3;
/** A second look at a frame pays when it is at most this share of the picture. */
const MUCH_CLOSER = 0.5;

/** Whom the window should keep in view: the pair if it is plain, and else everyone who could be in it. */
const worthWatching = (people: readonly Body[]): Body[] => {
    const ranked = rankAsFighters(people);
    const pair = ranked.slice(0, 2);
    const plain = pair.every(({ poised, score }) => poised >= POISED && score >= SURE_PERSON);
    return plain ? pair : ranked.filter(({ score }, rank) => rank < 2 || score >= SURE_PERSON);
};

/** The part of the picture to look in. Small fighters are found far more often in a close window. */
const windowAround = (people: readonly Body[], content: Box): Box => {
    if (!people.some(({ score }) => score >= SURE_PERSON)) return content;
    const needed = boxAround(
        people.flatMap(({ box, size }) => [
            { x: box.left - MARGIN.x * size, y: box.top - MARGIN.y * size },
            { x: box.right + MARGIN.x * size, y: box.bottom + MARGIN.y * size },
        ]),
    );
    const height = Math.max(
        needed.bottom - needed.top,
        (needed.right - needed.left) / WINDOW_ASPECT,
        LEAST_HEIGHT * Math.min(content.bottom - content.top, content.right - content.left),
    );
    const fit = (middle: number, wanted: number, low: number, high: number) => {
        const length = Math.min(wanted, high - low);
        const start = clamp(middle - length / 2, low, high - length);
        return [start, start + length];
    };
    const [x, y] = [(needed.left + needed.right) / 2, (needed.top + needed.bottom) / 2];
    const [left, right] = fit(x, height * WINDOW_ASPECT, content.left, content.right);
    const [top, bottom] = fit(y, height, content.top, content.bottom);
    return { left, top, right, bottom };
};

/** Where to look next, given the people on each step of the scene so far. */
export const nextWindow = (scene: readonly Body[][], content: Box): Box =>
    windowAround(scene.slice(-MEMORY_STEPS).flatMap(worthWatching), content);

/** Where to look again after a look at the whole picture, if that is worth it. */
export const closerWindow = (people: readonly Body[], content: Box): Box | null => {
    const window = windowAround(worthWatching(people), content);
    return boxArea(window) <= boxArea(content) * MUCH_CLOSER ? window : null;
};
