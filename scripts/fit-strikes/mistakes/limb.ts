import type { Side } from '~/contract/charts';
import { LIMBS, type LimbKind } from '~/engine/measures/strikes/limbs';
import { clamp, distance, midpoint, type Point } from '~/engine/pose/geometry';
import { otherSide } from '~/engine/pose/skeleton';
import { pointBetween } from '~/engine/tracking/body';

import type { Luck } from '../../lib/luck';
import { coverOf, overlapWith, type Truth } from './truth';

/** A limb's elbow and wrist, or knee and ankle, in torso lengths from its root. */
interface Bend {
    middle: Point;
    tip: Point;
}

/** What a model answers for a limb that it has lost. */
const BLUNDERS = {
    atRest: 5,
    halfway: 3,
    twinned: 2,
    folded: 1.5,
    stolen: 0.5,
    guessed: 1,
    wild: 0.2,
};
/** The models were trained mostly on people with their arms down and both feet on the floor. */
const RISK_WHEN_RAISED = { arm: 0.45, leg: 0.8 };
/** A blunder outlasts its frame this often. */
const LINGERS = 0.5;
/** How often a punch that comes in is taken for one that goes out. */
const BORROWS = 0.22;
/** In torso lengths. */
const BONE = { arm: 0.5, leg: 0.8 };

const mixBends = (a: Bend, b: Bend, share: number): Bend => ({
    middle: pointBetween(a.middle, b.middle, share),
    tip: pointBetween(a.tip, b.tip, share),
});

/** How people mostly hold such a limb, which is what a model falls back on. */
const guess = ({ between, normal }: Luck, kind: LimbKind, forward: number): Bend => ({
    middle: {
        x: 0.1 * forward + 0.1 * normal(),
        y: BONE[kind] * (kind === 'arm' ? between(0.65, 1) : 1 - between(0, 0.9) ** 2),
    },
    tip:
        kind === 'arm'
            ? { x: 0.25 * forward + 0.17 * normal(), y: between(-0.05, 0.8) }
            : { x: 0.4 * normal(), y: 1.6 - between(0, 1) ** 2 },
});

/** A rope or a bystander's limb, taken for the fighter's. */
const flail = ({ between }: Luck, kind: LimbKind): Bend => {
    const [turn, length] = [between(-2, 2), BONE[kind] * between(0.7, 1.1)];
    const middle = { x: length * Math.sin(turn), y: length * Math.cos(turn) };
    return { middle, tip: { x: middle.x * between(1, 2), y: middle.y * 2 + between(-0.3, 0.3) } };
};

/** The rival's arm on its way in, read backwards: their glove as an elbow, their elbow as a hand. */
const findIncoming = (own: Truth, { joints, torso }: Truth): Bend | undefined =>
    [LIMBS.arm.left, LIMBS.arm.right]
        .filter(({ root, tip }) => Math.abs(joints[tip].x - joints[root].x) > 0.7 * torso)
        .map(({ middle, tip }) => ({
            middle: pointBetween(joints[tip], own.trunk[1], 0.2),
            tip: joints[middle],
        }))
        .find(({ middle }) => distance(middle, own.trunk[1]) < 1.2 * torso);

/** Follows one limb from frame to frame as a pose model would. `murk` is 0 for a clear picture. */
export const followLimb = (luck: Luck, murk: number, kind: LimbKind, side: Side) => {
    const names = LIMBS[kind][side];
    const timidity = murk * luck.between(0, kind === 'arm' ? 0.35 : 0.1);
    let blunder: keyof typeof BLUNDERS | null = null;
    let rest: Bend | undefined;
    let last: Bend | undefined;

    return (own: Truth, rival: Truth | null, trouble: number) => {
        const [root, { torso }] = [own.joints[names.root], own];
        const fromRoot = ({ x, y }: Point) => ({
            x: (x - root.x) / torso,
            y: (y - root.y) / torso,
        });
        const bendOf = ({ joints }: Truth, of: Side): Bend => ({
            middle: fromRoot(joints[LIMBS[kind][of].middle]),
            tip: fromRoot(joints[LIMBS[kind][of].tip]),
        });
        const truth = bendOf(own, side);
        const guessed = guess(
            luck,
            kind,
            clamp((5 * (own.joints.nose.x - own.trunk[0].x)) / torso, -1, 1),
        );

        const cover = Math.max(
            coverOf(names.tip, own, rival),
            0.8 * coverOf(names.middle, own, rival),
        );
        const blur = clamp(distance(truth.tip, (last ?? truth).tip) / 0.6);
        const raised = clamp(1 - truth.middle.y / BONE[kind]);
        const crowded = rival ? overlapWith(rival, own.joints[names.tip]) : 0;
        const risk =
            murk * trouble * (0.05 + 0.2 * blur + RISK_WHEN_RAISED[kind] * raised + 0.2 * crowded) +
            (0.15 + 0.5 * murk) * cover;
        if (!blunder || !luck.chance(LINGERS * (0.4 + 0.6 * murk)))
            blunder = luck.chance(risk) ? luck.weighted(BLUNDERS) : null;
        const atRest = mixBends(
            mixBends(rest ?? guessed, truth, raised < 0.4 ? 0.2 : 0),
            guessed,
            0.1,
        );
        [rest, last] = [atRest, truth];

        const incoming = kind === 'arm' && rival && findIncoming(own, rival);
        if (incoming && luck.chance(BORROWS * murk)) return { ...incoming, cover: 0, lost: false };

        const answer = (): Bend => {
            if (!blunder) return mixBends(truth, guessed, timidity);
            if (blunder === 'halfway') return mixBends(truth, atRest, luck.between(0.25, 0.75));
            if (blunder === 'twinned') return bendOf(own, otherSide(side));
            if (blunder === 'folded')
                return { middle: truth.middle, tip: midpoint(truth.middle, atRest.tip) };
            if (blunder === 'guessed') return guessed;
            if (blunder === 'wild') return flail(luck, kind);
            const stolen = blunder === 'stolen' && rival && bendOf(rival, side).tip;
            if (!stolen || Math.hypot(stolen.x, stolen.y) > 2.3 * BONE[kind]) return atRest;
            return { middle: pointBetween(truth.middle, stolen, 0.2), tip: stolen };
        };
        const { middle, tip } = answer();
        const onPicture = ({ x, y }: Point) => ({ x: root.x + x * torso, y: root.y + y * torso });
        return { middle: onPicture(middle), tip: onPicture(tip), cover, lost: blunder !== null };
    };
};
