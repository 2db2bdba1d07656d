import { turned, type Pose } from '~/test/bouts/figure/pose';
import { arm, leg } from '~/test/bouts/figure/strike-shapes';
import { add, type Vector } from '~/test/bouts/vector';

import { makeWander, type Luck } from '../../lib/luck';

/** A place where a fighter might carry a hand. */
export const guardArm = ({ between, weighted }: Luck, lead: boolean): Partial<Pose> => {
    const [ahead, height] = {
        high: [between(0.15, 0.3), between(0, 0.24)],
        chin: [between(0.18, 0.38), between(-0.12, 0.06)],
        chest: [between(0.15, 0.38), between(-0.3, -0.1)],
        low: [between(0.05, 0.3), between(-0.52, -0.3)],
        long: [between(0.38, 0.6), between(-0.2, 0.12)],
    }[weighted({ high: 2.5, chin: 4, chest: 4, low: lead ? 2 : 1, long: lead ? 0.5 : 0.05 })];
    return arm(
        lead,
        [ahead + (lead ? 0.04 : -0.05), height, between(lead ? -0.08 : 0.05, 0.22)],
        [height < -0.1 ? -0.8 : 0, -1, between(0.1, 0.7)],
    );
};

export const drawStance = (luck: Luck): Pose => {
    const { between } = luck;
    const [length, width, turn] = [between(0.3, 0.8), between(0.15, 0.42), between(5, 60)];
    return {
        hip: [between(-0.08, 0.08), between(0.85, 0.93) - 0.15 * length ** 2, 0],
        spine: [between(-0.05, 0.2) + between(0, 0.55) ** 2, 1, between(-0.05, 0.2)],
        hipsFace: turned(turn),
        chestFaces: turned(turn + between(-10, 15)),
        ...guardArm(luck, true),
        ...guardArm(luck, false),
        ...leg(true, [length / 2, 0.08, width / 2], [1, 0, -0.2], [1, -0.3, 0.3]),
        ...leg(false, [-length / 2, 0.09, width / 2], [0.8, 0, 0.6], [0.8, -0.35, 0.6]),
    } as Pose;
};

/** How far each part drifts along each axis in a lively fighter, and up to what rate. */
const FIDGETS: [part: keyof Pose, size: Vector, hertz: number][] = [
    ['hip', [0.055, 0.02, 0.05], 2],
    ['spine', [0.08, 0, 0.08], 1.2],
    ['chestFaces', [0.12, 0, 0.12], 1.3],
    ['leftWrist', [0.055, 0.06, 0.04], 1.8],
    ['rightWrist', [0.035, 0.045, 0.03], 1.8],
    ['leftAnkle', [0.08, 0.015, 0.05], 1.6],
    ['rightAnkle', [0.08, 0.015, 0.05], 1.6],
];

/** Nobody stands still: every part drifts about its place. */
export const makeFidget = (luck: Luck) => {
    const liveliness = luck.between(0.1, 1.2);
    const drifts = FIDGETS.map(([part, size, hertz]) => ({
        part,
        size,
        curves: size.map(() => makeWander(luck, 0.15, hertz)),
    }));
    return (pose: Pose, tSec: number): Pose => {
        const moved = { ...pose };
        for (const {
            part,
            size,
            curves: [x, y, z],
        } of drifts) {
            moved[part] = add(
                pose[part],
                [size[0] * x(tSec), size[1] * y(tSec), size[2] * z(tSec)],
                liveliness,
            );
        }
        return moved;
    };
};
