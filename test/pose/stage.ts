import { range } from 'd3-array';

import type { Setup, Sighting } from '~/contract/setup';
import { boxAround, toPictureBox } from '~/engine/pose/geometry';
import { mapJoints, type Detection } from '~/engine/pose/skeleton';
import { readLook } from '~/engine/tracking/pixels/look';
import type { ScanChunk } from '~/engine/tracking/scan';

export const STAGE_RATIO = 16 / 9;
export const WHOLE_STAGE = { left: 0, top: 0, right: STAGE_RATIO, bottom: 1 };

export const KITS = {
    red: [190, 40, 40],
    darkRed: [165, 45, 50],
    blue: [40, 60, 190],
    white: [235, 235, 235],
};

interface Spot {
    x: number;
    floor?: number;
    torso?: number;
    pose?: 'guard' | 'hands_down' | 'lying';
    /** Overrides the actor's kit, as a change of light would. */
    kit?: number[];
}

/** Someone as the finding model reports them: `at` gives nothing while they are not found. */
interface Actor {
    kit: number[];
    at(tSec: number): Spot | null;
}

/** Each joint's height over the floor and its distance from the body's middle, in torso lengths. */
const BODY: Record<string, [up: number, out: number]> = {
    nose: [2.95, 0],
    Eye: [3, 0.05],
    Ear: [3, 0.12],
    Shoulder: [2.6, 0.3],
    Elbow: [2.1, 0.4],
    Wrist: [2.6, 0.5],
    Hip: [1.6, 0.2],
    Knee: [0.8, 0.35],
    Ankle: [0, 0.5],
};

export const standAt = ({ x, floor = 0.85, torso = 0.18, pose = 'guard' }: Spot): Detection => {
    const joints = mapJoints((name) => {
        const part = name.replace(/^(left|right)/, '');
        const up = part === 'Wrist' && pose === 'hands_down' ? BODY.Hip[0] : BODY[part][0];
        const out = BODY[part][1] * (name.startsWith('left') ? 1 : -1);
        return pose === 'lying'
            ? { x: x + (up - 2) * torso, y: floor + (out - 0.5) * torso, score: 0.5 }
            : { x: x + out * torso, y: floor - up * torso, score: 0.5 };
    });
    return { joints, score: 0.45, box: boxAround(Object.values(joints)) };
};

const looks = new Map<string, number[]>();

const lookOf = (kit: number[]): number[] => {
    const data = new Uint8ClampedArray([...kit, 255, ...kit, 255]);
    const look =
        looks.get(kit.join()) ??
        readLook({ width: 2, height: 1, data }, WHOLE_STAGE, standAt({ x: 1 }));
    looks.set(kit.join(), look);
    return look;
};

export const sightingOf = (actor: Actor, tSec: number): Sighting => ({
    tSec,
    box: toPictureBox(standAt(actor.at(tSec) ?? { x: 0 }).box, STAGE_RATIO),
});

/** The first pass's chunks for a staged scene, and a setup in which the first actor was picked. */
export const stage = (
    actors: Actor[],
    { durationSec = 12, pickSec = 1, cuts = [] as number[] } = {},
): { scans: ScanChunk[]; setup: Setup } => ({
    scans: range(0, durationSec, 4).map((startSec) => {
        const endSec = Math.min(startSec + 4, durationSec);
        const times = range(startSec * 5, endSec * 5).map((step) => step / 5);
        const frames = times.map((tSec) => ({
            tSec,
            signature: range(256).map((cell) => (cell * 37) % 256),
            camera: { shift: { x: 0, y: 0 }, zoom: 1 },
            still: false,
            people: actors.flatMap(({ at, kit }, trackId) => {
                const spot = at(tSec);
                return spot ? [{ ...standAt(spot), trackId, look: lookOf(spot.kit ?? kit) }] : [];
            }),
        }));
        const glances = times.map((tSec) => ({
            tSec,
            brighter: 0,
            change: cuts.includes(tSec) ? 0.5 : 0.05,
        }));
        return {
            startSec,
            endSec,
            aspectRatio: STAGE_RATIO,
            content: WHOLE_STAGE,
            frames,
            glances,
        };
    }),
    setup: {
        discipline: 'mma',
        stretch: { startSec: 0, endSec: durationSec },
        rounds: null,
        mirrored: false,
        corrections: [],
        pick: { ...sightingOf(actors[0], pickSec), look: lookOf(actors[0].kit) },
    },
});
