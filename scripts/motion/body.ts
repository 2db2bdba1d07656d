import type { Body, BodyPoint } from '~/test/bouts/motion';
import { cross, mix, subtract, unit, UP, type Axes, type Vector } from '~/test/bouts/vector';

export const mapBody = (body: Body, move: (place: Vector, name: BodyPoint) => Vector): Body => {
    const moved = { ...body };
    for (const name of Object.keys(body) as BodyPoint[]) moved[name] = move(body[name], name);
    return moved;
};

export const hipsOf = (body: Body): Vector => mix(body.leftHip, body.rightHip, 0.5);

export const neckOf = (body: Body): Vector => mix(body.leftShoulder, body.rightShoulder, 0.5);

export const onFloor = ([x, , z]: Vector): Vector => [x, 0, z];

export const chestDirection = (body: Body): Vector =>
    unit(cross(UP, subtract(body.rightShoulder, body.leftShoulder)));

export const axesFacing = (forward: Vector): Axes => [forward, UP, cross(forward, UP)];
