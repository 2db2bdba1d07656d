import { cross as everyPair } from 'd3-array';

import { SIDES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';

import { locate, relight, softPatch, type Canvas } from './canvas';

const CASTS_SHADOW = ['Toe', 'Heel', 'Knee', 'Hip', 'Shoulder', 'Wrist'] as const;

/** The higher a part is, the wider and fainter its shadow. */
export const drawFloorShadow = (canvas: Canvas, body: Body) => {
    for (const [[side], part] of everyPair(SIDES, CASTS_SHADOW)) {
        const [x, height, z] = body[`${side}${part}`];
        const radius = 0.15 + 0.28 * height;
        const spot = locate(canvas, [x, 0, z]);
        const radiusY = locate(canvas, [x, 0, z + radius]).y - spot.y;
        softPatch(
            canvas,
            { x: spot.x, y: spot.y, radiusX: radius * spot.metre, radiusY },
            1 - 0.045 / radius,
        );
    }
};

/** Where to look for something nearer, in picture heights: mostly above, towards the light. */
const NEIGHBOURS = everyPair([-0.011, -0.004, 0.004, 0.011], [-0.017, -0.01, -0.003, 0.005]);
const CREASE = { nearerMetres: 0.055, darkest: 0.5 };

/** Darkens what lies just behind a limb, so that an arm stands out against the chest. */
export const shadeCreases = (canvas: Canvas) => {
    const { depths, width, height } = canvas;
    const offsets = NEIGHBOURS.map(
        ([x, y]) => Math.round(y * height) * width + Math.round(x * height),
    );
    const [first, last] = [-Math.min(...offsets), depths.length - Math.max(...offsets)];
    for (let index = first; index < last; index++) {
        if (depths[index] === Infinity) continue;
        let nearer = 0;
        for (const offset of offsets) {
            if (depths[index + offset] < depths[index] - CREASE.nearerMetres) nearer++;
        }
        if (nearer > 0)
            relight(canvas, index, Math.max(CREASE.darkest, 1 - nearer / offsets.length));
    }
};
