import { range } from 'd3-array';

import { makeDice } from '~/test/bouts/camera/dice';
import { mix } from '~/test/bouts/vector';

import { locate, setPixel, softPatch, type Canvas, type Colour } from './canvas';
import { KITS } from './kit';
import { drawLimb } from './solids';

/** Metres from the centre. */
const RING = { ropes: 2.55, apron: 2.95, circle: 1.35, circleLine: 0.035 };
const ROPE_HEIGHTS = [0.4, 0.7, 1, 1.3];
const LAMPS = 90;

const COLOURS = {
    roof: [24, 28, 40],
    stands: [58, 66, 86],
    canvas: [184, 192, 204],
    marking: [150, 162, 184],
    apron: [74, 86, 116],
    rope: [132, 140, 158],
    post: [84, 88, 98],
} satisfies Record<string, Colour>;

const drawArena = (canvas: Canvas) => {
    const { width, height } = canvas;
    for (let y = 0; y < height; y++) {
        const colour = mix(COLOURS.roof, COLOURS.stands, Math.min(1, (2.5 * y) / height));
        for (let x = 0; x < width; x++)
            setPixel(canvas, y * width + x, colour, 1.1 - 2 * (x / width - 0.5) ** 2);
    }
    const { uniform } = makeDice(1);
    for (let lamp = 0; lamp < LAMPS; lamp++) {
        const radius = height * (0.012 + 0.025 * uniform());
        const patch = {
            x: width * uniform(),
            y: height * 0.5 * uniform(),
            radiusX: radius,
            radiusY: radius,
        };
        softPatch(canvas, patch, 1.1 + 0.5 * uniform() ** 2);
    }
};

const drawFloor = (canvas: Canvas) => {
    const { width, height } = canvas;
    // Fine enough to reach every pixel where the floor is nearest.
    const steps = range(-RING.apron, RING.apron, 1.5 / height);
    for (const z of steps.filter((_, index) => index % 2 === 0)) {
        for (const x of steps) {
            const spot = locate(canvas, [x, 0, z]);
            if (spot.x < 0 || spot.x >= width || spot.y >= height) continue;
            const fromCentre = Math.sqrt(x * x + z * z);
            const inside = Math.max(Math.abs(x), Math.abs(z)) < RING.ropes;
            const marked = Math.abs(fromCentre - RING.circle) < RING.circleLine;
            const colour = COLOURS[marked ? 'marking' : inside ? 'canvas' : 'apron'];
            setPixel(
                canvas,
                Math.floor(spot.y) * width + Math.floor(spot.x),
                colour,
                1.04 - 0.035 * fromCentre ** 2,
            );
        }
    }
};

/** The far half of a ring: the camera looks in between the near ropes. */
export const drawRing = (canvas: Canvas) => {
    drawArena(canvas);
    drawFloor(canvas);
    const back = -RING.ropes;
    for (const [x, { corner }] of [
        [-RING.ropes, KITS.target],
        [RING.ropes, KITS.opponent],
    ] as const) {
        drawLimb(canvas, [x, 0, back], [x, 1.48, back], [0.045, 0.045], COLOURS.post);
        drawLimb(
            canvas,
            [x, 0.33, back],
            [x, 1.36, back],
            [0.11, 0.11],
            mix(corner, COLOURS.roof, 0.3),
        );
        for (const y of ROPE_HEIGHTS) {
            drawLimb(canvas, [x, y, back], [0, y - 0.02, back], [0.018, 0.018], COLOURS.rope);
            drawLimb(canvas, [x, y, back], [x, y - 0.02, 0], [0.018, 0.018], COLOURS.rope);
        }
    }
};
