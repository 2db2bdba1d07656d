import { sideSchema } from '~/contract/charts';
import { LIMB_KINDS, LIMBS } from '~/engine/measures/strikes/limbs';
import { clamp, distance } from '~/engine/pose/geometry';
import { JOINT_NAMES, mapJoints, type Skeleton } from '~/engine/pose/skeleton';
import { ARMS, LEGS, swapSides } from '~/engine/tracking/assemble/sides';

import type { Luck } from '../luck';
import { followLimb } from './limb';
import type { Truth } from './truth';

/** The scores of a limb that is seen, lost or hidden, and their scatter. */
const SCORES = {
    coarse: { seen: 0.52, lost: 0.42, hidden: 0.38, scatter: 0.1 },
    fine: { seen: 1, lost: 0.72, hidden: 0.25, scatter: 0.2 },
};
/** How much of a joint's error is still there on the next frame. */
const ERROR_KEPT = 0.5;
const LEG_ENDS = ['leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle'] as const;

/**
 * Answers as a pose model does on real fights: it jitters, loses fast and hidden limbs, lays one
 * limb on the other, takes the opponent's glove for a hand, and swaps left with right.
 */
export const imitateModel = (
    luck: Luck,
    model: keyof typeof SCORES,
    murk: number,
    feetOut: boolean,
) => {
    const { between, normal, chance } = luck;
    const scores = SCORES[model];
    const [scoreShift, pastWrist, swapRate] = [
        0.1 * normal() - 0.25 * murk,
        between(-0.15, 0.15) - between(0, 0.25) * murk,
        between(0, 0.04) * (0.5 + murk),
    ];
    const limbs = LIMB_KINDS.flatMap((kind) =>
        sideSchema.options.map((side) => ({
            follow: followLimb(luck, murk, kind, side),
            ...LIMBS[kind][side],
            past: kind === 'arm' ? pastWrist : 0,
        })),
    );
    const errors = JOINT_NAMES.map((name) => ({
        name,
        size:
            (0.012 + 0.05 * murk) *
            (/Wrist|Ankle/.test(name) ? 1.6 : /Elbow|Knee/.test(name) ? 1.35 : 1),
        bias: { x: 0.035 * normal(), y: 0.035 * normal() },
        x: 0,
        y: 0,
    }));
    const swaps = [ARMS, LEGS, ['Shoulder'] as const].map((pairs) => ({ pairs, swapped: false }));

    return (own: Truth, rival: Truth | null, murkNow: number): Skeleton => {
        const { torso } = own;
        const tangled = rival ? clamp(1.5 - distance(own.trunk[2], rival.trunk[2]) / torso) : 0;
        let joints = mapJoints((name) => ({
            x: own.joints[name].x,
            y: own.joints[name].y,
            score: scores.seen,
        }));

        for (const limb of limbs) {
            const { middle, tip, cover, lost } = limb.follow(own, rival, murkNow + tangled);
            const usual = (lost ? scores.lost : scores.seen) * (1 - cover) + scores.hidden * cover;
            const score = clamp(usual + scoreShift + scores.scatter * normal(), 0.02);
            joints[limb.middle] = { x: middle.x, y: middle.y, score };
            joints[limb.tip] = {
                x: tip.x + (tip.x - middle.x) * limb.past,
                y: tip.y + (tip.y - middle.y) * limb.past,
                score,
            };
        }

        const shake = torso * (1 + tangled) * (chance(0.06 * murk + 0.15 * tangled) ? 2.5 : 1);
        for (const error of errors) {
            error.x = ERROR_KEPT * error.x + error.size * normal();
            error.y = ERROR_KEPT * error.y + error.size * normal();
            joints[error.name].x += error.x * shake + error.bias.x * torso;
            joints[error.name].y += error.y * shake + error.bias.y * torso;
        }
        if (chance(murk * (0.01 + 0.12 * tangled))) {
            // One arm is taken from someone who stands close by.
            const neighbour =
                rival && tangled > 0 ? rival.trunk[1].x - own.trunk[1].x : torso * normal();
            const [dx, dy] = [neighbour * between(0.4, 1), 0.2 * torso * normal()];
            for (const name of Object.values(LIMBS.arm[luck.oneOf(sideSchema.options)])) {
                joints[name].x += dx;
                joints[name].y += dy;
            }
        }
        for (const name of feetOut ? LEG_ENDS : []) {
            const hips = own.trunk[3];
            joints[name] = {
                x: hips.x + 0.4 * torso * normal(),
                y: hips.y + torso * between(0.1, 1.4),
                score: between(0, 0.25),
            };
        }
        // A jab seen from the front looks much like a cross seen from behind.
        const stretched = clamp(
            distance(own.joints.leftWrist, own.joints.rightWrist) / torso - 0.5,
        );
        for (const swap of swaps) {
            swap.swapped = chance(swap.swapped ? 0.45 : swapRate * (1 + tangled + 6 * stretched));
            if (swap.swapped) joints = swapSides(joints, swap.pairs);
        }
        return joints;
    };
};
