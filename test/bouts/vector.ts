/** Metres: x to the right of an unturned camera, y up from the floor, z towards that camera. */
export type Vector = readonly [number, number, number];

export const UP: Vector = [0, 1, 0];

/** a + b × times. */
export const add = (a: Vector, b: Vector, times = 1): Vector => [
    a[0] + b[0] * times,
    a[1] + b[1] * times,
    a[2] + b[2] * times,
];

export const subtract = (a: Vector, b: Vector): Vector => add(a, b, -1);

export const scale = (a: Vector, times: number): Vector => add([0, 0, 0], a, times);

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
];

export const magnitude = (a: Vector): number => Math.sqrt(dot(a, a));

export const unit = (a: Vector): Vector => scale(a, 1 / magnitude(a));

export const mix = (a: Vector, b: Vector, share: number): Vector => add(a, subtract(b, a), share);

/** The direction nearest to `a` that is at right angles to the unit vector `axis`. */
export const across = (a: Vector, axis: Vector): Vector => unit(add(a, axis, -dot(a, axis)));

export type Axes = readonly [forward: Vector, up: Vector, right: Vector];

/** The point that lies so far along each of three axes from an origin. */
export const along = (origin: Vector, axes: Axes, [forward, up, right]: Vector): Vector =>
    add(add(add(origin, axes[0], forward), axes[1], up), axes[2], right);

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
