import { max, median, range } from 'd3-array';

import type { Point } from '../../pose/geometry';
import { hipCentre } from '../../pose/skeleton';
import { between } from '../../spans';
import type { Fighter, FightFrame } from '../../tracking/fight';
import type { CameraMove } from '../../tracking/scan';
import { isSeen } from '../seen';

/** Places are read this often, on a grid that is fixed to the video's clock. */
export const STEP_SEC = 0.2;

const SMOOTH_SEC = 0.25;

/** Under the hips and level with the lower foot, as a camera that never moved would show it. */
export interface FloorPlace extends Point {
    torso: number;
}

export interface FloorPlaces {
    tSec: number;
    target: FloorPlace;
    opponent: FloorPlace;
    identity: number;
}

const UNMOVED: CameraMove = { zoom: 1, shift: { x: 0, y: 0 } };

const followedBy = (first: CameraMove, { zoom, shift }: CameraMove): CameraMove => ({
    zoom: first.zoom * zoom,
    shift: { x: first.shift.x * zoom + shift.x, y: first.shift.y * zoom + shift.y },
});

const placeOf = (fighter: Fighter | null, { zoom, shift }: CameraMove): FloorPlace | null => {
    if (!fighter) return null;
    const { leftAnkle, rightAnkle, leftHip, rightHip } = fighter.joints;
    const footY = max([leftAnkle, rightAnkle].filter(isSeen), ({ y }) => y);
    const hips = hipCentre(fighter.joints);
    // A foot within a torso length of hip level is in the air, or a guess at one that is out of view.
    if (footY === undefined || footY - hips.y < fighter.torso) return null;
    if (![leftHip, rightHip].some(isSeen)) return null;
    return {
        x: (hips.x - shift.x) / zoom,
        y: (footY - shift.y) / zoom,
        torso: fighter.torso / zoom,
    };
};

/** Places can be compared only within a stretch: a new one starts where the camera's move is unknown. */
const steadyStretches = (frames: readonly FightFrame[]): FloorPlaces[][] => {
    const stretches: FloorPlaces[][] = [[]];
    let moved = UNMOVED;
    for (const frame of frames) {
        if (!frame.camera) stretches.push([]);
        moved = frame.camera ? followedBy(moved, frame.camera) : UNMOVED;
        const [target, opponent] = [placeOf(frame.target, moved), placeOf(frame.opponent, moved)];
        if (!target || !opponent || frame.contact !== 'apart') continue;
        stretches[stretches.length - 1].push({
            tSec: frame.tSec,
            identity: frame.identity,
            target,
            opponent,
        });
    }
    return stretches.filter((stretch) => stretch.length > 1);
};

const middleOf = (places: FloorPlace[]): FloorPlace => {
    const middle = (key: keyof FloorPlace) =>
        median(places, (place) => place[key]) ?? places[0][key];
    return { x: middle('x'), y: middle('y'), torso: middle('torso') };
};

const smooth = (stretch: FloorPlaces[]): (FloorPlaces | null)[] => {
    const [first, last] = [stretch[0], stretch[stretch.length - 1]].map(({ tSec }) =>
        Math.round(tSec / STEP_SEC),
    );
    return range(first, last + 1).map((step) => {
        const tSec = step * STEP_SEC;
        const near = between(stretch, tSec - SMOOTH_SEC, tSec + SMOOTH_SEC);
        if (near.length < 2) return null;
        return {
            tSec,
            target: middleOf(near.map(({ target }) => target)),
            opponent: middleOf(near.map(({ opponent }) => opponent)),
            identity: Math.min(...near.map(({ identity }) => identity)),
        };
    });
};

/** Where both fighters stand at each step of each stretch; `null` where that was not seen. */
export const readFloor = (frames: readonly FightFrame[]): (FloorPlaces | null)[][] =>
    steadyStretches(frames).map(smooth);
