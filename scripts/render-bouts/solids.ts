import { magnitude, mix, subtract, unit, type Axes, type Vector } from '~/test/bouts/vector';

import { boundsOf, locate, type Canvas, type Colour } from './canvas';

/** Towards the light, as the camera sees it: from above, the left and the front. */
const [LIGHT_X, LIGHT_Y, LIGHT_Z] = unit([-0.25, -0.7, -0.65]);
const LIGHTING = { ambient: 0.42, direct: 0.66 };
/** The distance between the balls that make up a limb, as a share of their radius. */
const BALL_SPACING = 0.25;

const LEVEL: Axes = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
];

/** A shaded ellipsoid. The pose models cannot read flat shapes. */
export const drawEllipsoid = (
    canvas: Canvas,
    centre: Vector,
    radii: Vector,
    colour: Colour,
    axes = LEVEL,
) => {
    const { pixels, depths, width } = canvas;
    const spot = locate(canvas, centre);
    // Its surface is where xx·x² + 2·xy·x·y + … + zz·z² = 1, in pixels from its centre.
    let [xx, xy, xz, yy, yz, zz] = [0, 0, 0, 0, 0, 0];
    let [spreadX, spreadY] = [0, 0];
    for (const [index, axis] of axes.entries()) {
        const { x, y, z } = canvas.lens.turn(axis);
        const weight = 1 / (radii[index] * spot.metre) ** 2;
        xx += weight * x * x;
        xy += weight * x * y;
        xz += weight * x * z;
        yy += weight * y * y;
        yz += weight * y * z;
        zz += weight * z * z;
        spreadX += (x * x) / weight;
        spreadY += (y * y) / weight;
    }

    const { left, top, right, bottom } = boundsOf(canvas, {
        x: spot.x,
        y: spot.y,
        radiusX: Math.sqrt(spreadX),
        radiusY: Math.sqrt(spreadY),
    });
    const [red, green, blue] = colour;
    for (let row = top; row < bottom; row++) {
        for (let column = left; column < right; column++) {
            const x = column + 0.5 - spot.x;
            const y = row + 0.5 - spot.y;
            const slant = xz * x + yz * y;
            const thickness = slant * slant - zz * (xx * x * x + 2 * xy * x * y + yy * y * y - 1);
            if (thickness < 0) continue;
            const z = (-Math.sqrt(thickness) - slant) / zz;
            const index = row * width + column;
            const depth = spot.depth + z / spot.metre;
            if (depth >= depths[index]) continue;
            depths[index] = depth;

            const outX = xx * x + xy * y + xz * z;
            const outY = xy * x + yy * y + yz * z;
            const outZ = slant + zz * z;
            const facing =
                (outX * LIGHT_X + outY * LIGHT_Y + outZ * LIGHT_Z) /
                Math.sqrt(outX * outX + outY * outY + outZ * outZ);
            const light = LIGHTING.ambient + LIGHTING.direct * Math.max(0, facing);
            pixels[index * 3] = red * light;
            pixels[index * 3 + 1] = green * light;
            pixels[index * 3 + 2] = blue * light;
        }
    }
};

/** A rounded rod whose radius passes evenly through two or more values. */
export const drawLimb = (
    canvas: Canvas,
    from: Vector,
    to: Vector,
    radii: number[],
    colour: Colour,
) => {
    const balls = Math.ceil(magnitude(subtract(to, from)) / (BALL_SPACING * Math.min(...radii)));
    for (let ball = 0; ball <= balls; ball++) {
        const along = (ball / balls) * (radii.length - 1);
        const index = Math.min(radii.length - 2, Math.floor(along));
        const radius = radii[index] + (radii[index + 1] - radii[index]) * (along - index);
        drawEllipsoid(canvas, mix(from, to, ball / balls), [radius, radius, radius], colour);
    }
};
