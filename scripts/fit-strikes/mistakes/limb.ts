import { least } from 'd3-array';

import type { Side } from '~/contract/charts';
import { LIMBS, type LimbKind } from '~/engine/measures/strikes/limbs';
import { clamp, distance, midpoint, type Point } from '~/engine/pose/geometry';
import { otherSide } from '~/engine/pose/skeleton';

import type { Luck } from '../luck';
import { coverOf, overlapWith, type Truth } from './truth';

/** What a model answers for a limb that it has lost. */
const BLUNDERS = { guessed: 5, twinned: 2.5, folded: 2.5, stolen: 1.2 };
/** A blunder outlasts its frame this often. */
const LINGERS = 0.45;

const reachFrom = (from: Point, length: number, fromDown: number): Point => ({
    x: from.x + length * Math.sin(fromDown),
    y: from.y + length * Math.cos(fromDown),
});

/** Follows one limb as a pose model would, from frame to frame. `murk` runs from 0 for a clear picture to 1. */
export const followLimb = (luck: Luck, murk: number, kind: LimbKind, side: Side) => {
    const { between, normal } = luck;
    const parts = LIMBS[kind];
    const limbOf = ({ joints }: Truth, of: Side) => ({
        root: joints[parts[of].root],
        middle: joints[parts[of].middle],
        tip: joints[parts[of].tip],
    });
    const bone = kind === 'arm' ? 0.5 : 0.8;
    let blunder: keyof typeof BLUNDERS | null = null;
    let bend = 0;
    let lastTip: Point | null = null;

    return (own: Truth, rival: Truth | null, murkNow: number) => {
        const { root, middle, tip } = limbOf(own, side);
        const { torso } = own;
        const cover = Math.max(
            coverOf(parts[side].tip, own, rival),
            0.7 * coverOf(parts[side].middle, own, rival),
        );
        const blur = clamp(distance(tip, lastTip ?? tip) / torso / 0.6);
        const unusual = clamp(1 - (middle.y - root.y) / (bone * torso));
        const crowded = rival ? overlapWith(rival, tip) : 0;
        const risk =
            murk *
                murkNow *
                (0.07 + 0.15 * blur + (kind === 'arm' ? 0.3 : 0.6) * unusual + 0.2 * crowded) +
            (0.3 + 0.3 * murk) * cover;
        lastTip = tip;
        if (!blunder || !luck.chance(LINGERS * (0.4 + 0.6 * murk))) {
            blunder = luck.chance(risk) ? luck.weighted(BLUNDERS) : null;
            if (luck.chance(0.5)) bend = kind === 'arm' ? between(0.2, 2.9) : between(-0.5, 0.2);
        }

        if (!blunder) return { middle, tip, cover, lost: false };

        const forward = Math.sign(own.joints.nose.x - own.trunk[0].x);
        const lower = (from: Point) =>
            reachFrom(from, bone * torso * between(0.55, 1), forward * bend + 0.25 * normal());
        const rivalLimb =
            rival &&
            least([limbOf(rival, 'left'), limbOf(rival, 'right')], (limb) =>
                distance(limb.tip, tip),
            );
        const lost = { cover, lost: true };
        if (blunder === 'twinned') return { ...limbOf(own, otherSide(side)), ...lost };
        if (blunder === 'folded') return { middle, tip: lower(middle), ...lost };
        if (blunder === 'stolen' && rivalLimb) {
            const taken = luck.chance(0.7) ? rivalLimb.tip : rivalLimb.middle;
            const pulled = midpoint(middle, midpoint(root, taken));
            if (distance(taken, root) < 2.4 * bone * torso)
                return { middle: pulled, tip: taken, ...lost };
        }
        const guessed = reachFrom(
            root,
            bone * torso * between(0.7, 1.05),
            forward * 0.25 + 0.3 * normal(),
        );
        return { middle: guessed, tip: lower(guessed), ...lost };
    };
};
