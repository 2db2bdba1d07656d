import { SIDES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';
import {
    along,
    cross,
    mix,
    scale,
    subtract,
    unit,
    type Axes,
    type Vector,
} from '~/test/bouts/vector';

import type { Canvas, Colour } from './canvas';
import { DARK, WHITE, type Kit } from './kit';
import { drawEllipsoid, drawLimb } from './solids';

const LIPS: Colour = [150, 70, 66];

/** The models tell left from right largely by the face. */
export const drawHead = (canvas: Canvas, body: Body, { skin }: Kit) => {
    const centre = mix(body.leftEar, body.rightEar, 0.5);
    const bridge = mix(body.nose, mix(body.leftEye, body.rightEye, 0.5), 0.5);
    const [forward, right] = [
        unit(subtract(bridge, centre)),
        unit(subtract(body.rightEar, centre)),
    ];
    const axes: Axes = [forward, cross(right, forward), right];
    const part = (offset: Vector, radii: Vector, colour: Colour) =>
        drawEllipsoid(canvas, along(centre, axes, offset), radii, colour, axes);

    drawLimb(canvas, mix(body.leftShoulder, body.rightShoulder, 0.5), centre, [0.06, 0.05], skin);
    part([0, 0.01, 0], [0.098, 0.105, 0.078], skin); // skull
    part([0.03, -0.05, 0], [0.064, 0.068, 0.058], skin); // jaw
    part([-0.016, 0.04, 0], [0.1, 0.088, 0.083], DARK); // hair
    part([0.097, -0.015, 0], [0.02, 0.027, 0.015], skin); // nose
    part([0.084, -0.063, 0], [0.012, 0.007, 0.026], LIPS);
    for (const [, sign] of SIDES) {
        part([0.079, 0.014, sign * 0.033], [0.012, 0.008, 0.016], WHITE); // eye
        part([0.086, 0.014, sign * 0.034], [0.008, 0.008, 0.008], DARK); // iris
        part([0.079, 0.034, sign * 0.035], [0.012, 0.005, 0.022], DARK); // brow
        part([-0.005, -0.005, sign * 0.079], [0.017, 0.029, 0.011], scale(skin, 0.9)); // ear
    }
};
