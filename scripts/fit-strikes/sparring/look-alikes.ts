import { turned, withLead, type Pose } from '~/test/bouts/figure/pose';
import { arm, leg } from '~/test/bouts/figure/strike-shapes';
import { add } from '~/test/bouts/vector';

import type { Luck } from '../../lib/luck';
import type { Cue, Gesture } from './gesture';
import { guardArm } from './style';

const quick = ({ between }: Luck, peak: Partial<Pose>): Gesture => ({
    outSec: between(0.14, 0.32),
    holdSec: between(0, 0.2),
    backSec: between(0.18, 0.4),
    peak,
});

const held = ({ between }: Luck, peak: Partial<Pose>): Gesture => ({
    outSec: between(0.25, 0.6),
    holdSec: between(0.5, 2.2),
    backSec: between(0.25, 0.7),
    peak,
});

const bothArms = (make: (lead: boolean) => Partial<Pose>) => ({ ...make(true), ...make(false) });

const reachOut = ({ between }: Luck, lead: boolean) =>
    arm(
        lead,
        [between(0.5, 0.72), between(-0.2, 0.15), between(-0.05, 0.2)],
        [0, -1, between(0.2, 0.8)],
    );

/** Everything that a fighter does which is no strike. */
export const LOOK_ALIKES = {
    feint: ({ luck, lead, rest }) =>
        quick(luck, {
            hip: add(rest.hip, [luck.between(0, 0.1), luck.between(-0.08, 0), 0]),
            ...arm(
                lead,
                [luck.between(0.3, lead ? 0.52 : 0.36), luck.between(-0.25, 0.08), 0.08],
                [0, -1, 0.3],
            ),
        }),
    parry: ({ luck, lead }) =>
        quick(
            luck,
            arm(
                lead,
                [luck.between(0.2, 0.42), luck.between(-0.45, 0.2), luck.between(-0.15, 0.35)],
                [-0.2, -1, luck.between(0.1, 0.8)],
            ),
        ),
    cover: ({ luck, rest }) =>
        (luck.chance(0.6) ? quick : held)(luck, {
            spine: add(rest.spine, [luck.between(-0.15, 0.35), 0, 0.1 * luck.normal()]),
            ...bothArms((lead) =>
                arm(
                    lead,
                    [luck.between(0.14, 0.32), luck.between(0.08, 0.28), 0.12],
                    [0.4, -1, luck.between(0, 0.5)],
                ),
            ),
        }),
    duck: ({ luck, rest }) =>
        quick(luck, {
            hip: add(rest.hip, [luck.between(-0.12, 0.05), luck.between(-0.25, 0), 0]),
            spine: add(rest.spine, [luck.between(0, 0.9), 0, 0.4 * luck.normal()]),
            chestFaces: turned(luck.between(-15, 85)),
        }),
    leanBack: ({ luck, rest }) =>
        quick(luck, {
            hip: add(rest.hip, [-0.08, 0, 0]),
            spine: [luck.between(-0.4, -0.05), 1, 0.15 * luck.normal()],
            ...bothArms((lead) => guardArm(luck, lead)),
        }),
    changeGuard: ({ luck }) =>
        held(
            luck,
            bothArms((lead) => guardArm(luck, lead)),
        ),
    dropArm: ({ luck, lead }) =>
        quick(
            luck,
            arm(
                lead,
                [luck.between(-0.15, 0.4), luck.between(-0.58, -0.38), luck.between(0.1, 0.45)],
                [-1, -0.3, 0.4],
            ),
        ),
    relax: ({ luck }) =>
        held(luck, {
            spine: [0, 1, 0],
            chestFaces: turned(luck.between(-80, 110)),
            ...bothArms((lead) =>
                arm(lead, [luck.between(-0.1, 0.2), -0.54, luck.between(0.1, 0.3)], [-1, 0, 0.3]),
            ),
        }),
    longGuard: ({ luck, lead }) => held(luck, reachOut(luck, lead)),
    touchGloves: ({ luck, lead }) => ({
        outSec: luck.between(0.55, 0.9),
        holdSec: luck.between(0.1, 0.5),
        backSec: luck.between(0.4, 0.9),
        peak: reachOut(luck, lead),
    }),
    takeHold: ({ luck }) =>
        held(luck, {
            chestFaces: turned(luck.between(-15, 25)),
            spine: [luck.between(0.05, 0.5), 1, 0.15 * luck.normal()],
            ...bothArms((lead) =>
                arm(
                    lead,
                    [luck.between(0.35, 0.58), luck.between(-0.25, 0.2), luck.between(0.05, 0.3)],
                    [0, -1, luck.between(0.2, 2)],
                ),
            ),
        }),
    step: ({ luck, lead }) =>
        quick(
            luck,
            leg(
                lead,
                [
                    lead ? luck.between(-0.1, 0.58) : luck.between(-0.65, 0.25),
                    luck.between(0.08, lead ? 0.16 : 0.28),
                    luck.between(0, 0.45),
                ],
                [1, 0, 0.2],
                [1, -0.4, 0],
            ),
        ),
    switchFeet: ({ luck, rest }) =>
        (luck.chance(0.4) ? quick : held)(luck, withLead('right', rest)),
    check: ({ luck, lead, rest }) => {
        const over = rest[lead ? 'rightAnkle' : 'leftAnkle'][0] * (lead ? 0.6 : 0.3);
        return quick(luck, {
            hip: [over, 0.92, 0],
            ...leg(
                lead,
                [
                    over + luck.between(0.12, 0.32),
                    luck.between(0.22, 0.56),
                    luck.between(0.12, 0.3),
                ],
                [1, 0.4, luck.between(0.2, 1)],
                [0.6, -0.6, 0],
            ),
        });
    },
} satisfies Record<string, (cue: Cue) => Gesture>;
