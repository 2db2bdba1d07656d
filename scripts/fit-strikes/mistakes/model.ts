import { sideSchema } from '~/contract/charts';
import { LIMB_KINDS, LIMBS } from '~/engine/measures/strikes/limbs';
import { clamp, distance } from '~/engine/pose/geometry';
import { JOINT_NAMES, mapJoints, type Skeleton } from '~/engine/pose/skeleton';
import { ARMS, LEGS, swapSides } from '~/engine/tracking/assemble/sides';

import type { Luck } from '../../lib/luck';
import { followLimb } from './limb';
import { MUDDLES } from './muddle';
import type { Truth } from './truth';

/** The scores of a limb that is seen, lost or hidden, and their scatter. */
const SCORES = {
    coarse: { seen: 0.52, lost: 0.42, hidden: 0.38, scatter: 0.1 },
    fine: { seen: 1, lost: 0.72, hidden: 0.25, scatter: 0.2 },
};
/** How much of a joint's error is still there on the next frame. */
const ERROR_KEPT = 0.5;
const MUDDLE_MIX = { armOfAnother: 3, legsAnywhere: 3, shrunk: 1.5, wrongFighter: 1.5 };
const MUDDLE_LINGERS = 0.35;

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
    let muddle: keyof typeof MUDDLES | null = null;

    return (own: Truth, rival: Truth | null, trouble: number): Skeleton => {
        const { torso } = own;
        const tangled = rival ? clamp(1.5 - distance(own.trunk[2], rival.trunk[2]) / torso) : 0;
        let joints = mapJoints((name) => ({
            x: own.joints[name].x,
            y: own.joints[name].y,
            score: scores.seen,
        }));

        for (const limb of limbs) {
            const { middle, tip, cover, lost } = limb.follow(own, rival, trouble + tangled);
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
        if (!muddle || !chance(MUDDLE_LINGERS)) {
            muddle = chance(murk * (0.022 * trouble + 0.13 * tangled))
                ? luck.weighted(MUDDLE_MIX)
                : null;
        }
        if (muddle) MUDDLES[muddle](joints, luck, own, tangled > 0 ? rival : null);
        if (feetOut) MUDDLES.legsAnywhere(joints, luck, own);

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
