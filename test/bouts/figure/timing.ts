import { clamp } from '~/engine/pose/geometry';

/** Rises smoothly from 0 at `fromSec` to 1 at `toSec`. */
export const ramp = (tSec: number, fromSec: number, toSec: number): number => {
    const share = clamp((tSec - fromSec) / (toSec - fromSec));
    return share * share * (3 - 2 * share);
};

/** 1 from `fromSec` to `toSec`, and 0 from `edgeSec` outside them. */
export const plateau = (tSec: number, fromSec: number, toSec: number, edgeSec: number): number =>
    ramp(tSec, fromSec - edgeSec, fromSec) - ramp(tSec, toSec, toSec + edgeSec);

export const wave = (tSec: number, hertz: number): number => Math.sin(2 * Math.PI * hertz * tSec);
