import { turned, type Pose } from '~/test/bouts/figure/pose';
import { arm } from '~/test/bouts/figure/strike-shapes';
import { add } from '~/test/bouts/vector';

import type { Aim } from '../lesson';
import type { Cue, Gesture } from './gesture';
import { guardArm } from './style';

const fistHeight = ({ luck }: Cue, aim: Aim) =>
    aim === 'head' ? luck.between(-0.04, 0.24) : luck.between(-0.34, -0.1);

/** The trunk turns the striking shoulder forward, while the other hand goes where it likes. */
const drive = ({ luck, rest, lead }: Cue, aim: Aim): Partial<Pose> => {
    const { between } = luck;
    const dip = aim === 'head' ? between(0, 0.3) : between(0.2, 1);
    const pulledBack = arm(
        !lead,
        [between(-0.05, 0.2), between(-0.4, 0.1), between(0.1, 0.3)],
        [-0.8, -1, between(0.1, 0.7)],
    );
    return {
        hip: add(rest.hip, [between(0, 0.14), -0.15 * dip, 0]),
        spine: add(rest.spine, [
            between(-0.08, 0.2) + 0.3 * dip + (lead ? 0 : 0.1),
            0,
            between(-0.05, 0.25) * (lead ? 1 : -1),
        ]),
        hipsFace: turned(lead ? between(30, 70) : between(-25, 15)),
        chestFaces: turned(lead ? between(50, 90) : between(-65, -10)),
        ...{ stays: {}, wanders: guardArm(luck, !lead), pulledBack }[
            luck.weighted({ stays: 1, wanders: 1, pulledBack: 2 })
        ],
    };
};

export const straight = (cue: Cue, aim: Aim): Gesture => {
    const { lead, luck } = cue;
    const { between } = luck;
    return {
        outSec: between(0.12, 0.3),
        holdSec: between(0, 0.05),
        backSec: between(0.17, 0.38) + (luck.chance(0.1) ? between(0, 0.6) : 0),
        peak: {
            ...drive(cue, aim),
            ...arm(
                lead,
                [between(0.58, 0.82), fistHeight(cue, aim), between(-0.1, 0.12)],
                [0, -1, between(0.2, 1.5)],
            ),
        },
        ...(luck.chance(0.35) && {
            out: arm(
                lead,
                [between(0.25, 0.5), between(-0.3, 0.1), between(0.05, 0.3)],
                [-0.3, -1, between(0.2, 0.9)],
            ),
        }),
        ...(luck.chance(0.55) && {
            back: arm(
                lead,
                [between(0.4, 0.62), between(-0.65, -0.1), between(-0.2, 0.2)],
                [-0.3, -1, 0.4],
            ),
        }),
    };
};

export const hook = (cue: Cue, aim: Aim): Gesture => {
    const { lead, luck } = cue;
    const { between } = luck;
    const height = fistHeight(cue, aim);
    return {
        outSec: between(0.18, 0.38),
        holdSec: between(0, 0.03),
        backSec: between(0.2, 0.45),
        out: {
            ...arm(
                lead,
                [between(0.05, 0.55), height - between(0, 0.45), between(0.45, 0.95)],
                [between(-1, 0), between(-0.6, 0.1), 1],
            ),
            chestFaces: turned(lead ? between(-25, 45) : between(0, 55)),
        },
        peak: {
            ...drive(cue, aim),
            ...arm(
                lead,
                [between(0.36, 0.62), height, between(-0.2, 0.08)],
                [between(0, 0.6), between(-0.9, 0.35), 1],
            ),
        },
        ...(luck.chance(0.6) && {
            back: {
                ...arm(
                    lead,
                    [between(0.25, 0.5), height - between(0.05, 0.45), between(-0.45, -0.1)],
                    [0.6, -0.4, 0.6],
                ),
                chestFaces: turned(lead ? between(70, 110) : between(-70, -20)),
            },
        }),
    };
};

export const uppercut = (cue: Cue, aim: Aim): Gesture => {
    const { between } = cue.luck;
    return {
        outSec: between(0.19, 0.36),
        holdSec: between(0, 0.04),
        backSec: between(0.18, 0.4),
        out: arm(
            cue.lead,
            [between(0.2, 0.45), between(-0.7, -0.4), between(0.1, 0.3)],
            [-0.7, -1, 0.3],
        ),
        peak: {
            ...drive(cue, aim),
            ...arm(
                cue.lead,
                [between(0.4, 0.58), fistHeight(cue, aim) + 0.04, between(-0.08, 0.08)],
                [0.5, -1, between(0, 0.4)],
            ),
        },
    };
};

export const overhand = (cue: Cue): Gesture => {
    const { lead, rest } = cue;
    const { between } = cue.luck;
    return {
        outSec: between(0.19, 0.36),
        holdSec: between(0, 0.03),
        backSec: between(0.22, 0.5),
        out: arm(
            lead,
            [between(0, 0.35), between(0.25, 0.55), between(0.3, 0.65)],
            [-0.4, between(-0.1, 0.4), 1],
        ),
        peak: {
            ...drive(cue, 'head'),
            spine: add(rest.spine, [between(0.2, 0.5), 0, between(0.1, 0.4) * (lead ? 1 : -1)]),
            ...arm(
                lead,
                [between(0.56, 0.7), between(0.08, 0.3), between(-0.12, 0.05)],
                [0, between(0.5, 1), 0.7],
            ),
        },
        ...(cue.luck.chance(0.7) && {
            back: arm(
                lead,
                [between(0.35, 0.6), between(-0.5, -0.1), between(-0.35, 0)],
                [0.3, 0, 1],
            ),
        }),
    };
};

export const elbow = (cue: Cue): Gesture => {
    const { between } = cue.luck;
    return {
        outSec: between(0.16, 0.3),
        holdSec: between(0, 0.05),
        backSec: between(0.2, 0.38),
        out: arm(
            cue.lead,
            [between(0.1, 0.22), between(0, 0.18), between(0.05, 0.2)],
            [0, between(-0.3, 0.4), 1],
        ),
        peak: {
            ...drive(cue, 'head'),
            ...arm(
                cue.lead,
                [between(0.16, 0.28), between(0, 0.16), between(-0.18, -0.06)],
                [1, between(0, 0.4), between(0.2, 0.6)],
            ),
        },
    };
};
