import type { Point } from '~/engine/pose/geometry';
import type { WorldPoint } from '~/engine/pose/skeleton';
import type { FightFrame } from '~/engine/tracking/fight';

import { cross, dot, radians, subtract, type Vector } from '../vector';

export interface Camera {
    /** Round the fighters: 0 is side on with the target on the left, 90 is behind the opponent. */
    yawDegrees?: number;
    elevationDegrees?: number;
    distanceMetres?: number;
    aspectRatio?: number;
    /** How far the camera has turned to its right, in picture heights. */
    pan?(tSec: number): number;
    /** At 1 the picture is 2.4 m high where the fighters stand. */
    zoom?(tSec: number): number;
    crop?: 'above_knees';
}

const FRAMING = {
    whole: { centreMetres: 0.92, heightMetres: 2.4 },
    above_knees: { centreMetres: 1.32, heightMetres: 1.4 },
};

export const makeLens = ({
    yawDegrees = 0,
    elevationDegrees = 8,
    distanceMetres = 7,
    aspectRatio = 16 / 9,
    pan = () => 0,
    zoom = () => 1,
    crop,
}: Camera) => {
    const { centreMetres, heightMetres } = FRAMING[crop ?? 'whole'];
    const [yaw, tilt] = [radians(yawDegrees), radians(elevationDegrees)];
    const right: Vector = [Math.cos(yaw), 0, -Math.sin(yaw)];
    const away: Vector = [
        -Math.sin(yaw) * Math.cos(tilt),
        -Math.sin(tilt),
        -Math.cos(yaw) * Math.cos(tilt),
    ];
    const down = cross(away, right);
    const centreAt = (tSec: number): Point => ({ x: aspectRatio / 2 - pan(tSec), y: 0.5 });

    /** A direction as the camera sees it. */
    const turn = (direction: Vector): WorldPoint => ({
        x: dot(direction, right),
        y: dot(direction, down),
        z: dot(direction, away),
    });

    return {
        aspectRatio,
        turn,
        /** A place in picture heights, its distance, and the size of a metre there. */
        project: (place: Vector, tSec: number) => {
            const { x, y, z } = turn(subtract(place, [0, centreMetres, 0]));
            const depth = distanceMetres + z;
            const metre = (zoom(tSec) * distanceMetres) / (heightMetres * depth);
            const centre = centreAt(tSec);
            return { x: centre.x + x * metre, y: centre.y + y * metre, depth, metre };
        },
        /** How the background moves from one time to another. */
        motion: (fromSec: number, toSec: number): FightFrame['camera'] => {
            const [from, to, ratio] = [
                centreAt(fromSec),
                centreAt(toSec),
                zoom(toSec) / zoom(fromSec),
            ];
            return { zoom: ratio, shift: { x: to.x - from.x * ratio, y: to.y - from.y * ratio } };
        },
    };
};

export type Lens = ReturnType<typeof makeLens>;
