import { range } from 'd3-array';

import type { Side } from '~/contract/charts';
import { clamp } from '~/engine/pose/geometry';
import { SIDES } from '~/test/bouts/figure/rig';
import type { Body } from '~/test/bouts/motion';
import {
    across,
    add,
    along,
    cross,
    mix,
    scale,
    subtract,
    unit,
    type Axes,
} from '~/test/bouts/vector';

import type { Canvas } from './canvas';
import { drawHead } from './head';
import { WHITE, type Kit } from './kit';
import { drawEllipsoid, drawLimb } from './solids';

/** Shares of the way from the hips to the shoulders. */
const TRUNK = { shortsTop: 0.2, beltTop: 0.29, waist: 0.35, widest: 0.8, top: 0.93 };

const halfWidthAt = (height: number) =>
    height < TRUNK.waist
        ? 0.17 - (0.03 * height) / TRUNK.waist
        : 0.14 + 0.038 * clamp((height - TRUNK.waist) / (TRUNK.widest - TRUNK.waist));

const drawTrunk = (canvas: Canvas, body: Body, { skin, corner }: Kit) => {
    const hips = mix(body.leftHip, body.rightHip, 0.5);
    const neck = mix(body.leftShoulder, body.rightShoulder, 0.5);
    const up = unit(subtract(neck, hips));
    const [hipLine, shoulderLine] = [
        unit(subtract(body.rightHip, hips)),
        unit(subtract(body.rightShoulder, neck)),
    ];
    const axesAt = (height: number): Axes => {
        const right = across(mix(hipLine, shoulderLine, height), up);
        return [cross(up, right), up, right];
    };

    for (const height of range(0, TRUNK.top, 0.02)) {
        const halfWidth = halfWidthAt(height);
        const colour = height < TRUNK.shortsTop ? corner : height < TRUNK.beltTop ? WHITE : skin;
        const thickness = clamp(0.04 + (height - TRUNK.beltTop) * 0.4, 0.04, 0.1);
        drawEllipsoid(
            canvas,
            mix(hips, neck, height),
            [halfWidth * 0.69, thickness, halfWidth],
            colour,
            axesAt(height),
        );
    }
    const chest = axesAt(1);
    for (const [side, sign] of SIDES) {
        drawEllipsoid(
            canvas,
            along(neck, chest, [0.07, -0.09, sign * 0.07]),
            [0.052, 0.078, 0.095],
            skin,
            chest,
        );
        drawEllipsoid(
            canvas,
            along(neck, chest, [0.112, -0.115, sign * 0.1]),
            [0.008, 0.01, 0.01],
            scale(skin, 0.7),
            chest,
        );
        drawLimb(canvas, add(neck, up, 0.05), body[`${side}Shoulder`], [0.05, 0.05], skin);
    }
};

const drawArm = (canvas: Canvas, body: Body, side: Side, { skin, corner }: Kit) => {
    const [shoulder, elbow, wrist] = [
        body[`${side}Shoulder`],
        body[`${side}Elbow`],
        body[`${side}Wrist`],
    ];
    const forearm = unit(subtract(wrist, elbow));
    drawLimb(canvas, shoulder, elbow, [0.064, 0.054, 0.052, 0.04], skin);
    drawLimb(canvas, elbow, wrist, [0.04, 0.045, 0.035, 0.028], skin);
    drawLimb(canvas, wrist, add(wrist, forearm, 0.085), [0.035, 0.052, 0.058], corner);
};

const drawLeg = (canvas: Canvas, body: Body, side: Side, { skin, corner }: Kit) => {
    const [hip, knee, ankle] = [body[`${side}Hip`], body[`${side}Knee`], body[`${side}Ankle`]];
    drawLimb(canvas, hip, mix(hip, knee, 0.48), [0.1, 0.09], corner);
    drawLimb(canvas, mix(hip, knee, 0.33), knee, [0.083, 0.07, 0.053], skin);
    drawLimb(canvas, knee, ankle, [0.053, 0.06, 0.043, 0.032], skin);
    drawLimb(canvas, ankle, body[`${side}Toe`], [0.035, 0.035, 0.022], skin);
    drawLimb(canvas, body[`${side}Heel`], body[`${side}Toe`], [0.033, 0.024], skin);
};

export const drawFigure = (canvas: Canvas, body: Body, kit: Kit) => {
    drawTrunk(canvas, body, kit);
    drawHead(canvas, body, kit);
    for (const [side] of SIDES) {
        drawArm(canvas, body, side, kit);
        drawLeg(canvas, body, side, kit);
    }
};
