import { turned, type Pose } from '~/test/bouts/figure/pose';
import { arm, leg } from '~/test/bouts/figure/strike-shapes';

import type { Aim } from '../lesson';
import type { Cue, Gesture } from './gesture';
import { guardArm } from './style';

const FOOT_HEIGHT = { head: [1.35, 1.65], body: [0.85, 1.25], legs: [0.35, 0.72] } as const;

/** Up over the standing leg. The arm on that side swings down, reaches out or stays in guard. */
const rise = ({ luck, rest, lead }: Cue, lean: number, hipTurn: number): Partial<Pose> => {
    const { between } = luck;
    const standing = lead ? between(rest.rightAnkle[0], 0.15) : rest.leftAnkle[0];
    const swung = arm(
        lead,
        [between(-0.35, 0.15), between(-0.5, -0.25), between(0.2, 0.45)],
        [-1, 0, 0.3],
    );
    const reaching = arm(
        lead,
        [between(0.4, 0.7), between(-0.25, 0.1), between(0, 0.3)],
        [0, -1, 0.5],
    );
    return {
        hip: [standing + between(-0.05, 0.2), between(0.87, 0.96), 0],
        spine: [lean, 1, between(0, 0.005) * hipTurn * (lead ? 1 : -1)],
        hipsFace: turned(lead ? hipTurn : -hipTurn),
        chestFaces: turned(lead ? 20 + hipTurn * 0.6 : 10 - hipTurn * 0.6),
        ...(lead && { rightAnkle: [standing, 0.1, rest.rightAnkle[2]] }),
        ...guardArm(luck, !lead),
        ...{ swung, reaching, stays: {} }[luck.weighted({ swung: 3, reaching: 1, stays: 1 })],
    };
};

export const kick = (cue: Cue, aim: Aim): Gesture => {
    const { lead, luck } = cue;
    const { between } = luck;
    const height = between(FOOT_HEIGHT[aim][0], FOOT_HEIGHT[aim][1]);
    const round = luck.chance(aim === 'body' ? 0.55 : 0.85);
    const chamber = () =>
        leg(
            lead,
            [between(0, 0.5), height * between(0.35, 0.7), round ? between(0.25, 0.7) : 0.1],
            [1, 0.6, 0.1],
            [0.6, -0.8, 0],
        );
    return {
        outSec: between(0.25, 0.48),
        holdSec: between(0, 0.08),
        backSec: between(0.3, 0.65),
        out: chamber(),
        back: chamber(),
        peak: {
            ...rise(
                cue,
                0.1 - height * between(0.15, 0.6),
                round ? between(35, 95) : between(0, 40),
            ),
            ...leg(
                lead,
                [between(0.85, 1.2), height, between(-0.1, 0.2)],
                [0.2, 1, round ? between(-1.5, 0.2) : 0.1],
                [1, 0.4, 0],
            ),
        },
    };
};

export const knee = (cue: Cue): Gesture => {
    const { between } = cue.luck;
    const risen = rise(cue, between(-0.4, 0), between(0, 30));
    const ahead = (risen.hip?.[0] ?? 0) + between(0, 0.24);
    return {
        outSec: between(0.22, 0.4),
        holdSec: between(0, 0.08),
        backSec: between(0.28, 0.5),
        peak: {
            ...risen,
            ...leg(
                cue.lead,
                [ahead, between(0.6, 0.82), between(0.05, 0.18)],
                [1, 0.6, between(-0.15, 0.1)],
                [0.2, -1, 0],
            ),
        },
    };
};
